import { useEffect, useState } from 'react';

import { SOURCE_LIMITS } from '../../../shared/domain/sourceLimits';
import { detectLanguage } from '../../../shared/language/detectLanguage';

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
