import { readdirSync } from 'node:fs';
import path from 'node:path';
import englishData from '@tesseract.js-data/eng';
import frenchData from '@tesseract.js-data/fra';

// Excludes the files that are no language (osd, equ) and variants such as jpn_vert and spa_old.
const MODEL_FILE_NAME = /^(?!osd|equ)([a-z]{3}(?:_(?:sim|tra|cyrl|latn))?)\.traineddata$/;
const SCRIPT_BY_CODE_SUFFIX = { sim: 'Hans', tra: 'Hant', cyrl: 'Cyrl', latn: 'Latn' };

/**
 * @typedef {object} LanguageModel
 * @property {string} code Tesseract's name, such as `chi_sim`.
 * @property {string} langPath Directory of the data file.
 * @property {boolean} gzip
 * @property {string} language BCP 47 language subtag, such as `zh`.
 * @property {string} script ISO 15924 code, such as `Hans`.
 */

/**
 * Lists the Tesseract models in `dataDirectory`, followed by the bundled English and French.
 *
 * @param {string} [dataDirectory]
 * @returns {LanguageModel[]}
 */
export function listLanguageModels(dataDirectory) {
  const installedData = (dataDirectory ? readdirSync(dataDirectory) : [])
    .map((fileName) => MODEL_FILE_NAME.exec(fileName)?.[1])
    .filter(Boolean)
    .map((code) => ({ code, langPath: path.resolve(dataDirectory), gzip: false }));

  return [...installedData, englishData, frenchData].map((data) => {
    const [isoCode, suffix] = data.code.split('_');
    const locale = new Intl.Locale(isoCode, { script: SCRIPT_BY_CODE_SUFFIX[suffix] }).maximize();
    return { ...data, language: locale.language, script: locale.script };
  });
}

/**
 * @param {LanguageModel[]} models
 * @param {string} languageTag BCP 47.
 * @returns {LanguageModel | undefined}
 */
export function findModelByLanguage(models, languageTag) {
  const { language, script } = new Intl.Locale(languageTag).maximize();
  return models.find((model) => model.language === language && model.script === script);
}
