import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOralGrade } from '../../../../core/study/grades';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { SPACING } from '../../../../shared/theme/dimensions';

/**
 * A row of quiet buttons that ends with "I don't know", which is a wrong answer.
 *
 * @param {Pick<import('./OralStep').OralViewProps, 'actions'> & {
 *   buttons: { label: string, onPress: () => unknown }[],
 * }} props
 */
export function AlternativeActions({ actions, buttons }) {
  const { t } = useTranslation();
  const dontKnowButton = {
    label: t('study.dontKnow'),
    onPress: () => actions.submitResponse({ grade: getOralGrade(0) }),
  };
  return (
    <View style={styles.row}>
      {[...buttons, dontKnowButton].map((buttonProps) => (
        <AppButton
          key={buttonProps.label}
          {...buttonProps}
          variant="text"
          isCompact
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.tiny },
});
