import blocking from './blocking.json';
import common from './common.json';
import content from './content.json';
import courseDetail from './courseDetail.json';
import courseList from './courseList.json';
import decks from './decks.json';
import home from './home.json';
import courseImport from './import.json';
import itemEditor from './itemEditor.json';
import onboarding from './onboarding.json';
import oral from './oral.json';
import plan from './plan.json';
import pomodoro from './pomodoro.json';
import settings from './settings.json';
import stats from './stats.json';
import study from './study.json';

export default {
  blocking,
  common,
  content,
  courseDetail,
  courseList,
  decks,
  home,
  import: courseImport,
  itemEditor,
  onboarding,
  oral,
  plan,
  pomodoro,
  settings,
  stats,
  study,
};
