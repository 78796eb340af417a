import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EarningWarning } from './strictMode/EarningWarning';
import { useStrictMode } from './strictMode/useStrictMode';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { ListGroup } from '../../shared/components/layout/ListGroup';
import { ListRow } from '../../shared/components/layout/ListRow';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { Callout } from '../../shared/components/states/Callout';

const TERMS = [
  { name: 'rules', icon: 'lock-closed', tone: 'error' },
  { name: 'delay', icon: 'hourglass', tone: 'streak' },
  { name: 'checkedAnswers', icon: 'checkmark-done', tone: 'success' },
  { name: 'ownItems', icon: 'create', tone: 'primary' },
  { name: 'wrongAnswers', icon: 'hand-left', tone: 'warning' },
];

/** The terms of strict mode, with the button that turns it on, off, or cancels its end. */
export function StrictModeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, endTime, enableMode, scheduleEnd } = useStrictMode();

  async function enableAndClose() {
    await enableMode();
    navigation.goBack();
  }

  const buttonProps = {
    off: { icon: 'key', onPress: enableAndClose },
    on: { variant: 'tonal', onPress: scheduleEnd },
    ending: { icon: 'key', onPress: enableAndClose },
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('blocking.strictMode.title')} navigationButton="close" />}
      footer={
        <AppButton label={t(`blocking.strictMode.actions.${status}`)} {...buttonProps[status]} />
      }
    >
      {status === 'on' && <Callout tone="success" icon="key" title={t('blocking.strictMode.on')} />}
      {status === 'ending' && (
        <Callout
          role="alert"
          icon="hourglass"
          title={t('blocking.strictMode.ending', { time: endTime })}
        />
      )}
      <EarningWarning />
      <ListGroup>
        {TERMS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`blocking.strictMode.terms.${name}.title`)}
            subtitle={t(`blocking.strictMode.terms.${name}.detail`)}
          />
        ))}
      </ListGroup>
      <Callout
        icon="phone-portrait-outline"
        title={t('blocking.strictMode.limits.title')}
        message={t('blocking.strictMode.limits.message')}
      />
    </ScreenLayout>
  );
}
