import { readText } from './readText.js';
import { findDescendants } from './xml.js';

/**
 * Reads the SmartArt and the chart titles under `element`, which are stored in parts of their own.
 *
 * @param {import('./openPackage.js').OfficePackage} officePackage
 * @param {import('./openPackage.js').Part} part The part that contains `element`.
 * @param {import('./xml.js').XmlElement} element
 * @returns {Promise<string>}
 */
export async function readDiagrams(officePackage, part, element) {
  let text = '';
  for (const { attributes } of findDescendants(element, 'relIds', 'chart')) {
    const partName = part.findTargetById(attributes['r:dm'] ?? attributes['r:id']);
    if (officePackage.hasPart(partName)) {
      text += readText((await officePackage.readPart(partName)).root);
    }
  }
  return text;
}
