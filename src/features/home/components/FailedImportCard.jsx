import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';

/** @param {{ failedCount: number }} props The number of courses with a failed import. */
export function FailedImportCard({ failedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="alert-circle"
        tone="warning"
        title={t('home.failedImports', { count: failedCount })}
        onPress={() => navigation.navigate('Courses')}
      />
    </ListGroup>
  );
}
