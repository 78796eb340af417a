import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { GAP, MIN_TOUCH_TARGET } from '../../theme/dimensions';
import { TEXT_VARIANTS } from '../../theme/textVariants';
import { SquareIconButton } from '../buttons/SquareIconButton';
import { StyledText } from '../labels/StyledText';

const NAVIGATION_ICONS = { back: 'chevron-back', close: 'close' };

/**
 * The header of a tab, or with `navigationButton` of a pushed screen. `children` follow the title.
 *
 * @param {{
 *   title?: string,
 *   language?: string | null,
 *   navigationButton?: 'back' | 'close',
 *   onNavigationPress?: () => void,
 *   children?: import('react').ReactNode,
 * }} props `onNavigationPress` defaults to going back.
 */
export function ScreenHeader({ title, language, navigationButton, onNavigationPress, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tabTitleVariant, pushedTitleVariant] = useIsNarrowWindow()
    ? ['heading', 'label']
    : ['title', 'heading'];

  return (
    <View style={[styles.header, !navigationButton && styles.tabHeader]}>
      {navigationButton && (
        <SquareIconButton
          icon={NAVIGATION_ICONS[navigationButton]}
          label={t(`common.${navigationButton}`)}
          onPress={onNavigationPress ?? navigation.goBack}
        />
      )}
      {title ? (
        <View style={styles.titleContainer}>
          <StyledText
            role="heading"
            variant={navigationButton ? pushedTitleVariant : tabTitleVariant}
            language={language}
            numberOfLines={2}
            maxFontSizeMultiplier={TEXT_VARIANTS.title.maxScale}
            style={styles.title}
          >
            {title}
          </StyledText>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: GAP },
  tabHeader: { flexWrap: 'wrap', alignContent: 'center' },
  titleContainer: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  title: { flexShrink: 1 },
});
