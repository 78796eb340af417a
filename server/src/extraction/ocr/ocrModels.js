import { readdirSync } from 'node:fs';
import path from 'node:path';
import englishData from '@tesseract.js-data/eng';
import frenchData from '@tesseract.js-data/fra';

// Excludes the files that are no language (osd, equ) and variants such as jpn_vert and spa_old.
const MODEL_FILE_NAME = /^(?!osd|equ)([a-z]{3}(?:_(?:sim|tra|cyrl|latn))?)\.traineddata$/;
const SCRIPT_BY_CODE_SUFFIX = { sim: 'Hans', tra: 'Hant', cyrl: 'Cyrl', latn: 'Latn' };
// Tesseract has one model for both written standards of Norwegian.
const MODEL_LANGUAGE_BY_LANGUAGE = { nb: 'no', nn: 'no' };

// A script's first pass uses its most common language. Orientation detection confuses the scripts
// that share Han characters, so those have several candidates.
const FIRST_PASS_LANGUAGES_BY_SCRIPT_NAME = {
  Arabic: ['ar'],
  Bengali: ['bn'],
  Cyrillic: ['ru'],
  Devanagari: ['hi'],
  Fraktur: ['en'],
  Greek: ['el'],
  Han: ['zh-Hans', 'zh-Hant', 'ja'],
  Hangul: ['ko'],
  Hebrew: ['he'],
  Hiragana: ['ja'],
  Japanese: ['ja', 'zh-Hans', 'zh-Hant'],
  Kannada: ['kn'],
  Katakana: ['ja'],
  Korean: ['ko'],
  Latin: ['en'],
  Malayalam: ['ml'],
  Tamil: ['ta'],
  Telugu: ['te'],
  Thai: ['th'],
};

/**
 * @typedef {object} OcrModel
 * @property {string} code Tesseract's language argument, such as `deu` or `chi_sim+eng`.
 * @property {string} langPath Directory of the data files.
 * @property {boolean} gzip
 * @property {string} language BCP 47 language subtag, such as `zh`.
 * @property {string} script ISO 15924 code, such as `Hans`.
 * @property {OcrModel} [verticalModel] The language's model for vertical lines, if it is installed.
 */

/**
 * Lists the Tesseract models in `dataDirectory`, followed by the bundled English and French.
 *
 * @param {string} [dataDirectory]
 * @returns {OcrModel[]}
 */
export function listOcrModels(dataDirectory) {
  const fileNames = dataDirectory ? readdirSync(dataDirectory) : [];
  const installedCodes = fileNames
    .map((fileName) => MODEL_FILE_NAME.exec(fileName)?.[1])
    .filter(Boolean);

  const installedModels = installedCodes.map((code) => {
    const locale = parseModelCode(code);
    // Notes in other scripts contain Latin terms. Models combine only within one directory.
    const addsEnglish = locale.script !== 'Latn' && installedCodes.includes('eng');
    const model = { langPath: path.resolve(dataDirectory), gzip: false, ...locale };
    const verticalModel = fileNames.includes(`${code}_vert.traineddata`)
      ? { ...model, code: `${code}_vert` }
      : undefined;
    return { ...model, code: addsEnglish ? `${code}+eng` : code, verticalModel };
  });
  const bundledModels = [englishData, frenchData].map((data) => ({
    ...data,
    ...parseModelCode(data.code),
  }));
  return [...installedModels, ...bundledModels];
}

/**
 * @param {OcrModel[]} models
 * @param {string} languageTag BCP 47.
 * @returns {OcrModel | undefined}
 */
export function findModelByLanguage(models, languageTag) {
  const { language, script } = new Intl.Locale(languageTag).maximize();
  const modelLanguage = MODEL_LANGUAGE_BY_LANGUAGE[language] ?? language;
  return models.find((model) => model.language === modelLanguage && model.script === script);
}

/**
 * @param {OcrModel[]} models
 * @param {string | null} scriptName From orientation detection.
 * @returns {OcrModel[]} The candidates for a first pass, most likely first.
 */
export function findModelsByScript(models, scriptName) {
  return (FIRST_PASS_LANGUAGES_BY_SCRIPT_NAME[scriptName] ?? [])
    .map((languageTag) => {
      const { script } = new Intl.Locale(languageTag).maximize();
      return (
        findModelByLanguage(models, languageTag) ?? models.find((model) => model.script === script)
      );
    })
    .filter(Boolean);
}

// Tesseract's codes start with an ISO 639-2 code, which Intl.Locale maps to its BCP 47 subtag.
function parseModelCode(code) {
  const [isoCode, suffix] = code.split('_');
  const locale = new Intl.Locale(isoCode, { script: SCRIPT_BY_CODE_SUFFIX[suffix] }).maximize();
  return { language: locale.language, script: locale.script };
}
