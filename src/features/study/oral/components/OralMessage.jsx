import { StyleSheet } from 'react-native';

import { SlideInView } from '../../../../shared/components/SlideInView';
import { StyledText } from '../../../../shared/components/StyledText';

/**
 * Fills the space under the prompt with `children`, a title and a message.
 *
 * @param {{ title: string, message: string, children: import('react').ReactNode }} props
 */
export function OralMessage({ title, message, children }) {
  return (
    <SlideInView distance={0} style={styles.container}>
      {children}
      <StyledText role="heading" variant="label" isCentered style={styles.title}>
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
