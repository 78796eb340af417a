import { joinDetails } from '../../platform/i18n/joinDetails';
import { translateFutureTime } from '../../platform/i18n/translateFutureTime';

/**
 * Says why an answer earned nothing, or else when its item comes back.
 *
 * @param {import('i18next').TFunction} t
 * @param {import('../../core/study/submitAnswer').AnswerOutcome} outcome
 * @returns {string}
 */
export function describeOutcome(t, outcome) {
  const { isCorrect, minutesEarned, cooldownEndsAt, intervalDays, answeredAt } = outcome;
  if (outcome.kind === 'relearn') {
    return t(isCorrect ? 'study.outcome.fixed' : 'study.outcome.repeats');
  }
  if (!isCorrect) {
    return t(intervalDays === null ? 'study.outcome.incorrectPractice' : 'study.outcome.lapse');
  }
  if (outcome.strictRestriction === 'selfGraded') {
    return t('blocking.strictMode.outcome.selfGraded');
  }
  if (cooldownEndsAt !== null) {
    const times = { timestamp: cooldownEndsAt, now: answeredAt };
    return translateFutureTime(t, 'study.outcome.cooldown', times);
  }
  if (outcome.strictRestriction === 'authoredToday') {
    return t('blocking.strictMode.outcome.authoredToday');
  }
  if (minutesEarned === 0) {
    return t('study.outcome.lowScore');
  }
  return intervalDays === null
    ? t('study.outcome.practice')
    : t('study.outcome.nextReview', { count: intervalDays });
}

/**
 * @param {import('i18next').TFunction} t
 * @param {import('../../core/study/submitAnswer').AnswerOutcome} outcome
 * @returns {string} One line, such as "Correct · +1 min · again in 6 days".
 */
export function summarizeOutcome(t, outcome) {
  const { isCorrect, minutesEarned, intervalDays, kind } = outcome;
  const needsReason = kind === 'relearn' || (isCorrect && minutesEarned === 0);
  const nextReview = intervalDays !== null && t('study.outcome.again', { count: intervalDays });
  return joinDetails([
    t(isCorrect ? 'study.feedback.correct' : 'study.feedback.incorrect'),
    minutesEarned > 0 && t('common.minutesEarned', { count: minutesEarned }),
    needsReason ? describeOutcome(t, outcome) : nextReview,
  ]);
}
