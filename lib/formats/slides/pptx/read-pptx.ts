import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml, type XmlPlan } from '@/lib/formats/ooxml/stream-xml';
import {
  booleanAttribute,
  child,
  childAt,
  children,
  numberAttribute,
  prefixedAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { clamp } from '@/lib/utils/clamp';
import { damagedFile } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';

import type { Deck, DrawnSlide, Fill, Frame, Item } from '../model';
import { pictureLoaders } from '../picture-cache';
import { themeColor } from './colors';
import { fillElementIn, readFill, referencedFill } from './fills';
import { plainFrame } from './frames';
import { readGeometry } from './geometry';
import { shapeTreeOf } from './placeholders';
import type { Part, Scope } from './scope';
import { readShapeTree } from './shape-tree';
import { points } from './units';

/** A slide with hundreds of shapes runs to megabytes, so it is parsed a few shapes at a time. */
const SLIDE_PLAN: XmlPlan = {
  names: ['bg', 'nvGrpSpPr', 'grpSpPr', 'sp', 'cxnSp', 'pic', 'graphicFrame', 'clrMapOvr'],
  containers: ['sld', 'cSld', 'spTree', 'grpSp'],
};

/** PowerPoint's own range: 1 to 56 inches. */
const sideOf = (size: XmlElement | undefined, name: string, initial: number) =>
  clamp(points(size, name) || initial, 72, 4032);

function readBackground(parts: Part[], scope: Scope): Fill | null {
  const owner = parts.find(({ root }) => childAt(root, 'cSld', 'bg'));
  const background = childAt(owner?.root, 'cSld', 'bg');
  const element = fillElementIn(child(background, 'bgPr'));
  return element
    ? readFill({ element, part: owner!.name }, scope)
    : referencedFill(child(background, 'bgRef'), scope);
}

function backdrop(fill: Fill | null, frame: Frame): Item[] {
  if (fill?.kind === 'picture') return [{ kind: 'picture', frame, picture: fill, description: '' }];
  if (fill?.kind !== 'gradient') return [];
  const { data } = readGeometry(undefined, frame.width, frame.height)!.paths[0]!;
  return [{ kind: 'shape', frame, outlines: [{ data, fill, stroke: null }] }];
}

async function readSlide(slide: Part, frame: Frame, scope: Scope): Promise<DrawnSlide> {
  const parts = [slide, scope.layout, scope.master].filter((part) => part !== undefined);
  const lastShown = parts.findIndex(({ root }) => booleanAttribute(root, 'showMasterSp') === false);
  const shown = (lastShown < 0 ? [...parts] : parts.slice(0, lastShown + 1)).reverse();
  let items: Item[] = [];
  for (const part of shown) {
    const element = shapeTreeOf(part);
    if (element) items = items.concat(await readShapeTree({ element, part: part.name }, scope));
  }
  const background = readBackground(parts, scope);
  const ground = background?.kind === 'solid' ? background.color : themeColor('bg1', scope);
  return { kind: 'drawn', ground, items: [...backdrop(background, frame), ...items] };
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
  const frame = plainFrame(sideOf(size, 'cx', 720), sideOf(size, 'cy', 540));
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
    hasLayout: true,
    async slide(index) {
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
        presentation,
        picture,
        tableStyles: () => (tableStyles ??= children(shared(main, 'tableStyles')?.root)),
        slideNumber: index + (numberAttribute(presentation, 'firstSlideNum') ?? 1),
        layout,
        master,
        theme: shared(master?.name, 'theme'),
        colorMap: overrideIn(slide) ?? overrideIn(layout) ?? child(master?.root, 'clrMap'),
      });
    },
  };
}
