import { View } from 'react-native';

import { collapseWhitespace } from '../../../../core/content/collapseWhitespace';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SPACING } from '../../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../../shared/theme/useStyleSheet';

/**
 * The first words of a page or a section, as a quotation.
 *
 * @param {{ text: string, language: string | null, numberOfLines: number }} props
 */
export function ExcerptText({ text, ...textProps }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <View style={styles.quotation}>
      <StyledText variant="caption" {...textProps}>
        {collapseWhitespace(text)}
      </StyledText>
    </View>
  );
}

const defineStyles = (palette) => ({
  quotation: { paddingStart: SPACING.small, borderStartWidth: 3, borderColor: palette.outline },
});
