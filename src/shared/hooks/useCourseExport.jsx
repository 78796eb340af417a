import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';
import { useProgressModal } from './useProgressModal';
import { useRuntime } from './useRuntime';
import { exportCourse } from '../../core/decks/exportCourse';
import { StyledText } from '../components/labels/StyledText';
import { ConfirmationModal } from '../components/overlays/ConfirmationModal';
import { Callout } from '../components/states/Callout';

/**
 * @returns {(course: { id: string, title: string }) => Promise<void>} Exports a course as Anki text
 *   and opens the share sheet, after a confirmation if the file leaves anything out.
 */
export function useCourseExport() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showModal } = useOverlays();
  const runWithProgress = useProgressModal();

  function confirmOmissions({ cardCount, mediaOnlyCount, omissions }) {
    const lines = omissions.map((name) => t(`decks.export.${name}`));
    if (mediaOnlyCount > 0) {
      lines.push(t('decks.export.mediaOnlyCount', { count: mediaOnlyCount }));
    }
    return showModal(ConfirmationModal, {
      icon: 'share-outline',
      title: t('decks.export.title'),
      message: t('decks.export.message'),
      confirmLabel: t('decks.export.confirm', { count: cardCount }),
      isConfirmDisabled: cardCount === 0,
      children: (
        <Callout tone="warning" icon="information-circle" title={t('decks.export.omitted')}>
          {lines.map((line) => (
            <StyledText key={line}>{line}</StyledText>
          ))}
        </Callout>
      ),
    });
  }

  return async function shareCourse(course) {
    const courseExport = await runWithProgress(
      { icon: 'share-outline', title: t('decks.export.progress') },
      (onProgress) => exportCourse(runtime, course, onProgress),
    );
    if (
      courseExport &&
      (courseExport.omissions.length === 0 || (await confirmOmissions(courseExport)))
    ) {
      await runtime.documents.shareDocument({ uri: courseExport.uri, mimeType: 'text/plain' });
    }
  };
}
