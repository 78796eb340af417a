import { useState } from 'react';

import { useDuplicateCourse } from './useDuplicateCourse';
import { useFileSelection } from './useFileSelection';
import { usePhotoSelection } from './usePhotoSelection';
import { useTextAnalysis } from './useTextAnalysis';
import { findTextTitle, suggestCourseTitle } from '../../../core/courses/courseTitle';
import { getSourceTitle } from '../../../shared/components/course/getSourceTitle';

/**
 * @typedef {object} ImportForm
 * @property {'file' | 'photo' | 'text' | null} inputKind Null until one is chosen.
 * @property {(inputKind: ImportForm['inputKind']) => void} setInputKind
 * @property {import('../../../core/generation/saveImport').CourseImport} courseImport
 * @property {boolean} hasInput
 * @property {{ id: string, title: string } | null} duplicateCourse
 * @property {string | null} detectedLanguage
 * @property {ReturnType<typeof useFileSelection>} fileSelection
 * @property {import('./usePhotoSelection').PhotoSelection} photoSelection
 * @property {string} typedText
 * @property {(text: string) => void} setTypedText
 * @property {string | null} typedTitle Null shows the suggested title.
 * @property {(title: string | null) => void} setTypedTitle
 * @property {boolean} canBeCards Whether the text has the form of cards.
 * @property {'notes' | 'cards'} textUsage
 * @property {(textUsage: 'notes' | 'cards' | null) => void} setTextUsage Null follows the text.
 * @property {(languageTag: string | null) => void} setLanguageOverride
 */

function createFileSource({ file, password }, text) {
  const { type, document, fingerprint } = file;
  const title = suggestCourseTitle(document.name);
  return file.text === undefined
    ? { type, title, fingerprint, uris: [document.uri], password: password || undefined }
    : { type, title, text };
}

/**
 * Holds the input of all three kinds, so that switching between them loses nothing.
 *
 * @returns {ImportForm}
 */
export function useImportForm() {
  const [openedAt] = useState(Date.now);
  const [inputKind, setInputKind] = useState(null);
  const [typedText, setTypedText] = useState('');
  const [typedTitle, setTypedTitle] = useState(null);
  const [chosenUsage, setTextUsage] = useState(null);
  const [languageOverride, setLanguageOverride] = useState(null);
  const fileSelection = useFileSelection();
  const photoSelection = usePhotoSelection();

  const inputText = { text: typedText, file: fileSelection.file?.text }[inputKind] ?? '';
  const { text, canBeCards, defaultUsage, detectedLanguage, fingerprint } =
    useTextAnalysis(inputText);

  function createSource() {
    if (inputKind === 'file') {
      return createFileSource(fileSelection, text);
    }
    return inputKind === 'photo'
      ? { type: 'photo', title: null, uris: photoSelection.uris }
      : { type: 'text', title: null, text };
  }
  const source = createSource();
  const suggestedTitle =
    source.title ?? findTextTitle(text) ?? getSourceTitle({ ...source, createdAt: openedAt });

  return {
    inputKind,
    setInputKind,
    courseImport: { title: typedTitle ?? suggestedTitle, languageOverride, source },
    hasInput: inputKind === 'file' || typedText.trim() !== '' || photoSelection.uris.length > 0,
    duplicateCourse: useDuplicateCourse(source.fingerprint ?? fingerprint),
    detectedLanguage,
    fileSelection,
    photoSelection,
    typedText,
    setTypedText,
    typedTitle,
    setTypedTitle,
    canBeCards,
    textUsage: canBeCards ? (chosenUsage ?? defaultUsage) : 'notes',
    setTextUsage,
    setLanguageOverride,
  };
}
