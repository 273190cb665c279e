import { CHART_EX_PREFIXES } from '@/lib/formats/drawingml/chart-part';
import { linesIn } from '@/lib/formats/drawingml/text';
import { readTheme } from '@/lib/formats/drawingml/theme';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  numberAttribute,
  prefixedAttribute,
} from '@/lib/formats/ooxml/xml';
import { damagedFile } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';

import { slideFrame } from '../frames';
import type { Deck, Fill, Frame, Item, Slide } from '../model';
import { pictureLoaders } from '../picture-cache';
import { slideOf } from '../shape-items';
import { SlideBudget } from '../slide-budget';
import { themeColor } from '@/lib/formats/drawingml/colors';
import { fillElementIn, readFill, referencedFill } from './fills';
import { placeholderOf, shapeTreeOf } from './placeholders';
import { optionalXml, type Part, type Scope } from './scope';
import { readShapeTree } from './shape-tree';
import { points } from '@/lib/formats/drawingml/units';

function readBackground(parts: Part[], scope: Scope): Fill | null {
  const owner = parts.find(({ root }) => childAt(root, 'cSld', 'bg'));
  const background = childAt(owner?.root, 'cSld', 'bg');
  const element = fillElementIn(child(background, 'bgPr'));
  return element
    ? readFill({ element, part: owner!.name }, scope)
    : referencedFill(child(background, 'bgRef'), scope);
}

const readNotes = (slide: string, officePackage: OfficePackage): string[] =>
  children(childAt(optionalXml(officePackage, officePackage.related(slide, 'notesSlide')), 'cSld', 'spTree'))
    .filter((shape) => attribute(placeholderOf(shape), 'type') === 'body')
    .flatMap((shape) => linesIn(child(shape, 'txBody')));

async function readSlide(slide: Part, frame: Frame, scope: Scope): Promise<Slide> {
  const parts = [slide, scope.layout, scope.master].filter((part) => part !== undefined);
  const lastShown = parts.findIndex(({ root }) => booleanAttribute(root, 'showMasterSp') === false);
  const shown = (lastShown < 0 ? [...parts] : parts.slice(0, lastShown + 1)).reverse();
  let items: Item[] = [];
  for (const part of shown) {
    const element = shapeTreeOf(part);
    if (element) items = items.concat(await readShapeTree({ element, part: part.name }, scope));
  }
  const background = scope.detail === 'words' ? null : readBackground(parts, scope);
  const drawn = slideOf(items, frame, background, themeColor('bg1', scope));
  return { ...drawn, notes: readNotes(slide.name, scope.officePackage) };
}

/** Reads only the list of slides. Each slide is unpacked when it is asked for. */
export async function readPptx(officePackage: OfficePackage, openingPacer: Pacer): Promise<Deck> {
  const main = officePackage.mainPart();
  const presentation = await officePackage.loadXml(main, openingPacer);
  if (presentation.tagName !== 'presentation') throw damagedFile();
  await officePackage.loadRelationships(main, openingPacer);
  const slideEntries = children(child(presentation, 'sldIdLst'), 'sldId');
  const size = child(presentation, 'sldSz');
  const frame = slideFrame(points(size, 'cx'), points(size, 'cy'));
  const picture = pictureLoaders((part: string) => officePackage.picture(part));

  const sharedParts = new Map<string, Part>();
  async function shared(from: string | undefined, type: string, pacer: Pacer): Promise<Part | undefined> {
    const name = from && officePackage.related(from, type);
    if (!name) return undefined;
    if (!sharedParts.has(name))
      sharedParts.set(name, { name, root: await officePackage.loadXml(name, pacer) });
    return sharedParts.get(name);
  }

  return {
    width: frame.width,
    height: frame.height,
    slideCount: slideEntries.length,
    async slide(index, detail = 'everything', pacer = new Pacer()) {
      const name = officePackage.target(main, prefixedAttribute(slideEntries[index], 'id'));
      if (!name) throw damagedFile();
      const root = await officePackage.loadXml(name, pacer, { understood: CHART_EX_PREFIXES });
      if (root.tagName !== 'sld') throw damagedFile();
      const slide = { name, root };
      const layout = await shared(name, 'slideLayout', pacer);
      const master = await shared(layout?.name, 'slideMaster', pacer);
      const overrideIn = (part: Part | undefined) => childAt(part?.root, 'clrMapOvr', 'overrideClrMapping');
      return readSlide(slide, frame, {
        officePackage,
        pacer,
        budget: new SlideBudget(),
        detail,
        presentation,
        picture,
        tableStyles: async () => children((await shared(main, 'tableStyles', pacer))?.root),
        slideNumber: index + (numberAttribute(presentation, 'firstSlideNum') ?? 1),
        layout,
        master,
        theme: readTheme(officePackage, master?.name),
        colorMap: overrideIn(slide) ?? overrideIn(layout) ?? child(master?.root, 'clrMap'),
      });
    },
  };
}
