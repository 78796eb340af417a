import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExcerptText } from './ExcerptText';
import { joinDetails } from '../../../../platform/i18n/joinDetails';
import { TonalButtonRow } from '../../../../shared/components/buttons/TonalButtonRow';
import { describeFailure } from '../../../../shared/components/course/describeFailure';
import {
  describePartNumbers,
  getPageUnit,
} from '../../../../shared/components/course/describeParts';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { ConfirmationModal } from '../../../../shared/components/overlays/ConfirmationModal';
import { Callout } from '../../../../shared/components/states/Callout';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { SPACING } from '../../../../shared/theme/dimensions';
import { describeSection } from '../../describeSection';
import { usePhotoReplacement } from '../../hooks/usePhotoReplacement';

/**
 * Names a photo, pages or a section that failed, with the cause and what can be done about it.
 *
 * @param {{
 *   part: import('../../../../core/courses/loadUnfinishedSources').FailedPart,
 *   progress: import('../../../../core/courses/loadUnfinishedSources').SourceProgress,
 *   language: string | null,
 * }} props
 */
export function FailedPartRow({ part, progress: { source, canExclude }, language }) {
  const { t } = useTranslation();
  const { generationQueue } = useRuntime();
  const { showModal } = useOverlays();
  const replacePhoto = usePhotoReplacement();
  const { chunkId, pageNumbers } = part;
  const name = chunkId
    ? describeSection(source, part)
    : describePartNumbers(getPageUnit(source), pageNumbers);

  const [excludePart] = useAsyncAction(async () => {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'eye-off',
      title: t('courseList.exclusion.title'),
      message: t('courseList.exclusion.message'),
      confirmLabel: t('courseList.exclusion.confirm'),
      children: (
        <SurfaceCard>
          <StyledText variant="labelSmall">{name}</StyledText>
          {part.excerpt ? (
            <ExcerptText text={part.excerpt} language={language} numberOfLines={4} />
          ) : null}
        </SurfaceCard>
      ),
    });
    if (isConfirmed) {
      await generationQueue.excludeParts(
        source.id,
        chunkId ? { chunkIds: [chunkId] } : { pageNumbers },
      );
    }
  });

  const [keepPart] = useAsyncAction(() => generationQueue.keepPartialPages(source.id, pageNumbers));

  const [replacePart] = useAsyncAction(() => replacePhoto(source.id, pageNumbers[0]));

  function createButton(labelName, icon, onPress) {
    const label = t(`courseList.${labelName}`);
    return { label, 'aria-label': joinDetails([label, name]), icon, onPress };
  }
  const buttons = [
    source.type === 'photo' && !chunkId && createButton('replace', 'camera-outline', replacePart),
    part.canKeep && createButton('keep', 'checkmark', keepPart),
    canExclude && createButton('exclude', 'eye-off-outline', excludePart),
  ].filter(Boolean);
  const pageOutcome = part.canKeep ? 'partlyRead' : 'unread';

  return (
    <View style={styles.row}>
      <Callout
        role="alert"
        tone={part.canKeep ? 'warning' : 'error'}
        icon="alert-circle"
        title={t(`courseList.partFailure.${chunkId ? 'noItems' : pageOutcome}`, { name })}
        message={describeFailure(part.errorCode)}
      >
        {part.canKeep && <ExcerptText text={part.excerpt} language={language} numberOfLines={2} />}
      </Callout>
      {buttons.length > 0 && <TonalButtonRow buttons={buttons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.small },
});
