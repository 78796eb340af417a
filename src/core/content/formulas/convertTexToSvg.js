// Importing this module loads MathJax, so only `typesetFormula` does, on first use.
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import { MmlFactory } from 'mathjax-full/js/core/MmlTree/MmlFactory';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'mathjax-full/js/input/tex/braket/BraketConfiguration';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration';
import 'mathjax-full/js/input/tex/color/ColorConfiguration';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration';
import 'mathjax-full/js/input/tex/mathtools/MathtoolsConfiguration';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration';
import 'mathjax-full/js/input/tex/newcommand/NewcommandConfiguration';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

const PACKAGE_NAMES =
  'base ams boldsymbol braket cancel color configmacros gensymb mathtools mhchem newcommand textmacros';

/** Commands of KaTeX, Wikipedia and common LaTeX packages that MathJax lacks. */
const MACROS = {
  AA: '\\mathring{\\mathrm{A}}',
  C: '\\mathbb{C}',
  N: '\\mathbb{N}',
  Q: '\\mathbb{Q}',
  R: '\\mathbb{R}',
  Z: '\\mathbb{Z}',
  abs: ['\\left\\lvert#1\\right\\rvert', 1],
  argmax: '\\operatorname*{arg\\,max}',
  argmin: '\\operatorname*{arg\\,min}',
  bbox: ['{#2}', 2, ''],
  bm: '\\boldsymbol',
  infin: '\\infty',
  mathbbm: '\\mathbb',
  mathds: '\\mathbb',
  norm: ['\\left\\lVert#1\\right\\rVert', 1],
  // Every supported package is already loaded.
  require: ['', 1],
  sube: '\\subseteq',
  supe: '\\supseteq',
  // MathJax positions a real tag relative to the page width, which only a browser knows.
  tag: ['\\qquad\\text{(#1)}', 1],
};

const LITERAL_TEXT_PATTERN = /\\text\{[^{}$\\]*\}/g;
/** `alignat` allocates as many columns as its argument says. */
const EXCESSIVE_COLUMNS_PATTERN = /at\*?\}[^{]*\{\s*\d{3}/;
const DEFINITION_PATTERN = /\\(?:(?:re)?new(?:command|environment)|def|let|Declare\w+)\b/;
const MAX_NODE_COUNT = 3000;

/** Bounds the work for one formula: macros can expand a short one into millions of nodes. */
class BoundedMmlFactory extends MmlFactory {
  nodeCount = 0;

  create(...nodeArguments) {
    this.nodeCount += 1;
    if (this.nodeCount > MAX_NODE_COUNT) {
      throw new RangeError(`A formula must have at most ${MAX_NODE_COUNT} nodes`);
    }
    return super.create(...nodeArguments);
  }
}

RegisterHTMLHandler(liteAdaptor());

const mmlFactory = new BoundedMmlFactory();

function createConverter() {
  const texInput = new TeX({
    packages: PACKAGE_NAMES.split(' '),
    macros: MACROS,
    formatError(_, error) {
      throw new SyntaxError(error.message);
    },
  });
  const mathDocument = mathjax.document('', {
    MmlFactory: mmlFactory,
    InputJax: texInput,
    OutputJax: new SVG({ fontCache: 'none' }),
  });
  return function convertSource(source, isDisplay) {
    mmlFactory.nodeCount = 0;
    // Forgets the labels of earlier formulas, which would otherwise count as duplicates.
    texInput.reset();
    return mathDocument.convert(source, { display: isDisplay }).children[0];
  };
}

// A converter keeps every definition. One of these never sees any, so that a deck that redefines
// `\div` does not change the formulas of another course.
const convertStandardTex = createConverter();
let customConverter;

function convertCustomTex(source, isDisplay) {
  customConverter ??= createConverter();
  return customConverter(source, isDisplay);
}

/** Anki accepts these characters unescaped in `\text`, because it does not expand macros there. */
function escapeLiteralText(tex) {
  return tex.replace(LITERAL_TEXT_PATTERN, (text) => text.replace(/[&#_%]/g, '\\$&'));
}

/** TeX reads the `%` of `5% of x` as a comment, and would show only `5`. */
function escapePercentages(tex) {
  return tex.replace(/(\d ?)%/g, '$1\\%');
}

/** MathJax 3 ignores `\\` outside an environment, and would show `x = 1 \\ 2y` as `x = 12y`. */
function wrapLines(tex) {
  return tex.includes('\\\\') && !tex.includes('\\begin') ? `\\displaylines{${tex}}` : tex;
}

/** @typedef {import('mathjax-full/js/adaptors/lite/Element').LiteElement} SvgElement */

/**
 * @param {{ tex: string, isDisplay: boolean }} formula
 * @returns {SvgElement} The `svg` element, in thousandths of an em.
 * @throws {SyntaxError | RangeError} If `tex` is invalid or too complex.
 */
export function convertTexToSvg({ tex, isDisplay }) {
  if (EXCESSIVE_COLUMNS_PATTERN.test(tex)) {
    throw new RangeError('An alignment must have fewer than 100 column pairs');
  }
  const source = wrapLines(escapePercentages(escapeLiteralText(tex.replaceAll('\u00A0', ' '))));
  if (DEFINITION_PATTERN.test(source)) {
    return convertCustomTex(source, isDisplay);
  }
  try {
    return convertStandardTex(source, isDisplay);
  } catch (error) {
    if (customConverter && error instanceof SyntaxError) {
      return convertCustomTex(source, isDisplay);
    }
    throw error;
  }
}
