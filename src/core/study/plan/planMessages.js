import i18next from 'i18next';

import { formatClockTime, formatPercentage } from '../../../platform/i18n/formatters';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { MINUTE_MS } from '../../../platform/time/timeUnits';

/**
 * @param {import('./loadDailyPlan').DailyPlan} plan
 * @returns {{ title: string, detail: string }} What is due or, if nothing is, what waits.
 */
export function describePlan(plan) {
  const { status, itemCount, reviewCount, newCount, finalPassCount, waitingOralCount } = plan;
  if (status === 'due') {
    const counts = { reviewCount, newCount, finalPassCount };
    return {
      title: i18next.t('plan.due.title', { count: itemCount }),
      detail: joinDetails(
        Object.entries(counts).map(
          ([countName, count]) => count > 0 && i18next.t(`plan.due.${countName}`, { count }),
        ),
      ),
    };
  }
  const time = plan.nextDueAt && formatClockTime(Math.ceil(plan.nextDueAt / MINUTE_MS) * MINUTE_MS);
  return {
    title: i18next.t(`plan.${status}.title`, { count: waitingOralCount, time }),
    detail: i18next.t(`plan.${status}.detail`),
  };
}

/**
 * @param {import('./loadExams').Exam} exam
 * @returns {string} Such as "On track · 58% ready".
 */
export function describeExamStatus({ status, readinessRatio }) {
  const percentage = formatPercentage(readinessRatio);
  return joinDetails([
    i18next.t(`plan.exam.status.${status}`),
    readinessRatio > 0 && i18next.t('plan.exam.readiness', { percentage }),
  ]);
}

/**
 * @param {Pick<import('./loadExams').Exam, 'daysUntilExam'>} exam
 * @returns {string} Such as "Exam in 12 days".
 */
export function describeExamDate({ daysUntilExam }) {
  const dayKey = ['today', 'tomorrow'][daysUntilExam] ?? 'inDays';
  return i18next.t(`plan.exam.${dayKey}`, { count: daysUntilExam });
}
