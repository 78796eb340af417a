import { useTranslation } from 'react-i18next';

import { DocumentPickerCard } from '../../../shared/components/DocumentPickerCard';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { PdfPasswordField } from '../../../shared/components/PdfPasswordField';
import { PickedDocumentCard } from '../../../shared/components/PickedDocumentCard';
import { SOURCE_LIMITS } from '../../../shared/domain/sourceLimits';

/** @param {{ selection: import('../hooks/usePdfSelection').PdfSelection, errorMessage?: string }} props */
export function PdfSourceInput({ selection, errorMessage }) {
  const { t } = useTranslation();
  const { pdf, rejection } = selection;
  const rejectionMessage =
    rejection && t(rejection.errorKey, { ...SOURCE_LIMITS, name: rejection.name });

  return (
    <>
      <FieldFrame errorMessage={rejectionMessage ?? errorMessage}>
        <DocumentPickerCard
          icon="folder-open"
          title={t(pdf ? 'import.pdf.chooseAnother' : 'import.pdf.choose')}
          subtitle={t('import.pdf.limits', SOURCE_LIMITS)}
          isLoading={selection.isSelecting}
          onPress={selection.selectPdf}
        />
      </FieldFrame>
      {pdf && <PickedDocumentCard document={pdf} tone="error" />}
      {pdf?.isEncrypted && (
        <PdfPasswordField
          placeholder={t('import.password.placeholder')}
          value={selection.password}
          onChangeText={selection.setPassword}
        />
      )}
    </>
  );
}
