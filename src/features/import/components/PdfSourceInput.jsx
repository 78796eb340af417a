import { useTranslation } from 'react-i18next';

import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { DocumentField } from '../../../shared/components/forms/DocumentField';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { PdfPasswordField } from '../../../shared/components/forms/PdfPasswordField';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { GAP } from '../../../shared/theme/dimensions';

/** @param {{ selection: import('../hooks/usePdfSelection').PdfSelection, errorMessage?: string }} props */
export function PdfSourceInput({ selection, errorMessage }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { pdf, rejection } = selection;
  const rejectionMessage =
    rejection && t(rejection.errorKey, { ...SOURCE_LIMITS, name: rejection.name });

  return (
    <>
      <FieldFrame errorMessage={rejectionMessage ?? errorMessage} style={{ gap: GAP }}>
        <DocumentField
          document={pdf}
          tone="error"
          title={t(pdf ? 'import.pdf.chooseAnother' : 'import.pdf.choose')}
          subtitle={t('import.pdf.limits', SOURCE_LIMITS)}
          isCompact={isShortWindow}
          isLoading={selection.isSelecting}
          onPress={selection.selectPdf}
        />
      </FieldFrame>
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
