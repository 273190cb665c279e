import { PDFArray, PDFDict, PDFName, PDFRawStream, type PDFObject } from 'pdf-lib';

import { reportIfBug } from '@/lib/utils/errors';

import { nameFrom } from './object-parser';
import { dictAt, key } from './objects';
import { decodedContents } from './streams';
import { endOfWord, textOf } from './syntax';

/** The kinds of resource that hold something to see or read. */
const DRAWN_KINDS = ['XObject', 'Pattern', 'Shading', 'Properties'];
const PRUNED_KINDS = [...DRAWN_KINDS, 'Font', 'ExtGState'];
const FEW_FONTS = 8;
const SLASH = 0x2f;

function namesIn(stream: PDFRawStream): Set<string> {
  const found = new Set<string>();
  const bytes = decodedContents(stream);
  for (let at = bytes.indexOf(SLASH); at >= 0; at = bytes.indexOf(SLASH, at + 1)) {
    found.add(textOf(bytes, at + 1, endOfWord(bytes, at + 1)));
  }
  return found;
}

/** The streams that draw a page, a form, a pattern or the letters of a Type 3 font. */
function contentStreamsOf(owner: PDFDict | PDFRawStream): PDFRawStream[] {
  if (owner instanceof PDFRawStream) return owner.dict.has(key('BBox')) ? [owner] : [];
  const contents = owner.lookup(PDFName.Contents);
  const parts =
    contents instanceof PDFArray ? contents.asArray() : (dictAt(owner, 'CharProcs')?.values() ?? [contents]);
  return parts.map((part) => owner.context.lookup(part)).filter((part) => part instanceof PDFRawStream);
}

/** One with no resources of its own draws with those of the page. */
function streamsWithoutResources(resource: PDFObject | undefined): PDFRawStream[] {
  if (!(resource instanceof PDFDict || resource instanceof PDFRawStream)) return [];
  const dict = resource instanceof PDFDict ? resource : resource.dict;
  return dict.has(PDFName.Resources) ? [] : contentStreamsOf(resource);
}

/** Finding what a page names means inflating it, which is not worth it for a few fonts or a logo seen before. */
function mayHoldOtherContent(resources: PDFDict, drawn: Set<PDFObject>): boolean {
  const entries = (kind: string) =>
    dictAt(resources, kind)
      ?.values()
      .filter((item) => !drawn.has(item)) ?? [];
  const isMask = (state: PDFObject) => {
    const dict = resources.context.lookup(state);
    return dict instanceof PDFDict && dictAt(dict, 'SMask') !== undefined;
  };
  return (
    DRAWN_KINDS.some((kind) => entries(kind).length > 0) ||
    entries('ExtGState').some(isMask) ||
    entries('Font').length > FEW_FONTS
  );
}

function namedResources(owner: PDFDict | PDFRawStream, resources: PDFDict): PDFDict {
  const { context } = resources;
  const kinds = PRUNED_KINDS.flatMap((name) => {
    const all = dictAt(resources, name);
    return all ? [{ name, all, used: PDFDict.withContext(context) }] : [];
  });

  const drawings = new Set(contentStreamsOf(owner));
  try {
    for (const drawing of drawings) {
      for (const spelling of namesIn(drawing)) {
        const name = nameFrom(spelling);
        for (const { all, used } of kinds) {
          const resource = all.get(name);
          if (!resource) continue;
          used.set(name, resource);
          for (const borrowed of streamsWithoutResources(context.lookup(resource))) drawings.add(borrowed);
        }
      }
    }
  } catch (error) {
    reportIfBug(error);
    // A viewer may still draw the start of a stream that can't be decoded here.
    return resources;
  }

  const pruned = resources.clone();
  for (const { name, used } of kinds) pruned.set(key(name), used);
  return pruned;
}

const cache = new WeakMap<PDFDict | PDFRawStream, PDFDict>();

/**
 * Leaves out the resources that a set of pages does not draw. Many programs list every picture of a document
 * in one dictionary that all pages share, so copying it whole would carry the other pages along.
 */
export class ResourcePruner {
  /** What the pages so far were found to draw. */
  private readonly drawn = new Set<PDFObject>();

  /** `resources` itself, or a copy with only what `owner` names. */
  prune(owner: PDFDict | PDFRawStream, resources: PDFDict): PDFDict {
    if (!mayHoldOtherContent(resources, this.drawn)) return resources;
    const used = cache.get(owner) ?? namedResources(owner, resources);
    cache.set(owner, used);
    for (const kind of PRUNED_KINDS)
      dictAt(used, kind)
        ?.values()
        .forEach((item) => this.drawn.add(item));
    return used;
  }
}
