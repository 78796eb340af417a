import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentStyleContext } from './useContentStyle';
import { useMediaUri } from './useMediaUri';
import { useOverlays } from '../../hooks/useOverlays';
import { useRuntime } from '../../hooks/useRuntime';
import { AppButton } from '../buttons/AppButton';

/**
 * Plays and stops a sound. The sound also stops when the button is removed.
 *
 * @param {{ mediaName: string }} props
 */
export function SoundButton({ mediaName }) {
  const { t } = useTranslation();
  const { soundPlayer } = useRuntime();
  const { showSnackbar } = useOverlays();
  const { isCentered } = useContext(ContentStyleContext);
  const uri = useMediaUri(mediaName);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    if (isPlaying && uri) {
      soundPlayer
        .playSound(uri, controller.signal)
        .catch(() => showSnackbar({ tone: 'error', message: t('content.sound.failed') }))
        .then(() => controller.signal.aborted || setIsPlaying(false));
    }
    return () => controller.abort();
  }, [isPlaying, showSnackbar, soundPlayer, t, uri]);

  const actionName = isPlaying ? 'stop' : 'play';
  return (
    <AppButton
      variant="tonal"
      icon={isPlaying ? 'stop' : 'play'}
      label={t(`content.sound.${uri === null ? 'missing' : actionName}`)}
      isCompact
      disabled={uri === null}
      onPress={() => setIsPlaying(!isPlaying)}
      style={{ alignSelf: isCentered ? 'center' : 'flex-start' }}
    />
  );
}
