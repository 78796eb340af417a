import { StyleSheet } from 'react-native';

import { StyledText } from './StyledText';
import { SPACING } from '../../theme/dimensions';

/** @param {{ text: string }} props */
export function SectionFootnote({ text }) {
  return (
    <StyledText variant="caption" color="onSurfaceVariant" style={styles.footnote}>
      {text}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -SPACING.tiny },
});
