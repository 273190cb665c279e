import { PDFArray, PDFDict, PDFRawStream, PDFRef, type PDFObject } from 'pdf-lib';

import { CannotOpenError, damagedFile, reportIfBug } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, key, valueAt } from '../file/objects';
import { contentsOf, isDocumentStructure, resourcesOf, type Page } from '../file/page-tree';
import type { PdfFile } from '../file/pdf-file';
import { decodedContents } from '../file/streams';
import { ResourcePruner } from '../file/used-resources';
import { entriesOf, itemsOf } from '../pdf-lib-internals';
import { startsAsText, StreamChecker } from './stream-check';

/** What these lead to is not drawn, or belongs to other pages. */
const UNNEEDED_KEYS = new Set(['Kids', 'B', 'PieceInfo', 'Thumb', 'Metadata'].map(key));

const damagedPage = ({ index }: Page) =>
  new CannotOpenError(`Page ${index + 1} is damaged or incomplete. Get a new copy of the file.`);

/** Follows references, and visits each object once. */
class IntegrityWalk {
  private readonly seen = new Set<PDFObject>();
  private readonly waiting: PDFRef[] = [];

  constructor(
    private readonly file: PdfFile,
    private readonly streams: StreamChecker,
    private readonly pacer: Pacer,
  ) {}

  readonly add = (object: PDFObject | undefined): void => {
    if (object instanceof PDFRef) {
      if (this.seen.size < this.seen.add(object).size) this.waiting.push(object);
    } else if (object instanceof PDFArray) itemsOf(object).forEach(this.add);
    else if (object instanceof PDFDict && !isDocumentStructure(object)) this.addEntries(object);
  };

  addEntries(dict: PDFDict, except?: PDFObject): void {
    entriesOf(dict).forEach((value, name) => name === except || UNNEEDED_KEYS.has(name) || this.add(value));
  }

  /** Many pages can share one large dictionary. */
  addOnce(dict: PDFDict | undefined): void {
    if (dict && this.seen.size < this.seen.add(dict).size) this.add(dict);
  }

  /** Whether everything that was added, and all that it leads to, is whole. */
  async isIntact(): Promise<boolean> {
    const { file, streams, waiting, pacer } = this;
    for (let ref = waiting.pop(); ref; ref = waiting.pop()) {
      const object = file.context.lookup(ref);
      if (!object && file.isLost(ref)) return false;
      if (object instanceof PDFRawStream) {
        if (streams.isSuspect(object) && !(await streams.isIntact(object))) return false;
        this.add(object.dict);
      } else this.add(object);
      if (pacer.due) await pacer.yieldIfDue();
    }
    return true;
  }
}

/** A file that lost its end may have lost the only sign that it is encrypted. Its content is then noise. */
function isReadableContent(stream: PDFRawStream): boolean {
  try {
    return startsAsText(decodedContents(stream));
  } catch (error) {
    reportIfBug(error);
    return false;
  }
}

/** A reference to nothing is legal, and harmless elsewhere. Here it would leave a blank on the page. */
function hasWhatItDraws(file: PdfFile, { node }: Page, resources: PDFDict | undefined): boolean {
  const { context } = file;
  const contents = contentsOf(node).map((item) => context.lookup(item));
  const xObjects = dictAt(resources, 'XObject')?.values() ?? [];
  if (contents.includes(undefined) || !xObjects.every((item) => context.lookup(item))) return false;
  return !(file.hasLostBytes && contents[0] instanceof PDFRawStream) || isReadableContent(contents[0]);
}

/** Throws an error that names the first of `pages` that lacks something it shows. */
export async function checkPages(file: PdfFile, pages: readonly Page[], isWhole: boolean, pacer: Pacer) {
  const streams = new StreamChecker(pacer);
  let walk = new IntegrityWalk(file, streams, pacer);

  async function firstDamaged(usedOnly: boolean): Promise<Page | undefined> {
    walk = new IntegrityWalk(file, streams, pacer);
    const pruner = new ResourcePruner();
    for (const page of pages) {
      const listed = resourcesOf(page.node);
      const resources = listed && usedOnly ? pruner.prune(page.node, listed) : listed;
      walk.addEntries(page.node, listed && key('Resources'));
      walk.addOnce(resources);
      if (!hasWhatItDraws(file, page, resources) || !(await walk.isIntact())) return page;
    }
    return undefined;
  }
  // Finding the resources that a page really uses is slow, so a whole document is first checked without that.
  const damaged = (!isWhole || (await firstDamaged(false))) && (await firstDamaged(true));
  if (damaged) throw damagedPage(damaged);

  const catalog = file.context.lookup(file.context.trailerInfo.Root) as PDFDict;
  walk.add(catalog.get(key('OCProperties')));
  if (isWhole) {
    const names = valueAt(catalog, 'Names');
    walk.add(names instanceof PDFDict ? names.get(key('EmbeddedFiles')) : catalog.get(key('Names')));
    walk.add(catalog.get(key('AcroForm')));
  }
  if (!(await walk.isIntact())) throw damagedFile('Its layers, form or attachments are damaged');
}
