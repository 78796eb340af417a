import { StyledText } from '../../../shared/components/StyledText';

const MAX_HEADING_LENGTH = 140;

/**
 * A prompt or an answer. Long text is set smaller, so that more of it fits on the screen.
 *
 * @param {import('react').ComponentProps<typeof StyledText> & { text: string }} props
 */
export function ItemHeadline({ text, ...textProps }) {
  return (
    <StyledText variant={text.length > MAX_HEADING_LENGTH ? 'label' : 'heading'} {...textProps}>
      {text}
    </StyledText>
  );
}
