import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentStyleContext } from './useContentStyle';
import { AppButton } from '../buttons/AppButton';

/**
 * A button that its content replaces.
 *
 * @param {import('./TextBlocks').BlockProps} props
 */
export function HintBlock({ label, blocks, renderBlocks }) {
  const { t } = useTranslation();
  const { isCentered } = useContext(ContentStyleContext);
  // Holds the blocks and not a flag, so that the next item's hint starts closed.
  const [revealedBlocks, setRevealedBlocks] = useState(null);

  if (revealedBlocks === blocks) {
    return renderBlocks(blocks);
  }
  return (
    <AppButton
      variant="tonal"
      icon="bulb-outline"
      label={label || t('content.showHint')}
      isCompact
      onPress={() => setRevealedBlocks(blocks)}
      style={{ alignSelf: isCentered ? 'center' : 'flex-start' }}
    />
  );
}
