import { CHART_EX_PREFIXES } from '@/lib/formats/drawingml/chart-part';
import { linesIn } from '@/lib/formats/drawingml/text';
import { readTheme } from '@/lib/formats/drawingml/theme';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml, type XmlPlan } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  numberAttribute,
  prefixedAttribute,
  type XmlElement,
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

/** A slide with hundreds of shapes runs to megabytes, so it is parsed a few shapes at a time. */
const SLIDE_PLAN: XmlPlan = {
  names: ['bg', 'nvGrpSpPr', 'grpSpPr', 'sp', 'cxnSp', 'pic', 'graphicFrame', 'clrMapOvr'],
  containers: ['sld', 'cSld', 'spTree', 'grpSp'],
  understood: CHART_EX_PREFIXES,
};

function readBackground(parts: Part[], scope: Scope): Fill | null {
  const owner = parts.find(({ root }) => childAt(root, 'cSld', 'bg'));
  const background = childAt(owner?.root, 'cSld', 'bg');
  const element = fillElementIn(child(background, 'bgPr'));
  return element
    ? readFill({ element, part: owner!.name }, scope)
    : referencedFill(child(background, 'bgRef'), scope);
}

const readNotes = (slide: string, pack: OfficePackage): string[] =>
  children(childAt(optionalXml(pack, pack.related(slide, 'notesSlide')), 'cSld', 'spTree'))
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
  const drawn = slideOf(items, frame, readBackground(parts, scope), themeColor('bg1', scope));
  return { ...drawn, notes: readNotes(slide.name, scope.pack) };
}

/** Reads only the list of slides. Each slide is unpacked when it is asked for. */
export function readPptx(pack: OfficePackage): Deck {
  const main = pack.mainPart();
  const presentation = pack.xml(main);
  if (presentation.tagName !== 'presentation') throw damagedFile();
  const slideIds = children(child(presentation, 'sldIdLst'), 'sldId').map((entry) =>
    prefixedAttribute(entry, 'id'),
  );
  const size = child(presentation, 'sldSz');
  const frame = slideFrame(points(size, 'cx'), points(size, 'cy'));
  const picture = pictureLoaders((part: string) => pack.picture(part));

  const sharedParts = new Map<string, Part>();
  function shared(from: string | undefined, type: string): Part | undefined {
    const name = from && pack.related(from, type);
    if (!name) return undefined;
    if (!sharedParts.has(name)) sharedParts.set(name, { name, root: pack.xml(name) });
    return sharedParts.get(name);
  }
  let tableStyles: XmlElement[] | undefined;

  return {
    width: frame.width,
    height: frame.height,
    slideCount: slideIds.length,
    async slide(index, detail = 'everything') {
      const name = pack.target(main, slideIds[index]);
      if (!name) throw damagedFile();
      const pacer = new Pacer();
      const [root] = children(await readXml(pack, name, SLIDE_PLAN, { pacer }));
      if (!root) throw damagedFile();
      const slide = { name, root };
      const layout = shared(name, 'slideLayout');
      const master = shared(layout?.name, 'slideMaster');
      const overrideIn = (part: Part | undefined) => childAt(part?.root, 'clrMapOvr', 'overrideClrMapping');
      return readSlide(slide, frame, {
        pack,
        pacer,
        budget: new SlideBudget(),
        detail,
        presentation,
        picture,
        tableStyles: () => (tableStyles ??= children(shared(main, 'tableStyles')?.root)),
        slideNumber: index + (numberAttribute(presentation, 'firstSlideNum') ?? 1),
        layout,
        master,
        theme: readTheme(pack, master?.name),
        colorMap: overrideIn(slide) ?? overrideIn(layout) ?? child(master?.root, 'clrMap'),
      });
    },
  };
}
