import { createAudioPlayer } from 'expo-audio';

import { createSoundPlayerService } from './soundPlayerService';

// expo-audio throws on import without its native module.
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

async function startSound(service = createSoundPlayerService()) {
  const controller = new AbortController();
  const player = {
    addListener: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValueOnce(player);
  const playback = service.playSound('file:///word.mp3', controller.signal);
  await new Promise((resolve) => {
    player.play = resolve;
  });
  return { controller, player, playback, emitStatus: player.addListener.mock.calls[0][1] };
}

test('releases the native player when the sound ends', async () => {
  const { emitStatus, playback, player } = await startSound();

  emitStatus({ didJustFinish: true, error: null });
  await playback;

  expect(player.release).toHaveBeenCalledTimes(1);
});

test('rejects if the file cannot be decoded', async () => {
  const { emitStatus, playback } = await startSound();

  emitStatus({ error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
});

test('pauses when the signal aborts', async () => {
  const { controller, playback, player } = await startSound();

  controller.abort();
  await playback;

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test('pauses a sound when another starts', async () => {
  const service = createSoundPlayerService();
  const { playback, player } = await startSound(service);

  await startSound(service);
  await playback;

  expect(player.pause).toHaveBeenCalledTimes(1);
});
