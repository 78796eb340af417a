import { StyleSheet } from 'react-native';

import { IconSquare } from '../../../shared/components/IconSquare';
import { SlideInView } from '../../../shared/components/SlideInView';
import { StyledText } from '../../../shared/components/StyledText';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';

/**
 * A message centered in the space that other content leaves. A short window omits the icon.
 *
 * @param {{
 *   icon?: import('../../../shared/components/Icon').IconName,
 *   tone?: import('../../../shared/theme/colorPalettes').Tone,
 *   title: string,
 *   message: string,
 *   children?: import('react').ReactNode,
 * }} props `children` precede the title.
 */
export function StatusMessage({ icon, tone, title, message, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <SlideInView distance={0} style={styles.container}>
      {icon && !isShortWindow && <IconSquare icon={icon} tone={tone} size={84} isRound />}
      {children}
      <StyledText
        role="heading"
        variant={isShortWindow ? 'label' : 'heading'}
        isCentered
        style={styles.title}
      >
        {title}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </StyledText>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { marginTop: 8 },
  message: { maxWidth: 320 },
});
