import { reloadWithSeed } from './pendingSeed';
import { AppButton } from '../../src/shared/components/buttons/AppButton';
import { StyledText } from '../../src/shared/components/labels/StyledText';
import { SurfaceCard } from '../../src/shared/components/layout/SurfaceCard';

const SAMPLE_STUDENT_SEED = { hasSampleStudent: true, blocking: { applicationCount: 4 } };

/** Reloads the preview with the sample student in place of its data. */
export function SampleDataPanel() {
  return (
    <SurfaceCard>
      <StyledText role="heading" variant="overline" color="onSurfaceVariant" language="en">
        Sample data
      </StyledText>
      <StyledText variant="caption" color="onSurfaceVariant" language="en">
        Six courses and a month of history, in place of everything in this preview.
      </StyledText>
      <AppButton
        variant="tonal"
        icon="school"
        label="Load the sample student"
        isCompact
        onPress={() => reloadWithSeed(SAMPLE_STUDENT_SEED)}
      />
    </SurfaceCard>
  );
}
