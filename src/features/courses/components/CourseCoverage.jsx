import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { TonePill } from '../../../shared/components/TonePill';
import { countChunks } from '../../../shared/database/chunkRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

/**
 * A pill that says how many sections have questions. It renders nothing without sections.
 *
 * @param {{ course: { id: string } }} props
 */
export function CourseCoverage({ course: { id } }) {
  const { t } = useTranslation();
  const { data } = useDatabaseQuery(useCallback((connection) => countChunks(connection, id), [id]));
  if (!data?.includedCount) {
    return null;
  }
  const { includedCount: count, coveredCount } = data;
  return coveredCount === count ? (
    <TonePill
      tone="success"
      icon="checkmark-circle"
      label={t('courseList.coverage.full', { count })}
    />
  ) : (
    <TonePill label={t('courseList.coverage.partial', { count, coveredCount })} />
  );
}
