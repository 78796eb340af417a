import { StyleSheet } from 'react-native';

import { StyledText } from './StyledText';

/** @param {{ title: string }} props */
export function SectionHeading({ title }) {
  return (
    <StyledText role="heading" variant="overline" color="onSurfaceVariant" style={styles.heading}>
      {title}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6, marginBottom: -4 },
});
