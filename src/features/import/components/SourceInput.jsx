import { useTranslation } from 'react-i18next';

import { FileSourceInput } from './FileSourceInput';
import { PhotoSourceInput } from './PhotoSourceInput';
import { TextSourceInput } from './TextSourceInput';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';

/**
 * The input of the chosen kind.
 *
 * @param {{
 *   form: import('../hooks/useImportForm').ImportForm,
 *   errorKey?: string,
 *   onReplaceFile: () => void,
 * }} props
 */
export function SourceInput({ form, errorKey, onReplaceFile }) {
  const { t } = useTranslation();
  const errorMessage = errorKey && t(errorKey, SOURCE_LIMITS);

  switch (form.inputKind) {
    case 'file':
      return (
        <FileSourceInput
          selection={form.fileSelection}
          errorMessage={errorMessage}
          onReplace={onReplaceFile}
        />
      );
    case 'photo':
      return <PhotoSourceInput selection={form.photoSelection} errorMessage={errorMessage} />;
    default:
      return (
        <TextSourceInput
          text={form.typedText}
          characterCount={form.textUsage === 'notes' ? form.courseImport.source.text.length : null}
          language={form.detectedLanguage}
          errorMessage={errorMessage}
          onChange={form.setTypedText}
        />
      );
  }
}
