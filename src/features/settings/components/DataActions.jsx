import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PrivacyPolicyRow } from './PrivacyPolicyRow';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useBackupRestore } from '../../../shared/hooks/useBackupRestore';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useBackupExport } from '../hooks/useBackupExport';
import { useDataDeletion } from '../hooks/useDataDeletion';

/** Backup, restore and deletion. They share one pending state, so only one runs at a time. */
export function DataActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useRuntime();
  const exportBackup = useBackupExport();
  const restoreBackup = useBackupRestore();
  const deleteData = useDataDeletion();
  const [runAction] = useAsyncAction((performAction) => performAction());

  return (
    <>
      <SectionHeading title={t('settings.dataHeading')} />
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('settings.disclosure.title')}
          onPress={() => navigation.navigate('DataDisclosure')}
        />
        {linking.privacyPolicyUrl ? <PrivacyPolicyRow /> : null}
        <ListRow
          icon="archive"
          title={t('settings.backup.action')}
          onPress={() => runAction(exportBackup)}
        />
        <ListRow
          icon="arrow-undo"
          title={t('settings.restore.action')}
          onPress={() => runAction(restoreBackup)}
        />
        <ListRow
          icon="trash"
          title={t('settings.deletion.action')}
          isDestructive
          onPress={() => runAction(deleteData)}
        />
      </ListGroup>
    </>
  );
}
