import { translateFutureTime } from './translateFutureTime';

/**
 * Says why an answer earned nothing, or else when its item comes back.
 *
 * @param {import('i18next').TFunction} t
 * @param {import('../../core/study/submitAnswer').AnswerOutcome} outcome
 * @returns {string}
 */
export function describeOutcome(t, outcome) {
  const { isCorrect, minutesEarned, cooldownEndsAt, intervalDays, answeredAt } = outcome;
  if (!isCorrect) {
    return t(intervalDays === null ? 'study.outcome.incorrectPractice' : 'study.outcome.lapse');
  }
  if (cooldownEndsAt !== null) {
    const times = { timestamp: cooldownEndsAt, now: answeredAt };
    return translateFutureTime(t, 'study.outcome.cooldown', times);
  }
  if (minutesEarned === 0) {
    return t('study.outcome.lowScore');
  }
  return intervalDays === null
    ? t('study.outcome.practice')
    : t('study.outcome.nextReview', { count: intervalDays });
}
