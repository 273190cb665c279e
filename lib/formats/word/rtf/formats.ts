// The control words that set a format: of text, of a paragraph, of a table row and of a section.
import { clamp } from '@/lib/utils/clamp';

import { mixShading } from '../colors';
import type { CellDefinition, RowDefinition } from '../edge-tables';
import { type ParagraphFormat, type RunFormat, TWIPS_PER_POINT } from '../formatting';
import type { TabStop } from '../model';
import type { PageFormat } from '../page-setup';
import type { Definitions } from './definitions';

export interface RtfRun extends RunFormat {
  fontId?: number;
  /** Word names a second font for two-byte characters, which `\dbch` selects. */
  doubleByteFontId?: number;
  isDoubleByte?: boolean;
  isDeleted?: boolean;
}

export interface RtfParagraph {
  format: ParagraphFormat;
  styleId?: number;
  tableDepth: number;
  /** What is known of the tab stop whose position is still to come. */
  tab?: Partial<TabStop>;
  /** The border that the next words describe. */
  border?: string;
}

export interface RtfRow extends RowDefinition {
  /** The cell whose `\cellx` is still to come. */
  next: CellDefinition & { pattern?: string; coverage?: number };
  /** Whether the next words describe a border of the row or cell. */
  isInBorder?: boolean;
}

export interface RtfSection {
  page: PageFormat;
  startsPage: boolean;
  hasTitlePage?: boolean;
  restartsNumbers?: boolean;
  firstNumber?: number;
  numberFormat?: string;
}

/** `value` is 1 for a word without one, which switches something on. */
type Setter<Target> = (target: Target, value: number, definitions: Definitions) => unknown;

/** Each key lists words that mean the same. */
const wordMap = <Value>(table: Record<string, Value>) =>
  new Map(
    Object.entries(table).flatMap(([words, value]) => words.split(' ').map((word) => [word, value] as const)),
  );

const points = (twips: number) => twips / TWIPS_PER_POINT;
const DRAWN_BORDERS = 'brdrs brdrth brdrdb brdrdot brdrdash brdrhair brdrinset brdroutset brdrtriple';
const MOST_TAB_STOPS = 64;

export const CHARACTERS = wordMap({
  'line lbr': '\n',
  'tab pmartabqr pmartabqc pindtabqr pindtabqc': '\t',
  emdash: '—',
  endash: '–',
  emspace: '\u2003',
  enspace: '\u2002',
  bullet: '•',
  lquote: '‘',
  rquote: '’',
  ldblquote: '“',
  rdblquote: '”',
  zwj: '\u200d',
  zwnj: '\u200c',
  ltrmark: '\u200e',
  rtlmark: '\u200f',
  '~': '\xa0',
  _: '\u2011',
});

export const RUN_WORDS = wordMap<Setter<RtfRun>>({
  b: (run, value) => (run.bold = value !== 0),
  i: (run, value) => (run.italic = value !== 0),
  'ul uld uldash uldb ulth ulw ulwave': (run, value) => (run.underline = value !== 0),
  ulnone: (run) => (run.underline = false),
  'strike striked': (run, value) => (run.strike = value !== 0),
  caps: (run, value) => (run.caps = value !== 0),
  v: (run, value) => (run.hidden = value !== 0),
  'deleted mvf': (run, value) => (run.isDeleted = value !== 0),
  super: (run, value) => (run.script = value ? 'super' : undefined),
  sub: (run, value) => (run.script = value ? 'sub' : undefined),
  nosupersub: (run) => (run.script = undefined),
  fs: (run, value) => (run.sizePt = value / 2 || run.sizePt),
  cf: (run, value, { colors }) => (run.color = colors[value]),
  'highlight chcbpat cb': (run, value, { colors }) => (run.highlight = value ? colors[value] : undefined),
  f(run, value, { fonts }) {
    run.fontId = value;
    run.font = fonts.get(value)?.name;
    if (run.isDoubleByte) run.doubleByteFontId = value;
  },
  af: (run, value) => run.isDoubleByte && (run.doubleByteFontId = value),
  dbch: (run) => (run.isDoubleByte = true),
  'loch hich rtlch ltrch': (run) => (run.isDoubleByte = false),
});

const align =
  (side: TabStop['align']): Setter<RtfParagraph> =>
  (paragraph) =>
    (paragraph.format.align = side);
const tab =
  (part: Partial<TabStop>): Setter<RtfParagraph> =>
  (paragraph) =>
    (paragraph.tab = { ...paragraph.tab, ...part });

