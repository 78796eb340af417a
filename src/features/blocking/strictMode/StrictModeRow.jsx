import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStrictMode } from './useStrictMode';
import { LinkedSwitchRow } from '../components/LinkedSwitchRow';

/** The switch of strict mode. Turning it on first shows its terms. */
export function StrictModeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, endTime, enableMode, scheduleEnd } = useStrictMode();
  const openTerms = () => navigation.navigate('StrictMode');
  const toggleHandlers = { off: openTerms, on: scheduleEnd, ending: enableMode };
  return (
    <LinkedSwitchRow
      icon="key"
      tone="error"
      title={t('blocking.strictMode.title')}
      subtitle={
        status === 'ending'
          ? t('blocking.strictMode.endingHint', { time: endTime })
          : t('blocking.strictMode.subtitle')
      }
      value={status === 'on'}
      onPress={openTerms}
      onValueChange={toggleHandlers[status]}
    />
  );
}
