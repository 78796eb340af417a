import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IntroPanel } from './components/IntroPanel';
import { PageIndicator } from './components/PageIndicator';
import { QuizIllustration } from './components/QuizIllustration';
import { SwipePager } from './components/SwipePager';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { BlockedAppsIllustration } from '../../shared/components/illustrations/BlockedAppsIllustration';
import { PadlockIllustration } from '../../shared/components/illustrations/PadlockIllustration';
import { TonePill } from '../../shared/components/labels/TonePill';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useBackupRestore } from '../../shared/hooks/useBackupRestore';
import { useRuntime } from '../../shared/hooks/useRuntime';

const PANELS = [
  { name: 'block', Illustration: BlockedAppsIllustration },
  { name: 'study', Illustration: QuizIllustration },
  { name: 'earn', Illustration: PadlockIllustration },
];

/** The three panels that explain the app: block, study, earn. */
export function OnboardingCarouselScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canBlock = useStore(useRuntime().blocking.store, (state) => state.status !== 'unsupported');
  const restoreBackup = useBackupRestore();
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === PANELS.length - 1;
  useAnnouncement(t(`onboarding.panels.${PANELS[panelIndex].name}.title`));

  function openPermissions() {
    navigation.navigate(canBlock ? 'ScreenTimePermission' : 'NotificationPermission');
  }

  const [restoreAndContinue] = useAsyncAction(async () => {
    if (await restoreBackup()) {
      openPermissions();
    }
  });

  const header = (
    <View style={styles.header}>
      {panelIndex === 0 && (
        <AppButton
          variant="text"
          label={t('settings.restore.action')}
          isCompact
          onPress={restoreAndContinue}
          style={styles.restoreButton}
        />
      )}
      <AppButton variant="text" label={t('onboarding.skip')} isCompact onPress={openPermissions} />
    </View>
  );
  const footer = (
    <>
      <PageIndicator pageIndex={panelIndex} pageCount={PANELS.length} />
      <AppButton
        label={isLastPanel ? t('onboarding.getStarted') : t('onboarding.next')}
        onPress={isLastPanel ? openPermissions : () => setPanelIndex(panelIndex + 1)}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <SwipePager pageIndex={panelIndex} onPageChange={setPanelIndex}>
        {PANELS.map(({ name, Illustration }, index) => (
          <IntroPanel
            key={name}
            Illustration={Illustration}
            overline={t('onboarding.step', { step: index + 1, total: PANELS.length })}
            title={t(`onboarding.panels.${name}.title`)}
            message={t(`onboarding.panels.${name}.message`)}
          >
            {name === 'block' && !canBlock && (
              <TonePill
                tone="warning"
                icon="information-circle"
                label={t('blocking.status.unsupported.title')}
              />
            )}
          </IntroPanel>
        ))}
      </SwipePager>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  restoreButton: { flexShrink: 1, marginEnd: 'auto' },
});
