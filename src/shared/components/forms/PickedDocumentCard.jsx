import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../labels/Icon';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';
import { SurfaceCard } from '../layout/SurfaceCard';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/**
 * @param {{
 *   document: import('../../../platform/services/documentService').PickedDocument,
 *   tone?: import('../../theme/colorPalettes').Tone,
 * }} props
 */
export function PickedDocumentCard({ document: { name, byteCount }, tone }) {
  const { t } = useTranslation();
  const sizeLabel =
    byteCount < MEGABYTE
      ? t('import.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
      : t('import.megabytes', { size: Number((byteCount / MEGABYTE).toFixed(1)) });
  return (
    <SurfaceCard accessible style={styles.card}>
      <IconSquare icon="document-text" tone={tone} />
      <View style={styles.textColumn}>
        <StyledText variant="bodyStrong" numberOfLines={2}>
          {name}
        </StyledText>
        <StyledText variant="caption" color="onSurfaceVariant">
          {sizeLabel}
        </StyledText>
      </View>
      <Icon name="checkmark-circle" size={24} color="success" />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1 },
});
