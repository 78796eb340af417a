import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../shared/components/Icon';
import { PressableScale } from '../../../shared/components/PressableScale';
import { StyledText } from '../../../shared/components/StyledText';
import { useLayoutDirection } from '../../../shared/hooks/useLayoutDirection';
import { CORNER_RADII } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

// Swipeable places its actions by I18nManager, which keeps the direction of the app's launch.
const CONTAINER_STYLE = { overflow: 'visible', direction: I18nManager.isRTL ? 'rtl' : 'ltr' };

/**
 * Reveals a Delete button at the trailing edge of a row.
 *
 * @param {{
 *   onDelete: () => void,
 *   renderRow: (isSwiped: boolean) => import('react').ReactNode,
 * }} props
 */
export function SwipeToDelete({ onDelete, renderRow }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const direction = useLayoutDirection();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDeletion() {
    swipeableRef.current.close();
    onDelete();
  }

  function renderAction() {
    return (
      <View aria-hidden={!isSwiped} style={{ direction, opacity: isSwiped ? 1 : 0 }}>
        <PressableScale disabled={!isSwiped} onPress={requestDeletion} style={styles.button}>
          <Icon name="trash" size={22} color="onPrimary" />
          <StyledText variant="labelSmall" color="onPrimary">
            {t('common.delete')}
          </StyledText>
        </PressableScale>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={direction === 'rtl' ? renderAction : undefined}
      renderRightActions={direction === 'ltr' ? renderAction : undefined}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={CONTAINER_STYLE}
      childrenContainerStyle={{ direction }}
    >
      {renderRow(isSwiped)}
    </Swipeable>
  );
}

const defineStyles = (palette) => ({
  button: {
    flex: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginStart: 8,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADII.card,
    backgroundColor: palette.error,
  },
});
