const COMMENT_PATTERN = /\/\*.*?(?:\*\/|$)/gs;
const STYLE_ELEMENT_PATTERN = /<style\b[^<>]*>([^<]*)/gi;
/** Only tag names, classes and IDs, joined by descendant or child combinators. */
const SUPPORTED_SELECTOR_PATTERN = /^[\w\s.#>\P{ASCII}-]+$/u;
const DECLARATION_PATTERN = /(?:^|[\s;])(display|visibility)\s*:\s*([\w-]+)/gi;
const HIDING_VALUES = ['none', 'hidden'];

/** Rules inside `@media` and other blocks are conditional, so only the top level is read. */
function listTopLevelRules(css) {
  const rules = [];
  let depth = 0;
  let selectorList = '';
  for (const token of css.replace(COMMENT_PATTERN, '').split(/([{}])/)) {
    if (token === '{' || token === '}') {
      depth = Math.max(0, depth + (token === '{' ? 1 : -1));
    } else if (depth === 0) {
      selectorList = token.split(';').at(-1);
    } else if (depth === 1) {
      rules.push({ selectorList, declarations: token });
    }
  }
  return rules;
}

function listVisibilityRules(css, isAncestorPresent) {
  return listTopLevelRules(css).flatMap(({ selectorList, declarations }) =>
    [...declarations.toLowerCase().matchAll(DECLARATION_PATTERN)].flatMap(([, property, value]) =>
      selectorList
        .split(',')
        .filter((selector) => SUPPORTED_SELECTOR_PATTERN.test(selector))
        .map((selector) => selector.match(/[^\s>]+/g) ?? [''])
        .map((compounds) => compounds.map((compound) => compound.split(/(?=[.#])/)))
        .filter((compounds) => compounds.slice(0, -1).flat().every(isAncestorPresent))
        .map((compounds) => ({
          property,
          isHiding: HIDING_VALUES.includes(value),
          simpleSelectors: compounds.at(-1),
          specificity: compounds.flat().length,
        })),
    ),
  );
}

function listTemplateSelectors(template) {
  const attributes = template.matchAll(/\b(class|id)=(?:"([^"]*)"|'([^']*)'|([^\s>]+))/gi);
  return [...attributes].flatMap(([, name, ...values]) =>
    values
      .join('')
      .split(/\s+/)
      .map((value) => (name.toLowerCase() === 'id' ? '#' : '.') + value),
  );
}

/**
 * Finds the elements that a note type's CSS hides on one side. A selector's ancestors count as
 * matched if the side's template has them anywhere.
 *
 * @param {string} css
 * @param {string} template Its `style` elements apply too.
 * @param {number} templateNumber From 1. Anki gives the body the classes `card` and `card1`.
 * @returns {((tagName: string, attributes: Record<string, string>) => boolean) | undefined} Undefined
 *   if nothing is hidden.
 */
export function createHiddenElementTest(css, template, templateNumber) {
  const ancestors = new Set([
    '.card',
    `.card${templateNumber}`,
    ...listTemplateSelectors(template),
  ]);
  const templateCss = [...template.matchAll(STYLE_ELEMENT_PATTERN)].map((match) => match[1]);
  const rules = listVisibilityRules(
    [css, ...templateCss].join('\n'),
    (selector) => ancestors.has(selector) || /^\w/.test(selector),
  ).sort((first, second) => first.specificity - second.specificity);
  if (!rules.some((rule) => rule.isHiding)) {
    return undefined;
  }

  return function isHidden(tagName, { id, class: classNames = '' }) {
    const selectors = [tagName, `#${id}`, ...classNames.split(/\s+/).map((name) => `.${name}`)];
    const isHiddenByProperty = { display: false, visibility: false };
    for (const { property, isHiding, simpleSelectors } of rules) {
      if (simpleSelectors.every((selector) => selectors.includes(selector))) {
        isHiddenByProperty[property] = isHiding;
      }
    }
    return isHiddenByProperty.display || isHiddenByProperty.visibility;
  };
}
