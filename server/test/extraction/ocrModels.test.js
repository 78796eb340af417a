import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import frenchData from '@tesseract.js-data/fra';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createExtractionService } from '../../src/extraction/createExtractionService.js';
import {
  findModelByLanguage,
  findModelsByScript,
  listOcrModels,
} from '../../src/extraction/ocr/ocrModels.js';
import { createTextImage } from './fixtures/imageFixtures.js';

function createDataDirectory(codes, content = '') {
  const directory = mkdtempSync(path.join(tmpdir(), 'unlatch-ocr-data-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  codes.forEach((code) => writeFileSync(path.join(directory, `${code}.traineddata`), content));
  return directory;
}

function createService(ocrDataDirectory) {
  const service = createExtractionService({ ocrDataDirectory, workerCount: 1 });
  onTestFinished(() => service.close());
  return service;
}

describe('model selection', () => {
  test.each([
    ['de-AT', 'deu'],
    ['fr-CA', 'fra'],
    ['zh', 'chi_sim'],
    ['zh-TW', 'chi_tra'],
    ['sr', 'srp'],
    ['sr-Latn', 'srp_latn'],
    ['nb', 'nor'],
    ['ja', undefined],
  ])('maps %s to %s', (languageTag, expectedCode) => {
    const codes = ['deu', 'chi_sim', 'chi_tra', 'srp', 'srp_latn', 'nor', 'jpn_vert', 'osd'];
    const models = listOcrModels(createDataDirectory(codes));

    expect(findModelByLanguage(models, languageTag)?.code).toBe(expectedCode);
  });

  test.each([
    [['bul', 'rus'], ['rus']],
    [['ukr'], ['ukr']],
    [['rus', 'eng'], ['rus+eng']],
    [['deu'], []],
  ])('with %j installed, reads Cyrillic with %j', (codes, expectedCodes) => {
    const models = findModelsByScript(listOcrModels(createDataDirectory(codes)), 'Cyrillic');

    expect(models.map((model) => model.code)).toEqual(expectedCodes);
  });

  test.each([
    ['ja', 'jpn_vert'],
    ['ko', undefined],
  ])('gives %s the vertical model %s', (languageTag, expectedCode) => {
    const models = listOcrModels(createDataDirectory(['jpn', 'jpn_vert', 'kor']));

    expect(findModelByLanguage(models, languageTag).verticalModel?.code).toBe(expectedCode);
  });
});

describe('ocrDataDirectory', () => {
  test('supplies the model of a requested language', async () => {
    const content = gunzipSync(readFileSync(path.join(frenchData.langPath, 'fra.traineddata.gz')));
    const service = createService(createDataDirectory(['cat'], content));
    const imageBuffers = [await createTextImage('La força de la ciència')];

    const { text } = await service.recognizeImages({ imageBuffers, language: 'ca' });

    expect(text).toBe('La força de la ciència');
  });

  test('fails one request on a corrupt file, and serves the next', async () => {
    const service = createService(createDataDirectory(['deu'], Buffer.from([0x1f, 0x8b, 0])));
    const imageBuffers = [await createTextImage('The cell membrane')];

    await expect(service.recognizeImages({ imageBuffers, language: 'de' })).rejects.toThrow();

    expect(await service.recognizeImages({ imageBuffers })).toEqual({ text: 'The cell membrane' });
  });
});
