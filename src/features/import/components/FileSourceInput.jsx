import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../platform/i18n/joinDetails';
import { SquareIconButton } from '../../../shared/components/buttons/SquareIconButton';
import { SOURCE_ICONS } from '../../../shared/components/course/sourceIcons';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { PdfPasswordField } from '../../../shared/components/forms/PdfPasswordField';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function describeFileSize(t, byteCount) {
  return byteCount < MEGABYTE
    ? t('import.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
    : t('import.megabytes', { size: Number((byteCount / MEGABYTE).toFixed(1)) });
}

/**
 * The accepted file, with the password field of an encrypted PDF.
 *
 * @param {{
 *   selection: ReturnType<typeof import('../hooks/useFileSelection').useFileSelection>,
 *   errorMessage?: string,
 *   onReplace: () => void,
 * }} props
 */
export function FileSourceInput({
  selection: { file, password, setPassword },
  errorMessage,
  onReplace,
}) {
  const { t } = useTranslation();
  return (
    <>
      <FieldFrame errorMessage={errorMessage}>
        <ListGroup>
          <ListRow
            {...SOURCE_ICONS[file.type]}
            title={file.document.name}
            subtitle={joinDetails([
              t(`courseDetail.source.${file.type}`),
              describeFileSize(t, file.document.byteCount),
            ])}
            accessory={
              <SquareIconButton
                icon="swap-horizontal"
                label={t('import.file.chooseAnother')}
                onPress={onReplace}
              />
            }
          />
        </ListGroup>
      </FieldFrame>
      {file.isEncrypted && (
        <PdfPasswordField
          placeholder={t('import.password.placeholder')}
          value={password}
          onChangeText={setPassword}
        />
      )}
    </>
  );
}
