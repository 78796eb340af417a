import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '../../shared/components/labels/IconSquare';
import { SectionHeading } from '../../shared/components/labels/SectionHeading';
import { StyledText } from '../../shared/components/labels/StyledText';
import { ListGroup } from '../../shared/components/layout/ListGroup';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { Callout } from '../../shared/components/states/Callout';
import { CARD_PADDING, GAP, SPACING } from '../../shared/theme/dimensions';

const DISCLOSURE_SECTIONS = [
  {
    name: 'sent',
    tone: 'primary',
    iconsByTopic: { material: 'document-text', recordings: 'mic', server: 'server' },
  },
  {
    name: 'kept',
    tone: 'success',
    iconsByTopic: { progress: 'stats-chart', apps: 'lock-closed' },
  },
  {
    name: 'copies',
    tone: 'streak',
    iconsByTopic: { exports: 'archive', systemBackup: 'cloud' },
  },
];

function TopicRow({ topic, icon, tone }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <IconSquare icon={icon} tone={tone} size={40} />
      <View style={styles.textColumn}>
        <StyledText variant="bodyStrong">
          {t(`settings.disclosure.topics.${topic}.title`)}
        </StyledText>
        <StyledText color="onSurfaceVariant">
          {t(`settings.disclosure.topics.${topic}.message`)}
        </StyledText>
      </View>
    </View>
  );
}

/** What is sent to the server, what never is, and which copies the student controls. */
export function DataDisclosureScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('settings.disclosure.title')} navigationButton="back" />}
    >
      <Callout
        tone="success"
        icon="shield-checkmark"
        title={t('settings.disclosure.summaryTitle')}
        message={t('settings.disclosure.summaryMessage')}
      />
      {DISCLOSURE_SECTIONS.map(({ name, tone, iconsByTopic }) => (
        <Fragment key={name}>
          <SectionHeading title={t(`settings.disclosure.sections.${name}`)} />
          <ListGroup>
            {Object.entries(iconsByTopic).map(([topic, icon]) => (
              <TopicRow key={topic} topic={topic} icon={icon} tone={tone} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingVertical: CARD_PADDING },
  textColumn: { flex: 1, gap: SPACING.hairline },
});
