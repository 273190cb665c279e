import { damagedFile, protectedFile } from '@/lib/errors';
import { viewOf } from '@/lib/formats/binary';
import { openCompoundFile } from '@/lib/formats/compound-file';
import { obsoleteFile } from '@/lib/formats/content';
import { ART, storedPicture } from '@/lib/formats/office/office-art';
import {
  type OfficeRecord,
  ofType,
  recordAt,
  recordIn,
  recordsIn,
  uint32At,
} from '@/lib/formats/office/records';

import type { Block, Deck } from '../model';
import { pictureLoaders } from '../picture-cache';
import { readDrawing, readMasterText } from './drawing';
import { expectRecord, TYPE } from './records';
import { readText, utf16 } from './text';

const ENCRYPTED_TOKEN = 0xf3d1c4df;
const PLAIN_EDIT_BYTES = 28;
const UNITS_PER_POINT = 8;
const SLIDES_LIST = 0;
const MASTERS_LIST = 1;
const SLIDE_FOOTERS = 3;
const FOOTER_FLAGS = { date: 0x1, userDate: 0x4, footer: 0x20 };

/** A quick save appends to the file, so the latest edit that mentions an object says where it is. */
function locateObjects(stream: Uint8Array, lastEdit: number) {
  const offsets = new Map<number, number>();
  const visited = new Set<number>();
  const latest = expectRecord(stream, lastEdit, TYPE.userEditAtom);
  if (latest.body.length > PLAIN_EDIT_BYTES) throw protectedFile();

  for (let at = lastEdit; at !== 0 && !visited.has(at);) {
    visited.add(at);
    const edit = expectRecord(stream, at, TYPE.userEditAtom);
    const directory = expectRecord(stream, uint32At(edit, 12), TYPE.persistDirectoryAtom);
    for (let entry = 0; entry + 4 <= directory.body.length; entry += 4) {
      const head = uint32At(directory, entry);
      for (let id = head & 0xfffff, left = head >>> 20; left > 0; id++, left--) {
        entry += 4;
        if (!offsets.has(id)) offsets.set(id, uint32At(directory, entry));
      }
    }
    at = uint32At(edit, 8);
  }
  return { offsets, documentId: uint32At(latest, 16) };
}

/** The slides in the order of the show, each with the text of its placeholders. */
function listSlides(list: OfficeRecord | undefined) {
  const slides: { id: number; slideId: number; outline: OfficeRecord[][] }[] = [];
  for (const record of recordsIn(list)) {
    if (record.type === TYPE.slidePersistAtom)
      slides.push({ id: uint32At(record, 0), slideId: uint32At(record, 12), outline: [] });
    const outline = slides.at(-1)?.outline;
    if (record.type === TYPE.textHeaderAtom) outline?.push([]);
    outline?.at(-1)?.push(record);
  }
  return slides;
}

function readFooters(settings: OfficeRecord | undefined) {
  const records = recordsIn(settings);
  const atom = ofType(records, TYPE.headersFootersAtom);
  const flags = atom ? viewOf(atom.body).getUint16(2, true) : 0;
  const shown = (needed: number, instance: number) =>
    (flags & needed) === needed ? utf16(ofType(records, TYPE.cString, instance)?.body) : '';
  return { date: shown(FOOTER_FLAGS.date | FOOTER_FLAGS.userDate, 0), footer: shown(FOOTER_FLAGS.footer, 2) };
}

/** PowerPoint 97 to 2003. Gives each slide's title, then its text, tables and pictures, without the layout. */
export function readPpt(bytes: Uint8Array): Deck {
  const root = openCompoundFile(bytes);
  // A file saved for PowerPoint 95 as well has the older copy at its top, and the newer one a level down.
  const file = root.storage('PP97_DUALSTORAGE') ?? root;
  if (file.has('EncryptedPackage') || file.has('EncryptedSummary')) throw protectedFile();
  if (file.has('PP40') || file.has('PersistentStorage Directory')) {
    throw obsoleteFile();
  }
  const [stream, user] = [file.stream('PowerPoint Document'), file.stream('Current User')];
  if (!stream || !user) throw damagedFile();
  if (viewOf(user).getUint32(12, true) === ENCRYPTED_TOKEN) throw protectedFile();

  const { offsets, documentId } = locateObjects(stream, viewOf(user).getUint32(16, true));
  const document = expectRecord(stream, offsets.get(documentId), TYPE.document);
  const records = recordsIn(document);
  const settings = expectRecord(document.body, 0, TYPE.documentAtom);
  const slides = listSlides(ofType(records, TYPE.slideListWithText, SLIDES_LIST));
  const fonts: string[] = [];
  for (const font of recordsIn(recordIn(document, TYPE.environment, TYPE.fontCollection))) {
    if (font.type === TYPE.fontEntityAtom) fonts[font.instance] = utf16(font.body.subarray(0, 64));
  }
  const store = recordsIn(recordIn(document, TYPE.drawingGroup, ART.drawingGroup, ART.pictureStore));
  let pictures: Uint8Array | undefined;
  const picture = pictureLoaders((number: number) =>
    storedPicture(store[number - 1], (pictures ??= file.stream('Pictures'))),
  );

  const masters = listSlides(ofType(records, TYPE.slideListWithText, MASTERS_LIST));
  function shownMaster(slide: OfficeRecord): OfficeRecord | undefined {
    const atom = recordIn(slide, TYPE.slideAtom);
    if (!atom || !(atom.body[20]! & 1)) return undefined;
    const offset = offsets.get(masters.find(({ slideId }) => slideId === uint32At(atom, 12))?.id ?? -1);
    return offset === undefined ? undefined : recordAt(stream!, offset);
  }

  return {
    width: uint32At(settings, 0) / UNITS_PER_POINT || 720,
    height: uint32At(settings, 4) / UNITS_PER_POINT || 540,
    slideCount: slides.length,
    hasLayout: false,
    slide(index) {
      const { id, outline } = slides[index]!;
      const slide = expectRecord(stream, offsets.get(id), TYPE.slide);
      const { date, footer } = readFooters(
        recordIn(slide, TYPE.headersFooters) ?? ofType(records, TYPE.headersFooters, SLIDE_FOOTERS),
      );
      const fields = new Map([
        [TYPE.slideNumberMetaCharAtom, `${index + viewOf(settings.body).getUint16(32, true)}`],
        [TYPE.genericDateMetaCharAtom, date],
        [TYPE.footerMetaCharAtom, footer],
        [TYPE.dateTimeMetaCharAtom, ''],
        [TYPE.headerMetaCharAtom, ''],
      ]);
      const context = { fonts, fields, outline, usedOutline: new Set<number>(), picture };
      const master = shownMaster(slide);
      const blocks = [
        ...readDrawing(slide, context),
        ...outline.flatMap((text, at) => (context.usedOutline.has(at) ? [] : readText(text, [], context))),
        ...(master ? readMasterText(master, context) : []),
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
