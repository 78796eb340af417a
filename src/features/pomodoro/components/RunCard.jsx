import { StyleSheet } from 'react-native';

import { CycleProgress } from './CycleProgress';
import { PhaseCountdown } from './PhaseCountdown';
import { HeroCard } from '../../../shared/components/layout/HeroCard';
import { GUTTER } from '../../../shared/theme/dimensions';
import { IMMERSIVE_PALETTES } from '../../../shared/theme/immersivePalettes';
import { ColorPaletteContext } from '../../../shared/theme/useColorPalette';

const PALETTE_NAMES = { work: 'brand', break: 'success' };

/**
 * The countdown and the cycles, on the color of the current phase.
 *
 * @param {Parameters<typeof PhaseCountdown>[0]} props
 */
export function RunCard({ run, preferences }) {
  const palette = IMMERSIVE_PALETTES[run?.isPaused ? 'night' : PALETTE_NAMES[run?.phase ?? 'work']];
  return (
    <ColorPaletteContext value={palette}>
      <HeroCard color={palette.background} style={styles.card}>
        <PhaseCountdown run={run} preferences={preferences} />
        <CycleProgress run={run} preferences={preferences} />
      </HeroCard>
    </ColorPaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: GUTTER },
});
