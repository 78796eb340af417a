import { StyledText } from '../../../shared/components/labels/StyledText';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';

/**
 * A prompt or an answer. Long text is set smaller, so that more of it fits on the screen.
 *
 * @param {import('react').ComponentProps<typeof StyledText> & { text: string }} props
 */
export function ItemHeadline({ text, ...textProps }) {
  const maxHeadingLength = useIsShortWindow() ? 60 : 140;
  return (
    <StyledText variant={text.length > maxHeadingLength ? 'label' : 'heading'} {...textProps}>
      {text}
    </StyledText>
  );
}
