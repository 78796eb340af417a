import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from './EmptyListMessage';
import { QueryFallback } from './QueryFallback';
import { AppButton } from '../buttons/AppButton';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenLayout } from '../layout/ScreenLayout';

/**
 * Replaces the screen of a course or an item that is loading, failed to load or was deleted.
 *
 * @param {{
 *   query: import('../../hooks/useDatabaseQuery').DatabaseQuery<null>,
 *   namespace: 'courseDetail' | 'itemEditor',
 *   navigationButton: 'back' | 'close',
 * }} props `namespace` is the catalogue of the message.
 */
export function MissingRecordScreen({ query, namespace, navigationButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDeleted = query.data === null;
  return (
    <ScreenLayout
      header={<ScreenHeader navigationButton={navigationButton} />}
      footer={isDeleted && <AppButton label={t('common.back')} onPress={navigation.goBack} />}
    >
      {isDeleted ? (
        <EmptyListMessage
          icon="trash"
          title={t(`${namespace}.missing.title`)}
          message={t(`${namespace}.missing.message`)}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
