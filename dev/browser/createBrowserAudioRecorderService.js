const PERMISSION_STATUSES = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

/** About 170 ms at 48 kHz, so that consecutive level readings leave no gap. */
const ANALYSER_SAMPLE_COUNT = 8192;

function closeStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

function measurePeakDecibels(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

async function requestPermission() {
  try {
    closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return 'granted';
  } catch {
    // A computer without a microphone is treated like a refusal.
    return 'denied';
  }
}

async function startRecording() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: ANALYSER_SAMPLE_COUNT });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm', audioBitsPerSecond: 32000 });
  const blobPromise = new Promise((resolve) => {
    recorder.addEventListener('dataavailable', (event) => resolve(event.data));
  });
  recorder.start();

  return {
    getStatus: () => ({
      isRecording: recorder.state === 'recording',
      levelDecibels: measurePeakDecibels(analyser),
    }),
    async stop() {
      recorder.stop();
      const blob = await blobPromise;
      closeStream(stream);
      await audioContext.close();
      return { uri: URL.createObjectURL(blob), name: 'answer.webm', type: 'audio/webm' };
    },
  };
}

/**
 * Records with MediaRecorder. A recording is a blob URL, so none outlives the page.
 *
 * @returns {import('../../src/platform/services/audioRecorderService').AudioRecorderService}
 */
export function createBrowserAudioRecorderService() {
  return {
    async getPermissionStatus() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return PERMISSION_STATUSES[state];
    },
    requestPermission,
    startRecording,
    deleteRecording: async ({ uri }) => URL.revokeObjectURL(uri),
    deleteAllRecordings: async () => {},
  };
}
