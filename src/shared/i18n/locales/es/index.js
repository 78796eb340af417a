import commonStrings from './common.json';
import homeStrings from './home.json';
import courseListStrings from './courseList.json';
import importStrings from './import.json';
import courseDetailStrings from './courseDetail.json';
import itemEditorStrings from './itemEditor.json';
import decksStrings from './decks.json';
import studyStrings from './study.json';
import oralStrings from './oral.json';
import blockingStrings from './blocking.json';
import onboardingStrings from './onboarding.json';
import timerStrings from './timer.json';
import statsStrings from './stats.json';
import settingsStrings from './settings.json';

export default {
  common: commonStrings,
  home: homeStrings,
  courseList: courseListStrings,
  import: importStrings,
  courseDetail: courseDetailStrings,
  itemEditor: itemEditorStrings,
  decks: decksStrings,
  study: studyStrings,
  oral: oralStrings,
  blocking: blockingStrings,
  onboarding: onboardingStrings,
  timer: timerStrings,
  stats: statsStrings,
  settings: settingsStrings,
};
