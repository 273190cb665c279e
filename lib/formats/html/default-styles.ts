// What elements and their old formatting attributes mean, written as the CSS that they stand for.
import { type Declarations, parseDeclarations } from './css';

export type Attributes = Record<string, string | undefined>;

const CSS_OF_TAGS = {
  'address article aside body caption center dd details dir div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main menu nav ol p pre blockquote section summary ul table thead tbody tfoot tr td th':
    'display:block',
  'script style title template noscript xml svg datalist iframe noembed rp': 'display:none',
  'b strong th h1 h2 h3 h4 h5 h6': 'font-weight:bold',
  'i em cite dfn var address': 'font-style:italic',
  'u ins': 'text-decoration:underline',
  's strike del': 'text-decoration:line-through',
  'pre code kbd samp tt': 'font-family:monospace',
  'pre textarea': 'white-space:pre',
  'center caption th': 'text-align:center',
  'p pre': 'margin-bottom:8pt',
  'h1 h2 h3 h4 h5 h6': 'margin:12pt 0 6pt',
  'ul ol dir menu': 'padding-left:30pt',
  'blockquote dd': 'margin-left:30pt',
  ol: 'list-style-type:decimal',
  'ul dir menu': 'list-style-type:disc',
  h1: 'font-size:2em',
  h2: 'font-size:1.5em',
  h3: 'font-size:1.17em',
  h5: 'font-size:.83em',
  h6: 'font-size:.67em',
  small: 'font-size:smaller',
  big: 'font-size:larger',
  sup: 'vertical-align:super',
  sub: 'vertical-align:sub',
  mark: 'background:yellow',
};

const TAG_DEFAULTS = new Map<string, Declarations>();
for (const [tags, css] of Object.entries(CSS_OF_TAGS)) {
  for (const tag of tags.split(' '))
    TAG_DEFAULTS.set(tag, [...(TAG_DEFAULTS.get(tag) ?? []), ...parseDeclarations(css)]);
}

const PROPERTY_OF_ATTRIBUTE = new Map(
  Object.entries({
    align: 'text-align',
    valign: 'vertical-align',
    bgcolor: 'background',
    color: 'color',
    face: 'font-family',
    dir: 'direction',
    width: 'width',
    height: 'height',
  }),
);

export const STYLING_ATTRIBUTES = new Set([
  ...PROPERTY_OF_ATTRIBUTE.keys(),
  ...['class', 'style', 'size', 'type', 'border', 'hidden', 'href'],
]);

const FONT_SIZES_PT = [7.5, 10, 12, 13.5, 18, 24, 36];
const LIST_TYPES = new Map(
  Object.entries({ a: 'lower-alpha', A: 'upper-alpha', i: 'lower-roman', I: 'upper-roman' }),
);

export function defaultDeclarations(tag: string, attributes: Attributes): Declarations {
  const declarations = [...(TAG_DEFAULTS.get(tag) ?? [])];
  const { size, type = '', border, hidden, href } = attributes;
  for (const [name, value = ''] of Object.entries(attributes)) {
    const property = PROPERTY_OF_ATTRIBUTE.get(name);
    // A table's `align` places the table, not its text.
    if (property && !(name === 'align' && tag === 'table')) declarations.push([property, value.trim()]);
  }
  if (tag === 'font' && size) {
    const step = parseInt(size, 10) + (/^[+-]/.test(size) ? 3 : 0);
    declarations.push(['font-size', `${FONT_SIZES_PT[Math.min(step, 7) - 1] ?? FONT_SIZES_PT[0]}pt`]);
  }
  if (tag === 'ol') declarations.push(['list-style-type', LIST_TYPES.get(type) ?? 'decimal']);
  if (tag === 'table' && border !== undefined) declarations.push(['border', `${border || 1} solid`]);
  if (tag === 'a' && href) declarations.push(['color', '#0000ee'], ['text-decoration', 'underline']);
  if (hidden !== undefined) declarations.push(['display', 'none']);
  return declarations;
}
