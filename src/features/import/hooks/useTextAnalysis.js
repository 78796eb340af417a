import { useEffect, useMemo, useState } from 'react';

import { detectLanguage } from '../../../core/content/language/detectLanguage';
import { classifyText } from '../../../core/decks/classifyText';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { normalizeSourceText } from '../../../core/generation/text/normalizeSourceText';
import { useRuntime } from '../../../shared/hooks/useRuntime';

const DEBOUNCE_MS = 400;
const SHORT_TEXT_RESULTS = { detectedLanguage: null, fingerprint: null };

function classifyInput(inputText) {
  const textKind = inputText.trim() === '' ? 'notes' : classifyText(inputText);
  const canBeCards = textKind !== 'notes';
  return {
    text: normalizeSourceText(inputText),
    canBeCards,
    defaultUsage: textKind === 'deck' ? 'cards' : 'notes',
  };
}

/**
 * @param {string} inputText As pasted, or as read from a file.
 * @returns {{
 *   text: string,
 *   canBeCards: boolean,
 *   defaultUsage: 'notes' | 'cards',
 *   detectedLanguage: string | null,
 *   fingerprint: string | null,
 * }} `text` is normalized. The last two are updated once typing pauses.
 */
export function useTextAnalysis(inputText) {
  const { computeSha256, logError } = useRuntime();
  const classification = useMemo(() => classifyInput(inputText), [inputText]);
  const [debouncedResults, setDebouncedResults] = useState(SHORT_TEXT_RESULTS);
  const { text } = classification;
  const isShort = text.length < SOURCE_LIMITS.minTextLength;

  useEffect(() => {
    if (isShort) {
      return undefined;
    }
    async function analyzeText() {
      const fingerprint = await computeSha256(text);
      setDebouncedResults({ detectedLanguage: detectLanguage(text), fingerprint });
    }
    const timeoutId = setTimeout(() => analyzeText().catch(logError), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [computeSha256, isShort, logError, text]);

  return { ...classification, ...(isShort ? SHORT_TEXT_RESULTS : debouncedResults) };
}
