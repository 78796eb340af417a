import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyText } from '../../../core/decks/classifyText';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** A narrower list would disable Anki packages, which have no registered type, and legacy files. */
const PICKER_MIME_TYPES = ['*/*'];

/**
 * Takes a picked file, or one that another app handed in, to the step that its type calls for.
 *
 * @param {import('./useImportForm').ImportForm} form
 * @param {{ courseId?: string, incomingUrl?: string }} routeParams
 * @returns {{ pickFile: () => Promise<void>, isOpeningFile: boolean, openTextAsDeck: () => void }}
 */
export function useFileRouting(form, { courseId, incomingUrl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, haptics, incomingShares } = useRuntime();
  const { showSnackbar } = useOverlays();

  function openDeck(deckInput) {
    navigation.navigate('DeckImport', {
      ...deckInput,
      courseId,
      title: form.typedTitle || undefined,
    });
  }

  async function routeDocument(document) {
    // The form of the previous file must not render with the new one.
    form.setInputKind(null);
    const { type, text, errorCode } = await form.fileSelection.selectDocument(document);
    if (errorCode) {
      haptics.playWarning();
    } else if (type === 'deck') {
      openDeck({ document });
    } else if (type === 'image') {
      form.setInputKind('photo');
      await form.photoSelection.addImageDocument(document);
    } else {
      form.setInputKind('file');
      form.setTextUsage(null);
      form.setTypedTitle(form.typedTitle || null);
      if (type === 'text' && classifyText(text) === 'deck') {
        openDeck({ document });
      }
    }
  }

  const [pickFile, isPicking] = useAsyncAction(async () => {
    const document = await documents.pickDocument(PICKER_MIME_TYPES);
    if (document) {
      await routeDocument(document);
    }
  });

  const [receiveShare, isReceiving] = useAsyncAction(async (url) => {
    const share = await incomingShares.receiveShare(url);
    if (!share) {
      showSnackbar({ tone: 'error', message: t('import.shareUnreadable') });
    } else if (share.document) {
      await routeDocument(share.document);
    } else {
      form.setTypedText(share.text);
      form.setInputKind('text');
    }
  });
  const handleIncomingUrl = useEffectEvent(receiveShare);
  useEffect(() => {
    if (incomingUrl) {
      handleIncomingUrl(incomingUrl);
    }
  }, [incomingUrl]);

  function openTextAsDeck() {
    const isFile = form.inputKind === 'file';
    openDeck(isFile ? { document: form.fileSelection.file.document } : { text: form.typedText });
  }

  return { pickFile, isOpeningFile: isPicking || isReceiving, openTextAsDeck };
}
