import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { SPACING } from '../../../shared/theme/dimensions';

const MIN_SHORTCUT_WIDTH = 60;
const SHORTCUTS = [
  { tabName: 'Courses', icon: 'library', tone: 'primary' },
  { tabName: 'Blocking', icon: 'lock-closed', tone: 'error' },
  { tabName: 'Pomodoro', icon: 'timer', tone: 'success' },
  { tabName: 'Stats', icon: 'stats-chart', tone: 'streak' },
];

/** A button for each of the other tabs. */
export function ShortcutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <SurfaceCard style={styles.row}>
      {SHORTCUTS.map(({ tabName, icon, tone }) => (
        <PressableScale
          key={tabName}
          onPress={() => navigation.navigate(tabName)}
          style={[styles.shortcut, { flexBasis: MIN_SHORTCUT_WIDTH * fontScale }]}
        >
          <IconSquare icon={icon} tone={tone} />
          <StyledText variant="caption" color="onSurfaceVariant" isCentered>
            {t(`common.tabs.${tabName}`)}
          </StyledText>
        </PressableScale>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: SPACING.small },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: SPACING.compact },
});
