import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP, SPACING } from '../../theme/dimensions';
import { PressableScale } from '../buttons/PressableScale';
import { Icon } from '../labels/Icon';
import { IconSquare } from '../labels/IconSquare';
import { StyledText } from '../labels/StyledText';

const MIN_TEXT_WIDTH = 90;

/**
 * A row with a title. With `onPress` it is a button, and `accessory` defaults to a chevron. An
 * accessory that would leave the text too narrow moves below it.
 *
 * @param {import('react-native').PressableProps & {
 *   title: string,
 *   subtitle?: string,
 *   icon?: import('../labels/Icon').IconName,
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   isDestructive?: boolean,
 *   accessory?: import('react').ReactNode,
 * }} props
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  isDestructive = false,
  accessory,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const isButton = Boolean(containerProps.onPress);
  const Container = isButton ? PressableScale : View;
  const hasChevron = isButton && !isDestructive && accessory === undefined;
  return (
    <Container style={[styles.row, accessory && styles.wrappingRow]} {...containerProps}>
      {icon && <IconSquare icon={icon} tone={isDestructive ? 'error' : tone} size={40} />}
      <View style={[styles.textColumn, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <StyledText variant="bodyStrong" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </StyledText>
        {subtitle ? (
          <StyledText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </StyledText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="onSurfaceVariant" /> : accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: GAP,
    paddingVertical: SPACING.compact,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  textColumn: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.tiny },
});
