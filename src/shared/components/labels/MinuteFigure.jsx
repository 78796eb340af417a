import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StyledText } from './StyledText';
import { SPACING } from '../../theme/dimensions';

/**
 * A large number of minutes, followed by the unit in smaller type.
 *
 * @param {import('react-native').ViewProps & {
 *   text: string,
 *   variant?: 'figure' | 'figureSmall',
 * }} props `text` is the formatted number. It is white, for a saturated background.
 */
export function MinuteFigure({ text, variant = 'figure', ...viewProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row} {...viewProps}>
      <StyledText variant={variant} color="onBrand">
        {text}
      </StyledText>
      <StyledText variant={variant === 'figure' ? 'heading' : 'label'} color="onBrand">
        {t('common.minuteUnit')}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.tiny },
});
