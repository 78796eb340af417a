import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, GUTTER, SPACING } from '../../theme/dimensions';
import { SquareIconButton } from '../buttons/SquareIconButton';
import { StyledText } from '../labels/StyledText';

/**
 * The content of a modal: with `title`, a heading and a close button above the scrolling body.
 *
 * @param {{
 *   title?: string,
 *   onClose?: () => void,
 *   isScrollable?: boolean,
 *   children: import('react').ReactNode,
 * }} props Pass `isScrollable={false}` when `children` contains a list that scrolls by itself.
 */
export function ModalSheet({ title, onClose, isScrollable = true, children }) {
  const { t } = useTranslation();
  return (
    <>
      {title ? (
        <View style={styles.header}>
          <StyledText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </StyledText>
          <SquareIconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
        </View>
      ) : null}
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.fixedBody]}>{children}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.small,
  },
  title: { flex: 1, minWidth: 0 },
  body: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: SPACING.tiny, paddingBottom: GAP },
  fixedBody: { flexShrink: 1 },
});
