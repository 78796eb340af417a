import { AppButton } from '../../src/shared/components/buttons/AppButton';
import { StyledText } from '../../src/shared/components/labels/StyledText';
import { SurfaceCard } from '../../src/shared/components/layout/SurfaceCard';

/**
 * Plays another app that hands a file to Unlatch.
 *
 * @param {{
 *   services: ReturnType<import('../browser/createBrowserServices').createBrowserServices>,
 * }} props
 */
export function ShareSheetPanel({ services: { documents, incomingShares, linking } }) {
  async function shareFile() {
    const document = await documents.pickDocument(['*/*']);
    if (document) {
      linking.emitUrl(incomingShares.createShareUrl({ document }));
    }
  }

  return (
    <SurfaceCard>
      <StyledText role="heading" variant="overline" color="onSurfaceVariant" language="en">
        Share sheet
      </StyledText>
      <AppButton variant="tonal" label="Open in Unlatch" isCompact onPress={shareFile} />
    </SurfaceCard>
  );
}
