import { useEffect, useState } from 'react';

import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useMicrophonePermission } from '../../../shared/hooks/useMicrophonePermission';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** @typedef {'offline' | 'denied' | 'declined' | 'serverFailed' | 'budgetExhausted'} OralSkipReason */

/**
 * @typedef {object} OralMode
 * @property {OralSkipReason | null} skipReason
 * @property {boolean} isTyping Answers are typed, which needs no microphone.
 * @property {(reason: OralSkipReason | null) => void} setSkipReason `serverFailed` lasts until the
 *   phone reconnects.
 * @property {(isTyping: boolean) => void} setIsTyping
 */

/** @returns {OralMode} Whether oral items are spoken, typed or skipped until the screen closes. */
export function useOralMode() {
  const { connectivityStore } = useRuntime();
  const isOnline = useIsOnline();
  const isDenied = useMicrophonePermission() === 'denied';
  const [isTyping, setIsTyping] = useState(false);
  const [requestedReason, setSkipReason] = useState(null);

  useEffect(
    () =>
      connectivityStore.subscribe((state) => {
        if (state.isOnline) {
          setSkipReason((reason) => (reason === 'serverFailed' ? null : reason));
        }
      }),
    [connectivityStore],
  );

  const onlineReason = isDenied && !isTyping ? 'denied' : requestedReason;
  return { skipReason: isOnline ? onlineReason : 'offline', isTyping, setSkipReason, setIsTyping };
}
