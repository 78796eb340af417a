import { StyleSheet } from 'react-native';

import { StyledText } from './StyledText';
import { SPACING } from '../../theme/dimensions';

/** @param {{ title: string }} props */
export function SectionHeading({ title }) {
  return (
    <StyledText role="heading" variant="overline" color="onSurfaceVariant" style={styles.heading}>
      {title}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.compact, marginBottom: -SPACING.tiny },
});
