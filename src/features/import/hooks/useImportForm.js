import { useMemo, useState } from 'react';

import { useDetectedLanguage } from './useDetectedLanguage';
import { usePdfSelection } from './usePdfSelection';
import { usePhotoSelection } from './usePhotoSelection';
import { suggestCourseTitle } from '../../../core/courses/courseTitle';
import { normalizeSourceText } from '../../../core/generation/text/normalizeSourceText';

/**
 * Holds the input of all three sources, so that switching between them loses nothing.
 *
 * @returns {{
 *   courseImport: import('../../../core/generation/saveImport').CourseImport,
 *   hasInput: boolean,
 *   detectedLanguage: string | null,
 *   typedText: string,
 *   pdfSelection: import('./usePdfSelection').PdfSelection,
 *   photoSelection: import('./usePhotoSelection').PhotoSelection,
 *   setSourceType: (sourceType: 'pdf' | 'photo' | 'text') => void,
 *   setTypedText: (text: string) => void,
 *   setTypedTitle: (title: string) => void,
 *   setLanguageOverride: (languageTag: string | null) => void,
 * }}
 */
export function useImportForm() {
  const [sourceType, setSourceType] = useState('pdf');
  const [typedText, setTypedText] = useState('');
  // Null shows the title suggested by the file name.
  const [typedTitle, setTypedTitle] = useState(null);
  const [languageOverride, setLanguageOverride] = useState(null);
  const photoSelection = usePhotoSelection();
  const pdfSelection = usePdfSelection(() => setTypedTitle((title) => title || null));
  const { pdf, password } = pdfSelection;

  const text = useMemo(() => normalizeSourceText(typedText), [typedText]);
  const textLanguage = useDetectedLanguage(text);

  const sources = {
    pdf: { uris: pdf ? [pdf.uri] : [], password },
    photo: { uris: photoSelection.uris },
    text: { text },
  };
  const suggestedTitle = sourceType === 'pdf' && pdf ? suggestCourseTitle(pdf.name) : '';

  return {
    courseImport: {
      title: typedTitle ?? suggestedTitle,
      languageOverride,
      source: { type: sourceType, ...sources[sourceType] },
    },
    hasInput: Boolean(typedTitle || text || pdf || photoSelection.uris.length > 0),
    detectedLanguage: sourceType === 'text' ? textLanguage : null,
    typedText,
    pdfSelection,
    photoSelection,
    setSourceType,
    setTypedText,
    setTypedTitle,
    setLanguageOverride,
  };
}
