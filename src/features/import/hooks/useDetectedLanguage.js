import { useEffect, useState } from 'react';

import { detectLanguage } from '../../../core/content/language/detectLanguage';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';

const DEBOUNCE_MS = 400;

/**
 * @param {string} text
 * @returns {string | null} Its language, updated once typing pauses; null for a short text.
 */
export function useDetectedLanguage(text) {
  const [language, setLanguage] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setLanguage(text.length < SOURCE_LIMITS.minTextLength ? null : detectLanguage(text)),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
  return language;
}
