import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEarnableMinutes } from '../../../core/ledger/earning';
import { isPractice } from '../../../core/study/scheduling';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { getLocalDate } from '../../../platform/time/localDate';
import { CourseBadge } from '../../../shared/components/course/CourseBadge';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { useSettings } from '../../../shared/hooks/useSettings';
import { SPACING } from '../../../shared/theme/dimensions';

const DIFFICULTY_TONES = { 1: 'success', 2: 'streak', 3: 'streak' };
const COURSE_BADGE_SIZE = 28;
const MIN_TITLE_WIDTH = 48;

/** Only a generated item has a difficulty that someone judged. */
function getCategoryKey({ item, displayedAt }) {
  if (isPractice(item, getLocalDate(displayedAt))) {
    return 'plan.queue.practice.title';
  }
  return item.origin === 'generated' ? `common.difficulty.${item.difficulty}` : null;
}

function RewardPill({ step }) {
  const { t } = useTranslation();
  const { item, question, displayedAt } = step;
  const isCheckable = question.answerMode !== 'flip';
  const count = getEarnableMinutes({ ...item, isCheckable }, useSettings(), displayedAt);
  const categoryKey = getCategoryKey(step);
  const label = joinDetails([
    categoryKey && t(categoryKey),
    count > 0 && t(item.type === 'oral' ? 'plan.earnable' : 'common.minutesEarned', { count }),
  ]);
  return label ? (
    <TonePill tone={count > 0 ? DIFFICULTY_TONES[item.difficulty] : 'neutral'} label={label} />
  ) : null;
}

/**
 * The course of an item and what it can earn, followed by `children`.
 *
 * @param {{ step: import('./ActiveSession').StepProps['step'], children?: import('react').ReactNode }} props
 */
export function ItemHeader({ step, children }) {
  const { courseId, courseTitle, colorIndex, language } = step.item;
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <CourseBadge
          course={{ id: courseId, title: courseTitle, colorIndex, language }}
          size={COURSE_BADGE_SIZE}
        />
        <View style={styles.titleContainer}>
          <StyledText
            variant="caption"
            color="onSurfaceVariant"
            language={language}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {courseTitle}
          </StyledText>
        </View>
        {!step.isRelearning && <RewardPill step={step} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  titleContainer: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH, flexDirection: 'row' },
});
