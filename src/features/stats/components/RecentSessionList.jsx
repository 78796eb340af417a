import { useTranslation } from 'react-i18next';

import { formatDayName } from '../../../platform/i18n/formatDayName';
import { formatClockTime } from '../../../platform/i18n/formatters';
import { formatTimeSpan } from '../../../platform/i18n/formatTimeSpan';
import { getLocalDate } from '../../../platform/time/localDate';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';

const KIND_APPEARANCES = {
  study: { icon: 'school', tone: 'primary' },
  unlockStudy: { icon: 'lock-open', tone: 'streak' },
  pomodoro: { icon: 'timer', tone: 'success' },
};

function RecentSessionRow({ session, today }) {
  const { t } = useTranslation();
  const { kind, startedAt, itemsAnswered, correctCount, minutesEarned, studySeconds } = session;
  const title =
    kind === 'pomodoro'
      ? t('stats.sessions.pomodoro', { duration: formatTimeSpan(studySeconds) })
      : t('stats.accuracy.detail', { correctCount, attemptCount: itemsAnswered });

  return (
    <ListRow
      accessible
      {...KIND_APPEARANCES[kind]}
      title={title}
      subtitle={t('stats.sessions.startedAt', {
        day: formatDayName(getLocalDate(startedAt), today),
        time: formatClockTime(startedAt),
      })}
      accessory={
        minutesEarned > 0 && (
          <TonePill tone="success" label={t('common.minutesEarned', { count: minutesEarned })} />
        )
      }
    />
  );
}

/**
 * @param {{
 *   sessions: import('../../../core/stats/loadStatsSummary').StatsSummary['recentSessions'],
 *   today: string,
 * }} props
 */
export function RecentSessionList({ sessions, today }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('stats.sessions.title')} />
      <ListGroup>
        {sessions.map((session) => (
          <RecentSessionRow key={session.id} session={session} today={today} />
        ))}
      </ListGroup>
    </>
  );
}
