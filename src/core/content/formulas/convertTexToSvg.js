// Importing this module loads MathJax, so only `typesetFormula` does, on first use.
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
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
  C: '\\mathbb{C}',
  N: '\\mathbb{N}',
  Q: '\\mathbb{Q}',
  R: '\\mathbb{R}',
  Z: '\\mathbb{Z}',
  abs: ['\\left\\lvert#1\\right\\rvert', 1],
  argmax: '\\operatorname*{arg\\,max}',
  argmin: '\\operatorname*{arg\\,min}',
  bm: '\\boldsymbol',
  infin: '\\infty',
  mathbbm: '\\mathbb',
  mathds: '\\mathbb',
  norm: ['\\left\\lVert#1\\right\\rVert', 1],
  sube: '\\subseteq',
  supe: '\\supseteq',
  // MathJax positions a real tag relative to the page width, which only a browser knows.
  tag: ['\\qquad\\text{(#1)}', 1],
};

const LITERAL_TEXT_PATTERN = /\\text\{[^{}$\\]*\}/g;

RegisterHTMLHandler(liteAdaptor());

const texInput = new TeX({
  packages: PACKAGE_NAMES.split(' '),
  macros: MACROS,
  formatError(_, error) {
    throw new SyntaxError(error.message);
  },
});
const mathDocument = mathjax.document('', {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Anki accepts these characters unescaped in `\text`, because it does not expand macros there. */
function escapeLiteralText(tex) {
  return tex.replace(LITERAL_TEXT_PATTERN, (text) => text.replace(/[&#_%]/g, '\\$&'));
}

/** @typedef {import('mathjax-full/js/adaptors/lite/Element').LiteElement} SvgElement */

/**
 * @param {{ tex: string, isDisplay: boolean }} formula
 * @returns {SvgElement} The `svg` element, in thousandths of an em.
 * @throws {SyntaxError} If `tex` is invalid.
 */
export function convertTexToSvg({ tex, isDisplay }) {
  // Forgets the labels of earlier formulas, which would otherwise count as duplicates.
  texInput.reset();
  const source = escapeLiteralText(tex.replaceAll('\u00A0', ' '));
  return mathDocument.convert(source, { display: isDisplay }).children[0];
}
