import { DocumentPickerCard } from './DocumentPickerCard';
import { PickedDocumentCard } from './PickedDocumentCard';
import { AppButton } from '../buttons/AppButton';

/**
 * The button that opens the document picker, with the document that was picked.
 *
 * @param {{
 *   document?: import('../../../platform/services/documentService').PickedDocument | null,
 *   tone?: import('../../theme/colorPalettes').Tone,
 *   title: string,
 *   subtitle: string,
 *   isCompact: boolean,
 *   isLoading: boolean,
 *   onPress: () => void,
 * }} props With `isCompact` the button shrinks once there is a document.
 */
export function DocumentField({ document, tone, title, subtitle, isCompact, ...buttonProps }) {
  const documentCard = document && <PickedDocumentCard document={document} tone={tone} />;
  if (document && isCompact) {
    return (
      <>
        {documentCard}
        <AppButton icon="folder-open" label={title} variant="tonal" isCompact {...buttonProps} />
      </>
    );
  }
  return (
    <>
      <DocumentPickerCard icon="folder-open" title={title} subtitle={subtitle} {...buttonProps} />
      {documentCard}
    </>
  );
}
