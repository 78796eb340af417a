import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findSpeechLanguage } from '../../../core/study/options/findSpeechLanguage';
import { getSpeechText } from '../../../core/study/options/getSpeechText';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Reads one side of a flashcard aloud, until it is unmounted. It renders nothing for a side that
 * cannot be read.
 *
 * @param {{
 *   item: import('../../../core/study/questions/studyItemRepository').StudyItem,
 *   side: 'prompt' | 'answer',
 * }} props
 */
export function SpeakButton({ item, side }) {
  const { t } = useTranslation();
  const { database, speech, logError } = useRuntime();
  const { showSnackbar } = useOverlays();
  const [hasSpoken, setHasSpoken] = useState(false);
  const text = useMemo(() => getSpeechText(item, side), [item, side]);

  const [speakSide] = useAsyncAction(async () => {
    setHasSpoken(true);
    const language = await database.runRead((connection) =>
      findSpeechLanguage(connection, item, { side, text }),
    );
    if (!language || !(await speech.speakText(text, language))) {
      showSnackbar({ tone: 'error', message: t('study.speech.noVoice') });
    }
  });
  useEffect(
    () => (hasSpoken ? () => speech.stopSpeaking().catch(logError) : undefined),
    [hasSpoken, speech, logError],
  );

  return (
    text && (
      <PressableScale
        aria-label={t(`study.speech.${side}`)}
        onPress={speakSide}
        style={styles.button}
      >
        <IconSquare icon="volume-high" />
      </PressableScale>
    )
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
