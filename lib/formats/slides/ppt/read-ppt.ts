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

import type { Block, Deck } from '../model';
import { pictureLoaders } from '../picture-cache';
import { readDrawing, readMasterText } from './drawing';
import { expectRecord, TYPE } from './records';
import { attachNumbering, listSlides } from './slide-list';
import { openStreams } from './streams';
import { readText } from './text';
import { readBodyBullets } from './text-styles';

const UNITS_PER_POINT = 8;
const SLIDES_LIST = 0;
const MASTERS_LIST = 1;
const BODY_TEXT = 1;
const SLIDE_FOOTERS = 3;
const FOOTER_FLAGS = { date: 0x1, userDate: 0x4, footer: 0x20 };

const showsMaster = (slide: OfficeRecord) => ((recordIn(slide, TYPE.slideAtom)?.body[20] ?? 0) & 1) === 1;

function readFooters(settings: OfficeRecord | undefined) {
  const records = recordsIn(settings);
  const atom = ofType(records, TYPE.headersFootersAtom);
  const flags = atom ? dataViewOf(atom.body).getUint16(2, true) : 0;
  const shown = (needed: number, instance: number) =>
    (flags & needed) === needed ? endedText(ofType(records, TYPE.cString, instance)?.body) : '';
  return { date: shown(FOOTER_FLAGS.date | FOOTER_FLAGS.userDate, 0), footer: shown(FOOTER_FLAGS.footer, 2) };
}

/** PowerPoint 97 to 2003. Gives each slide's title, then its text, tables and pictures, without the layout. */
export function readPpt(bytes: Uint8Array): Deck {
  const { file, stream, offsets, documentId } = openStreams(bytes);
  const document = expectRecord(stream, offsets.get(documentId), TYPE.document);
  const records = recordsIn(document);
  const settings = expectRecord(document.body, 0, TYPE.documentAtom);
  const slides = listSlides(ofType(records, TYPE.slideListWithText, SLIDES_LIST));
  attachNumbering(slides, document);
  const fonts: string[] = [];
  for (const font of recordsIn(recordIn(document, TYPE.environment, TYPE.fontCollection))) {
    if (font.type === TYPE.fontEntityAtom) fonts[font.instance] = endedText(font.body.subarray(0, 64));
  }
  const store = recordsIn(recordIn(document, TYPE.drawingGroup, ART.drawingGroup, ART.pictureStore));
  let pictures: Uint8Array | undefined;
  const picture = pictureLoaders((number: number) =>
    storedPicture(store[number - 1], (pictures ??= file.stream('Pictures'))),
  );

  const masters = listSlides(ofType(records, TYPE.slideListWithText, MASTERS_LIST));
  function masterOf(slide: OfficeRecord | undefined): OfficeRecord | undefined {
    const atom = recordIn(slide, TYPE.slideAtom);
    const offset =
      atom && offsets.get(masters.find(({ slideId }) => slideId === uint32At(atom, 12))?.id ?? -1);
    return offset === undefined ? undefined : recordAt(stream, offset);
  }

  return {
    width: uint32At(settings, 0) / UNITS_PER_POINT || 720,
    height: uint32At(settings, 4) / UNITS_PER_POINT || 540,
    slideCount: slides.length,
    hasLayout: false,
    async slide(index) {
      const { id, outline } = slides[index]!;
      const slide = expectRecord(stream, offsets.get(id), TYPE.slide);
      const { date, footer } = readFooters(
        recordIn(slide, TYPE.headersFooters) ?? ofType(records, TYPE.headersFooters, SLIDE_FOOTERS),
      );
      const fields = new Map([
        [TYPE.slideNumberMetaCharAtom, `${index + dataViewOf(settings.body).getUint16(32, true)}`],
        [TYPE.genericDateMetaCharAtom, date],
        [TYPE.footerMetaCharAtom, footer],
        [TYPE.dateTimeMetaCharAtom, ''],
        [TYPE.headerMetaCharAtom, ''],
      ]);
      const master = masterOf(slide);
      // A title master has no text styles, and a master of its own.
      const styles = recordsIn(masterOf(master) ?? master);
      const bodyBullets = readBodyBullets(ofType(styles, TYPE.textMasterStyleAtom, BODY_TEXT));
      const context = { fonts, fields, bodyBullets, outline, usedOutline: new Set<number>(), picture };
      const blocks = [
        ...readDrawing(slide, context),
        ...outline.flatMap((text, at) => (context.usedOutline.has(at) ? [] : readText(text, context))),
        ...(master && showsMaster(slide) ? readMasterText(master, context) : []),
      ];
      for (const text of [date, footer]) {
        const isShown = blocks.some((block) => 'text' in block && block.text === text);
        if (text.trim() && !isShown) blocks.push({ kind: 'paragraph', text, level: 0, marker: '' });
      }
      const isTitle = ({ kind }: Block) => kind === 'title';
      return {
        kind: 'listed',
        blocks: [...blocks.filter(isTitle), ...blocks.filter((block) => !isTitle(block))],
      };
    },
  };
}
