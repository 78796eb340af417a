import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';
import { StyledText } from '../../../shared/components/labels/StyledText';

const USAGE_ICONS = { notes: 'reader', cards: 'albums' };

/**
 * The choice for a text that could be notes or cards.
 *
 * @param {{ value: 'notes' | 'cards', onChange: (value: 'notes' | 'cards') => void }} props
 */
export function TextUsageField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('import.usage.label');
  const options = Object.entries(USAGE_ICONS).map(([usage, icon]) => ({
    value: usage,
    icon,
    label: t(`import.usage.${usage}.name`),
  }));
  return (
    <FieldFrame label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      <StyledText variant="caption" color="onSurfaceVariant">
        {t(`import.usage.${value}.hint`)}
      </StyledText>
    </FieldFrame>
  );
}
