import { useTranslation } from 'react-i18next';

import { PdfSourceInput } from './PdfSourceInput';
import { PhotoSourceInput } from './PhotoSourceInput';
import { TextSourceInput } from './TextSourceInput';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';

const SOURCE_ICONS = { pdf: 'document-text', photo: 'images', text: 'text' };

/**
 * The choice of source, and the input of the chosen one.
 *
 * @param {{
 *   form: ReturnType<typeof import('../hooks/useImportForm').useImportForm>,
 *   errorKey?: string,
 * }} props
 */
export function SourceSection({ form, errorKey }) {
  const { t } = useTranslation();
  const { source } = form.courseImport;
  const errorMessage = errorKey && t(errorKey, SOURCE_LIMITS);
  const options = Object.entries(SOURCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`import.source.${value}`),
  }));

  return (
    <>
      <SegmentedControl
        label={t('import.source.label')}
        options={options}
        value={source.type}
        onChange={form.setSourceType}
      />
      {source.type === 'pdf' && (
        <PdfSourceInput selection={form.pdfSelection} errorMessage={errorMessage} />
      )}
      {source.type === 'photo' && (
        <PhotoSourceInput selection={form.photoSelection} errorMessage={errorMessage} />
      )}
      {source.type === 'text' && (
        <TextSourceInput
          text={form.typedText}
          characterCount={source.text.length}
          language={form.detectedLanguage}
          errorMessage={errorMessage}
          onChange={form.setTypedText}
        />
      )}
    </>
  );
}
