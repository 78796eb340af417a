import sax from 'sax';
import { ApiError } from '../../errors.js';

/** Bounds the recursion of every reader. */
const MAX_DEPTH = 200;
/** About twice that of a heavily formatted document of 1,000 pages. */
const MAX_ELEMENT_COUNT = 2_000_000;

/** A file chooses its own prefixes. Each pattern matches the transitional and the strict URI. */
const NAMESPACE_PATTERNS = Object.entries({
  w: /wordprocessingml\/(2006\/)?main$/,
  p: /presentationml\/(2006\/)?main$/,
  a: /drawingml\/(2006\/)?main$/,
  m: /officeDocument\/(2006\/)?math$/,
  r: /officeDocument\/(2006\/)?relationships$/,
  mc: /markup-compatibility\/2006$/,
});

/**
 * A name has its conventional prefix if `NAMESPACE_PATTERNS` lists it, and otherwise none.
 *
 * @typedef {object} XmlElement
 * @property {string} name
 * @property {Record<string, string>} attributes
 * @property {XmlElement[]} children
 * @property {string} text
 */

/**
 * Parses a part, and keeps one branch of each `mc:AlternateContent`.
 *
 * @param {string} xml
 * @returns {XmlElement} The parent of the root element.
 */
export function parseXml(xml) {
  const prefixesByUri = new Map();
  const openElements = [{ name: '', attributes: {}, children: [], text: '' }];
  const parser = sax.parser(true, { xmlns: true, position: false });
  let elementCount = 0;

  function getName({ uri, local }) {
    if (!prefixesByUri.has(uri)) {
      const [prefix] = NAMESPACE_PATTERNS.find(([, pattern]) => pattern.test(uri)) ?? [];
      prefixesByUri.set(uri, prefix ? `${prefix}:` : '');
    }
    return prefixesByUri.get(uri) + local;
  }

  parser.onopentag = (tag) => {
    elementCount += 1;
    if (openElements.length > MAX_DEPTH || elementCount > MAX_ELEMENT_COUNT) {
      const limits = `${MAX_ELEMENT_COUNT} elements or a depth of ${MAX_DEPTH}`;
      throw new ApiError('payload_too_large', `An XML part exceeds ${limits}.`);
    }
    const attributes = Object.fromEntries(
      Object.values(tag.attributes).map((attribute) => [getName(attribute), attribute.value]),
    );
    openElements.push({ name: getName(tag), attributes, children: [], text: '' });
  };
  parser.onclosetag = () => {
    const element = openElements.pop();
    const isAlternateContent = element.name === 'mc:AlternateContent';
    openElements.at(-1).children.push(isAlternateContent ? selectBranch(element) : element);
  };
  parser.ontext = (text) => {
    openElements.at(-1).text += text;
  };
  parser.oncdata = parser.ontext;
  parser.onerror = () => {
    throw new ApiError('document_unreadable', 'A part of the file is not well-formed XML.');
  };
  parser.write(xml).close();
  return openElements[0];
}

/** Word writes an emoji as an extension element, and its text only in the fallback. */
function selectBranch(alternateContent) {
  const branches = alternateContent.children;
  return branches.find((branch) => !findChild(branch, 'symEx')) ?? alternateContent;
}

/**
 * @param {XmlElement | undefined} element
 * @param {...string} path The name of a child, then of its child, and so on.
 * @returns {XmlElement | undefined}
 */
export function findChild(element, ...path) {
  return path.reduce(
    (parent, name) => parent?.children.find((child) => child.name === name),
    element,
  );
}

/**
 * @param {XmlElement | undefined} element
 * @param {...string} names
 * @returns {XmlElement[]} The outermost descendants with one of `names`, in document order.
 */
export function findDescendants(element, ...names) {
  return (element?.children ?? []).flatMap((child) =>
    names.includes(child.name) ? [child] : findDescendants(child, ...names),
  );
}

/**
 * @param {XmlElement | undefined} property An on/off property, such as `w:vanish`.
 * @returns {boolean}
 */
export function isPropertyOn(property) {
  const value = property?.attributes['w:val'] ?? property?.attributes['m:val'];
  return property !== undefined && !['0', 'false', 'off'].includes(value);
}
