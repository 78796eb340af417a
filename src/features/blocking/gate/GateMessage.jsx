import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GateIllustration } from './GateIllustration';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CARD_PADDING } from '../../../shared/theme/dimensions';

const MAX_TEXT_WIDTH = 336;

/**
 * The illustration, title and message of a state of the gate. `children` follow the title.
 *
 * @param {{
 *   icon: import('../../../shared/components/labels/Icon').IconName,
 *   title: string,
 *   message: string,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function GateMessage({ icon, title, message, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <GateIllustration icon={icon} />
      <View style={[styles.column, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <StyledText role="heading" variant="title" isCentered>
          {title}
        </StyledText>
        {children}
        <StyledText color="onSurfaceVariant" isCentered>
          {message}
        </StyledText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', gap: CARD_PADDING },
});
