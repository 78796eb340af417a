import { COLOR_NAMES, getColorName } from '../getColorName';
import { parseOcclusionMasks } from './occlusionMasks';
import { getMediaType, isMediaName } from '../media/mediaNames';

const UNCHANGED_TAG_NAMES =
  'b blockquote code details i li mark pre rt ruby s sub summary sup table tr u ul';

/** Every tag that sanitized HTML can contain. */
export const SANITIZED_TAG_NAMES = `${UNCHANGED_TAG_NAMES} audio br hr img ol span td th`.split(
  ' ',
);

const TAG_ALIASES = {
  b: 'dt h1 h2 h3 h4 h5 h6 strong',
  i: 'cite dfn em var',
  u: 'ins',
  s: 'del strike',
  code: 'kbd samp tt',
};

const TAGS_BY_SOURCE_NAME = new Map([
  ...UNCHANGED_TAG_NAMES.split(' ').map((name) => [name, [{ name }]]),
  ...Object.entries(TAG_ALIASES).flatMap(([name, aliases]) =>
    aliases.split(' ').map((alias) => [alias, [{ name }]]),
  ),
]);

const STYLE_RULES = [
  { name: 'b', pattern: /font-weight:\s*(bold|[6-9]00)/i },
  { name: 'i', pattern: /font-style:\s*(italic|oblique)/i },
  { name: 'u', pattern: /text-decoration[a-z-]*:[^;]{0,40}underline/i },
  { name: 's', pattern: /text-decoration[a-z-]*:[^;]{0,40}line-through/i },
  { name: 'sup', pattern: /vertical-align:\s*super/i },
  { name: 'sub', pattern: /vertical-align:\s*sub/i },
];
const COLOR_STYLE_PATTERN = /(?:^|[;\s])color:([^;!]+)/i;
/** Google Docs wraps everything that it copies in `<b style="font-weight: normal">`. */
const NORMAL_WEIGHT_PATTERN = /font-weight:\s*(normal|400)/i;
const SPAN_CLASS_NAMES = ['cloze', ...COLOR_NAMES];
const MAX_CELL_SPAN = 20;

/** @typedef {{ name: string, attributes?: Record<string, string | number | null | undefined> }} Tag */

/** @typedef {(fileName: string) => string | null | undefined} MediaResolver */

function resolveSource(source, mediaType, resolveMedia) {
  const name = source && resolveMedia(source);
  return name && isMediaName(name) && getMediaType(name) === mediaType ? name : null;
}

function convertImage(attributes, resolveMedia) {
  const masks = parseOcclusionMasks(attributes['data-masks']);
  const imageAttributes = {
    src: resolveSource(attributes.src, 'image', resolveMedia),
    alt: attributes.alt,
    'data-overlay': resolveSource(attributes['data-overlay'], 'image', resolveMedia),
    'data-masks': masks.length > 0 ? JSON.stringify(masks) : null,
  };
  return imageAttributes.src ? [{ name: 'img', attributes: imageAttributes }] : [];
}

function parseCellSpan(text) {
  const span = Math.min(Number.parseInt(text, 10), MAX_CELL_SPAN);
  return span > 1 ? span : null;
}

function convertTag(name, attributes, resolveMedia) {
  switch (name) {
    case 'img':
      return convertImage(attributes, resolveMedia);
    case 'audio':
    case 'source': {
      const src = resolveSource(attributes.src, 'sound', resolveMedia);
      return src ? [{ name: 'audio', attributes: { src } }] : [];
    }
    case 'ol':
      return [{ name, attributes: { start: /^\d{1,6}$/.exec(attributes.start)?.[0] } }];
    case 'td':
    case 'th': {
      const { colspan, rowspan } = attributes;
      return [
        { name, attributes: { colspan: parseCellSpan(colspan), rowspan: parseCellSpan(rowspan) } },
      ];
    }
    case 'b':
      return NORMAL_WEIGHT_PATTERN.test(attributes.style) ? [] : [{ name }];
    default:
      return TAGS_BY_SOURCE_NAME.get(name) ?? [];
  }
}

function convertStyle({ style = '', color, class: classList = '' }) {
  const cssColor = COLOR_STYLE_PATTERN.exec(style)?.[1] ?? color;
  const className =
    classList.split(' ').find((name) => SPAN_CLASS_NAMES.includes(name)) ??
    (cssColor && getColorName(cssColor));
  const tags = STYLE_RULES.filter(({ pattern }) => pattern.test(style));
  return className ? [...tags, { name: 'span', attributes: { class: className } }] : tags;
}

/**
 * @param {string} name Lower-case tag name.
 * @param {Record<string, string>} attributes
 * @param {MediaResolver} resolveMedia
 * @returns {Tag[]} The sanitized tags that replace the element, outermost first.
 */
export function convertElement(name, attributes, resolveMedia) {
  const tags = convertTag(name, attributes, resolveMedia);
  const hasStyle = attributes.style || attributes.color || attributes.class;
  const canContainText = !/^(audio|br|hr|img|ol|source|table|tbody|thead|tr|ul)$/.test(name);
  return hasStyle && canContainText ? [...tags, ...convertStyle(attributes)] : tags;
}
