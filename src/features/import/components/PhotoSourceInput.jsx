import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnailGrid } from './PhotoThumbnailGrid';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { formatNumberRanges } from '../../../platform/i18n/formatNumberRanges';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { DocumentPickerCard } from '../../../shared/components/forms/DocumentPickerCard';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, GUTTER, SPACING } from '../../../shared/theme/dimensions';

const ORIGIN_ICONS = { camera: 'camera', library: 'images' };

function CameraDeniedNotice() {
  const { t } = useTranslation();
  const { linking } = useRuntime();
  return (
    <Callout
      role="alert"
      tone="warning"
      icon="camera"
      title={t('import.photo.cameraDeniedTitle')}
      message={t('import.photo.cameraDeniedMessage')}
    >
      <AppButton
        label={t('common.openSettings')}
        isCompact
        onPress={linking.openSystemSettings}
        style={styles.settingsButton}
      />
    </Callout>
  );
}

/** @param {{ selection: import('../hooks/usePhotoSelection').PhotoSelection, errorMessage?: string }} props */
export function PhotoSourceInput({ selection, errorMessage }) {
  const { t } = useTranslation();
  const { isCameraDenied, isOverLimit, undecodedPhotoNumbers } = selection.pickErrors;
  const photoCount = selection.uris.length;
  const pickErrorMessages = [
    undecodedPhotoNumbers.length > 0 &&
      t('import.photo.unopened', {
        count: undecodedPhotoNumbers.length,
        numbers: formatNumberRanges(undecodedPhotoNumbers),
      }),
    isOverLimit && t('import.photo.tooMany', SOURCE_LIMITS),
  ].filter(Boolean);

  return (
    <>
      <FieldFrame errorMessage={pickErrorMessages.join('\n') || errorMessage}>
        {photoCount < SOURCE_LIMITS.maxPhotoCount && (
          <View style={styles.pickers}>
            {Object.entries(ORIGIN_ICONS).map(([origin, icon]) => (
              <DocumentPickerCard
                key={origin}
                icon={icon}
                title={t(`import.photo.${origin}`)}
                isLoading={selection.pendingOrigin === origin}
                onPress={() => selection.addPhotos(origin)}
                style={styles.picker}
              />
            ))}
          </View>
        )}
        <StyledText variant="caption" color="onSurfaceVariant">
          {t(photoCount < 2 ? 'import.photo.tip' : 'import.photo.orderTip', SOURCE_LIMITS)}
        </StyledText>
      </FieldFrame>
      {isCameraDenied && <CameraDeniedNotice />}
      {photoCount > 0 && <PhotoThumbnailGrid selection={selection} />}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: GAP },
  picker: { flex: 1, paddingHorizontal: SPACING.small, paddingVertical: GUTTER },
  settingsButton: { alignSelf: 'flex-start', marginTop: SPACING.small },
});
