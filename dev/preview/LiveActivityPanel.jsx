import { useEffect, useState } from 'react';
import { Image, StyleSheet, Switch, Text, View } from 'react-native';
import { useStore } from 'zustand';

import emblemImage from '../../assets/liveActivity/emblem.png';
import { formatCountdown } from '../../src/platform/i18n/formatters';
import { SECOND_MS } from '../../src/platform/time/timeUnits';
import { StyledText } from '../../src/shared/components/labels/StyledText';
import { SurfaceCard } from '../../src/shared/components/layout/SurfaceCard';
import { LIGHT_PALETTE } from '../../src/shared/theme/colorPalettes';
import { CORNER_RADII, GAP } from '../../src/shared/theme/dimensions';

function ActivityProgress({ ratio, color }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

/** As in the library's widget, the bar is full at each update and empty at the deadline. */
function ActivityCountdown({ deadline, updatedAt, config }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, []);
  const remainingMs = Math.max(0, deadline - now);

  return (
    <>
      <ActivityProgress
        ratio={remainingMs / (deadline - updatedAt)}
        color={config.progressViewTint}
      />
      <Text role="timer" style={{ color: config.progressViewLabelColor }}>
        {formatCountdown(Math.ceil(remainingMs / SECOND_MS))}
      </Text>
    </>
  );
}

function LockScreenActivity({ state, config, updatedAt }) {
  const { date, progress } = state.progressBar;
  return (
    <View
      role="group"
      aria-label="Live Activity"
      style={[
        styles.activity,
        { padding: config.padding, backgroundColor: config.backgroundColor },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.textColumn}>
          <Text style={[styles.title, { color: config.titleColor }]}>{state.title}</Text>
          <Text style={[styles.subtitle, { color: config.subtitleColor }]}>{state.subtitle}</Text>
        </View>
        <Image source={emblemImage} style={config.imageSize} />
      </View>
      {date ? (
        <ActivityCountdown key={updatedAt} deadline={date} updatedAt={updatedAt} config={config} />
      ) : (
        <ActivityProgress ratio={progress} color={config.progressViewTint} />
      )}
    </View>
  );
}

/**
 * Shows the fake's activities as the Lock Screen would, with the system's switch for them.
 *
 * @param {{ services: ReturnType<typeof import('../browser/createBrowserServices').createBrowserServices> }} props
 */
export function LiveActivityPanel({ services: { liveActivityLibrary } }) {
  const { activities, areActivitiesEnabled } = useStore(liveActivityLibrary.store);
  return (
    <SurfaceCard>
      <View style={styles.row}>
        <StyledText
          role="heading"
          variant="overline"
          color="onSurfaceVariant"
          language="en"
          style={styles.textColumn}
        >
          Live Activities
        </StyledText>
        <Switch
          aria-label="Allow Live Activities"
          value={areActivitiesEnabled}
          onValueChange={(isEnabled) =>
            liveActivityLibrary.store.setState({ areActivitiesEnabled: isEnabled, activities: [] })
          }
        />
      </View>
      {activities.map((activity) => (
        <LockScreenActivity key={activity.id} {...activity} />
      ))}
      {activities.length === 0 && (
        <StyledText variant="caption" color="onSurfaceVariant" language="en">
          A running timer or unlock appears here, as on the Lock Screen.
        </StyledText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1 },
  activity: { gap: 6, borderRadius: CORNER_RADII.card },
  title: { fontSize: 22, fontWeight: '600' },
  subtitle: { fontSize: 18 },
  track: { height: 4, borderRadius: CORNER_RADII.pill, backgroundColor: LIGHT_PALETTE.scrim },
  fill: { height: '100%', borderRadius: CORNER_RADII.pill },
});
