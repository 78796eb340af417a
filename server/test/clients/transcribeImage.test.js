import { expect, onTestFinished, test } from 'vitest';
import { createModelClients } from '../../src/clients/createModelClients.js';
import { transcribeImage } from '../../src/clients/transcribeImage.js';
import { replyWithOutput, startModelServer } from '../support/startModelServer.js';

const JPEG_BUFFER = Buffer.from([0xff, 0xd8, 0xff]);

async function transcribeWithOutput(output) {
  const { chat, settings, close } = await startModelServer(() => replyWithOutput(output));
  onTestFinished(close);
  const { visionModel } = createModelClients({ ...settings, VISION_MODEL: 'vision-model' });
  const transcription = await transcribeImage({
    visionModel,
    jpegBuffer: JPEG_BUFFER,
    language: 'fr',
  });
  return { ...transcription, requestBody: chat.requests[0].body };
}

test('sends the image and its language to VISION_MODEL', async () => {
  const { requestBody } = await transcribeWithOutput({ hasLegibleText: true, text: 'La cellule' });

  expect(requestBody.model).toBe('vision-model');
  expect(requestBody.messages[1].content).toEqual([
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } },
    { type: 'text', text: 'Transcribe this page. It is probably in French.' },
  ]);
});

test('returns the trimmed transcription', async () => {
  const { text } = await transcribeWithOutput({ hasLegibleText: true, text: ' La cellule\n' });

  expect(text).toBe('La cellule');
});

test('discards text that the model wrote for an illegible page', async () => {
  const { text } = await transcribeWithOutput({ hasLegibleText: false, text: 'A blurred photo.' });

  expect(text).toBe('');
});

test('is model_output_invalid for a truncated transcription', async () => {
  await expect(transcribeWithOutput('{"hasLegibleText": true, "text": "La')).rejects.toMatchObject({
    code: 'model_output_invalid',
  });
});
