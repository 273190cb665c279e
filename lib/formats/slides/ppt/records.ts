import { type OfficeRecord, recordAt, recordIn, recordsIn } from '@/lib/formats/ole/records';
import { damagedFile } from '@/lib/utils/errors';

/** Record types, named as in [MS-PPT]. */
export const TYPE = {
  document: 1000,
  documentAtom: 1001,
  slide: 1006,
  slideAtom: 1007,
  environment: 1010,
  slidePersistAtom: 1011,
  objectList: 1033,
  drawingGroup: 1035,
  drawing: 1036,
  footerPlaceholderAtom: 1056,
  documentInfo: 2000,
  fontCollection: 2005,
  colorSchemeAtom: 2032,
  objectRefAtom: 3009,
  placeholderAtom: 3011,
  outlineTextRefAtom: 3998,
  textHeaderAtom: 3999,
  textCharsAtom: 4000,
  styleTextPropAtom: 4001,
  textMasterStyleAtom: 4003,
  textRulerAtom: 4006,
  textBytesAtom: 4008,
  styleTextProp9Atom: 4012,
  outlineTextProps9: 4014,
  outlineTextPropsHeader9Atom: 4015,
  fontEntityAtom: 4023,
  cString: 4026,
  objectAtom: 4035,
  embeddedObject: 4044,
  slideNumberMetaCharAtom: 4056,
  headersFooters: 4057,
  headersFootersAtom: 4058,
  textInteractiveInfoAtom: 4063,
  slideListWithText: 4080,
  userEditAtom: 4085,
  dateTimeMetaCharAtom: 4087,
  genericDateMetaCharAtom: 4088,
  headerMetaCharAtom: 4089,
  footerMetaCharAtom: 4090,
  objectStorage: 4113,
  rtfDateTimeMetaCharAtom: 4117,
  progTags: 5000,
  binaryTagDataBlob: 5003,
  persistDirectoryAtom: 6002,
} as const;

/** Positions are stored in 576ths of an inch. */
export const UNITS_PER_POINT = 8;

export function expectRecord(bytes: Uint8Array, offset: number | undefined, type: number): OfficeRecord {
  const record = offset === undefined ? undefined : recordAt(bytes, offset);
  if (record?.type !== type) throw damagedFile();
  return record;
}

/** What versions after 97 added is kept in tags, one for each version. */
export const laterRecord = (owner: OfficeRecord | undefined, type: number) =>
  recordsIn(recordIn(owner, TYPE.progTags))
    .map((tag) => recordIn(tag, TYPE.binaryTagDataBlob, type))
    .find(Boolean);