export const PARAGRAPH_WORDS = wordMap<Setter<RtfParagraph>>({
  ql: align('left'),
  qr: align('right'),
  qc: align('center'),
  'qj qd': align('justify'),
  rtlpar: ({ format }) => (format.isRightToLeft = true),
  ltrpar: ({ format }) => (format.isRightToLeft = false),
  'li lin': ({ format }, value) => (format.indentPt = points(value)),
  fi: ({ format }, value) => (format.firstLinePt = points(value)),
  sb: ({ format }, value) => (format.beforePt = points(value)),
  sa: ({ format }, value) => (format.afterPt = points(value)),
  sl: ({ format }, value) => (format.lineSpacing = value > 0 ? value / 240 : 1),
  // The spacing was a least height, not a multiple.
  slmult: ({ format }, value) => value === 0 && (format.lineSpacing = 1),
  pagebb: ({ format }, value) => (format.startsPage = value !== 0),
  contextualspace: ({ format }) => (format.contextualSpacing = true),
  cbpat: ({ format }, value, { colors }) => (format.shading = value ? colors[value] : undefined),
  outlinelevel: ({ format }, value) => (format.heading = value >= 0 && value < 9 ? value + 1 : undefined),
  ls: ({ format }, value) => (format.listId = value),
  ilvl: ({ format }, value) => (format.listLevel = value),
  s(paragraph, value, { headingOfStyle }) {
    paragraph.styleId = value;
    paragraph.format.heading ??= headingOfStyle.get(value);
  },
  intbl: (paragraph) => (paragraph.tableDepth ||= 1),
  itap: (paragraph, value) => (paragraph.tableDepth = value),
  tqr: tab({ align: 'right' }),
  tqdec: tab({ align: 'right' }),
  tqc: tab({ align: 'center' }),
  tldot: tab({ leader: '.' }),
  tlhyph: tab({ leader: '-' }),
  'tlul tlth': tab({ leader: '_' }),
  tx(paragraph, value) {
    const stop: TabStop = { align: 'left', ...paragraph.tab, atPt: points(value) };
    paragraph.format.tabs = [...(paragraph.format.tabs ?? []), stop].slice(0, MOST_TAB_STOPS);
    paragraph.tab = undefined;
  },
  'brdrb box': (paragraph) => (paragraph.border = 'bottom'),
  'brdrt brdrl brdrr brdrbtw brdrbar chbrdr': (paragraph) => (paragraph.border = undefined),
  [DRAWN_BORDERS]: ({ format, border }) => border && (format.hasRuleBelow = true),
});

export const ROW_WORDS = wordMap<Setter<RtfRow>>({
  trleft: (row, value) => (row.leftPt = points(value)),
  trrh: (row, value) => (row.minHeightPt = Math.abs(points(value)) || undefined),
  trhdr: (row) => (row.isHeader = true),
  rtlrow: (row) => (row.isRightToLeft = true),
  clmrg: ({ next }) => (next.continuesLeft = true),
  clvmrg: ({ next }) => (next.continuesAbove = true),
  clvertalc: ({ next }) => (next.verticalAlign = 'center'),
  clvertalb: ({ next }) => (next.verticalAlign = 'bottom'),
  'clcbpat clcbpatraw': ({ next }, value, { colors }) => (next.shading = value ? colors[value] : undefined),
  clcfpat: ({ next }, value, { colors }) => (next.pattern = colors[value]),
  clshdng: ({ next }, value) => (next.coverage = clamp(value / 10_000, 0, 1)),
  'clbrdrt clbrdrl clbrdrb clbrdrr trbrdrt trbrdrl trbrdrb trbrdrr trbrdrh trbrdrv': (row) =>
    (row.isInBorder = true),
  [DRAWN_BORDERS]: (row) => row.isInBorder && (row.hasBorders = true),
  cellx(row, value) {
    const { pattern, coverage = 0, ...cell } = row.next;
    row.cells.push({ ...cell, shading: mixShading(cell.shading, pattern, coverage), rightPt: points(value) });
    row.next = {};
    row.isInBorder = false;
  },
});

/** Of the whole document. */
export const PAGE_WORDS = wordMap<keyof PageFormat>({
  paperw: 'width',
  paperh: 'height',
  margl: 'left',
  margr: 'right',
  margt: 'top',
  margb: 'bottom',
});

const side =
  (name: keyof PageFormat): Setter<RtfSection> =>
  ({ page }, value) =>
    (page[name] = points(value));
const numbers =
  (format: string): Setter<RtfSection> =>
  (section) =>
    (section.numberFormat = format);

export const SECTION_WORDS = wordMap<Setter<RtfSection>>({
  pgwsxn: side('width'),
  pghsxn: side('height'),
  marglsxn: side('left'),
  margrsxn: side('right'),
  margtsxn: side('top'),
  margbsxn: side('bottom'),
  'sbknone sbkcol': (section) => (section.startsPage = false),
  'sbkpage sbkeven sbkodd': (section) => (section.startsPage = true),
  titlepg: (section) => (section.hasTitlePage = true),
  pgnrestart: (section) => (section.restartsNumbers = true),
  pgncont: (section) => (section.restartsNumbers = false),
  pgnstarts: (section, value) => (section.firstNumber = value),
  pgndec: numbers('decimal'),
  pgnlcrm: numbers('lowerRoman'),
  pgnucrm: numbers('upperRoman'),
  pgnlcltr: numbers('lowerLetter'),
  pgnucltr: numbers('upperLetter'),
});
