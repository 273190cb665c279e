import { ART, storedPicture } from '@/lib/formats/ole/office-art';
import {
  endedText,
  type OfficeRecord,
  ofType,
  recordAt,
  recordIn,
  recordsIn,
  uint32At,
} from '@/lib/formats/ole/records';
import { dataViewOf } from '@/lib/utils/bytes';
import { Pacer } from '@/lib/utils/pacer';

import { slideFrame } from '../frames';
import type { Deck, Item } from '../model';
import { pictureLoaders } from '../picture-cache';
import { slideOf } from '../shape-items';
import { SlideBudget } from '../slide-budget';
import { readScheme, SCHEME } from './colors';
import { readDrawing } from './drawing';
import { chartReader } from './embedded-charts';
import { readFill } from './fills';
import { readFooters } from './footers';
import { readNotes } from './notes';
import { FOLLOWS, Page } from './page';
import { expectRecord, TYPE, UNITS_PER_POINT } from './records';
import type { Scope } from './scope';
import { Shape } from './shape';
import { attachNumbering, listSlides } from './slide-list';
import { openStreams } from './streams';
import { readMasterStyle } from './text-styles';

const SLIDES_LIST = 0;
const MASTERS_LIST = 1;
const NOTES_LIST = 2;
const SLIDE_FOOTERS = 3;
/** Offsets in the DocumentAtom. */
const FIRST_SLIDE_NUMBER = 32;
const OMITS_TITLE_FOOTERS = 37;

function readFonts(environment: OfficeRecord | undefined): string[] {
  const fonts: string[] = [];
  for (const font of recordsIn(recordIn(environment, TYPE.fontCollection))) {
    if (font.type === TYPE.fontEntityAtom) fonts[font.instance] = endedText(font.body.subarray(0, 64));
  }
  return fonts;
}

/** Gives each master by its id, read once. */
function masterReader(recordWithId: (id: number) => OfficeRecord | undefined) {
  const pages = new Map<number, Page | undefined>();
  return function masterWithId(id: number): Page | undefined {
    if (!pages.has(id)) {
      // Set first, so that a master which names itself has none.
      pages.set(id, undefined);
      const record = recordWithId(id);
      pages.set(id, record && new Page(record, masterWithId));
    }
    return pages.get(id);
  };
}

/** The master's shapes, then the slide's. `footers` are the master's placeholders that are switched on. */
async function readItems(slide: Page, footers: number[], scope: Scope): Promise<Item[]> {
  // Since 2007 a slide has footers of its own, in place of the master's.
  const ownPlaceholders = new Set<number>();
  const own = await readDrawing(slide.shapes, scope, ({ placeholder }) =>
    Boolean(ownPlaceholders.add(placeholder)),
  );
  const isShown = ({ placeholder }: Shape) =>
    placeholder
      ? footers.includes(placeholder) && !ownPlaceholders.has(placeholder)
      : slide.follows(FOLLOWS.shapes);
  const inherited = await readDrawing(
    slide.master?.shapes,
    { ...scope, outline: [], isTemplate: true },
    isShown,
  );
  return inherited.concat(own);
}

/** PowerPoint 97 to 2003. Reads only the list of slides: each is read when it is asked for. */
export async function readPpt(bytes: Uint8Array, openingPacer: Pacer): Promise<Deck> {
  const { file, stream, offsets, documentId } = await openStreams(bytes, openingPacer);
  const document = expectRecord(stream, offsets.get(documentId), TYPE.document);
  const records = recordsIn(document);
  const settings = expectRecord(document.body, 0, TYPE.documentAtom);
  const frame = slideFrame(uint32At(settings, 0) / UNITS_PER_POINT, uint32At(settings, 4) / UNITS_PER_POINT);
  const slides = await listSlides(ofType(records, TYPE.slideListWithText, SLIDES_LIST), openingPacer);
  attachNumbering(slides, ofType(records, TYPE.documentInfo));

  const environment = ofType(records, TYPE.environment);
  const fonts = readFonts(environment);
  const plainStyles = readMasterStyle(recordIn(environment, TYPE.textMasterStyleAtom));
  const store = recordsIn(recordIn(ofType(records, TYPE.drawingGroup), ART.drawingGroup, ART.pictureStore));
  let pictures: Uint8Array | undefined;
  const picture = pictureLoaders((number: number) =>
    storedPicture(store[number - 1], (pictures ??= file.stream('Pictures'))),
  );
  async function pagesIn(list: number) {
    const entries = await listSlides(ofType(records, TYPE.slideListWithText, list), openingPacer);
    const places = new Map(entries.map(({ slideId, id }) => [slideId, offsets.get(id)]));
    return (slideId: number) => recordAt(stream, places.get(slideId) ?? stream.length);
  }
  const masterWithId = masterReader(await pagesIn(MASTERS_LIST));
  const chartLines = await chartReader(
    ofType(records, TYPE.objectList),
    (id) => recordAt(stream, offsets.get(id) ?? stream.length),
    openingPacer,
  );
  const notesWithId = await pagesIn(NOTES_LIST);

  return {
    width: frame.width,
    height: frame.height,
    slideCount: slides.length,
    async slide(index, detail = 'everything', pacer = new Pacer()) {
      const { id, outline } = slides[index]!;
      const slide = new Page(expectRecord(stream, offsets.get(id), TYPE.slide), masterWithId);
      const scheme = readScheme(slide.ownerOf(FOLLOWS.scheme).scheme);
      const backdrop = detail === 'everything' && slide.ownerOf(FOLLOWS.background).background;
      const background = backdrop
        ? readFill(new Shape(backdrop), { scheme, picture, background: null })
        : null;
      const { shown, fields } = readFooters(
        slide.footers ?? ofType(records, TYPE.headersFooters, SLIDE_FOOTERS),
        index + dataViewOf(settings.body).getUint16(FIRST_SLIDE_NUMBER, true),
      );
      const footers = slide.isTitleSlide && settings.body[OMITS_TITLE_FOOTERS] ? [] : shown;
      const items = await readItems(slide, footers, {
        pacer,
        budget: new SlideBudget(),
        detail,
        fonts,
        scheme,
        background,
        fields,
        outline,
        isTemplate: false,
        picture,
        chartLines,
        masterShape: (shapeId) => slide.master?.shape(shapeId),
        textStyles: (type) => slide.textStyles(type, plainStyles),
      });
      const drawn = slideOf(items, frame, background, scheme[SCHEME.background]!);
      return { ...drawn, notes: readNotes(notesWithId(slide.notesId)) };
    },
  };
}
