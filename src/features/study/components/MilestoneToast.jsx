import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParticleBurst } from '../../../shared/components/illustrations/ParticleBurst';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { PulseView } from '../../../shared/components/layout/PulseView';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { TONE_ROLES } from '../../../shared/theme/colorPalettes';
import { CORNER_RADII, GAP, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const BURST_SIZE = 96;
const VISIBLE_DURATION_MS = 2500;
/** Keeps its haptic effect apart from that of the answer. */
const HAPTIC_DELAY_MS = 350;

const APPEARANCES = {
  streak: { icon: 'flame', tone: 'streak' },
  chapter: { icon: 'ribbon', tone: 'success' },
};

/**
 * Covers its parent for a moment, with confetti.
 *
 * @param {{ milestone: import('../../../core/study/milestones').Milestone }} props
 */
export function MilestoneToast({ milestone }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const { haptics } = useRuntime();
  const [isVisible, setIsVisible] = useState(true);
  const { icon, tone } = APPEARANCES[milestone.kind];
  const { foreground, background } = TONE_ROLES[tone];

  useEffect(() => {
    const timeoutIds = [
      setTimeout(haptics.playSuccess, HAPTIC_DELAY_MS),
      setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS),
    ];
    return () => timeoutIds.forEach(clearTimeout);
  }, [haptics]);

  return (
    isVisible && (
      <>
        <ParticleBurst ringSize={BURST_SIZE} />
        <SlideInView
          distance={-GAP}
          style={[
            styles.toast,
            { borderColor: palette[foreground], backgroundColor: palette[background] },
          ]}
        >
          <PulseView trigger>
            <Icon name={icon} size={22} color={foreground} />
          </PulseView>
          <StyledText
            variant="labelSmall"
            color={foreground}
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}
            style={styles.text}
          >
            {t(`study.milestone.${milestone.kind}`, milestone)}
          </StyledText>
        </SlideInView>
      </>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: GAP,
    borderRadius: CORNER_RADII.input,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { flexShrink: 1 },
});
