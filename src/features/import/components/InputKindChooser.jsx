import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadDisclosure } from './UploadDisclosure';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { DocumentPickerCard } from '../../../shared/components/forms/DocumentPickerCard';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { Callout } from '../../../shared/components/states/Callout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const FORMAT_NAMES = ['PDF', 'PowerPoint', 'Word', 'Markdown', 'Anki', 'CSV'];

function FileErrorNotice({ file: { document, errorCode } }) {
  const { t } = useTranslation();
  const message = t(`import.fileError.${errorCode}`, SOURCE_LIMITS);
  useAnnouncement(message);
  return (
    <Callout
      role="alert"
      accessible
      tone="error"
      icon="alert-circle"
      title={t('import.fileErrorTitle', { name: document.name })}
      message={message}
    />
  );
}

/**
 * The first step of Add course: a file, photos or pasted text.
 *
 * @param {{
 *   form: import('../hooks/useImportForm').ImportForm,
 *   fileRouting: ReturnType<typeof import('../hooks/useFileRouting').useFileRouting>,
 * }} props
 */
export function InputKindChooser({ form, fileRouting }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { file } = form.fileSelection;
  return (
    <>
      {file?.errorCode && <FileErrorNotice file={file} />}
      <DocumentPickerCard
        icon="folder-open"
        title={t('import.file.choose')}
        titleVariant="heading"
        subtitle={t('import.file.examples')}
        isLoading={fileRouting.isOpeningFile}
        onPress={fileRouting.pickFile}
      >
        <View style={styles.formats}>
          {FORMAT_NAMES.map((name) => (
            <TonePill key={name} label={name} language="en" style={styles.formatPill} />
          ))}
        </View>
      </DocumentPickerCard>
      <ListGroup>
        <ListRow
          icon="camera"
          tone="success"
          title={t('import.photo.choose')}
          subtitle={t('import.photo.limit', SOURCE_LIMITS)}
          onPress={() => form.setInputKind('photo')}
        />
        <ListRow
          icon="clipboard"
          tone="streak"
          title={t('import.text.choose')}
          subtitle={t('import.text.examples')}
          onPress={() => form.setInputKind('text')}
        />
      </ListGroup>
      <UploadDisclosure />
    </>
  );
}

const defineStyles = (palette) => ({
  formats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.compact,
    marginTop: SPACING.small,
  },
  formatPill: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
});
