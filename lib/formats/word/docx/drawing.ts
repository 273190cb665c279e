import { chartLabel } from '@/lib/formats/charts/chart-text';
import { diagramLines, EMUS_PER_POINT } from '@/lib/formats/drawingml/text';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  descendant,
  numberAttribute,
  prefixedAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { cropOf } from '@/lib/formats/pictures/crop';
import type { Orientation } from '@/lib/formats/pictures/orientation';

import { figure, rotated, type Size } from '../figures';
import type { Flow } from '../flow';
import type { Block } from '../model';
import { toPoints } from './properties';
import type { Story } from './story';

const THICKEST_RULE_PT = 24;
const CONTENTS = ['blipFill', 'chart', 'relIds', 'txbxContent'];

interface Frame extends Size {
  label: string | undefined;
  isFloating: boolean;
  /** Points for each unit of the enclosing group's own coordinates. */
  scale: number;
  /** With that of the groups around it. */
  orientation: Orientation;
}

/** A shape's own orientation, within its group's. One flip of the group reverses the shape's rotation. */
function oriented(frame: Frame, own: Orientation): Frame {
  const { rotation, flipH, flipV } = frame.orientation;
  const orientation = {
    rotation: rotation + (flipH === flipV ? own.rotation : -own.rotation),
    flipH: flipH !== own.flipH,
    flipV: flipV !== own.flipV,
  };
  return { ...frame, orientation };
}

const orientationOf = (transform: XmlElement | undefined): Orientation => ({
  rotation: (numberAttribute(transform, 'rot') ?? 0) / 60_000,
  flipH: booleanAttribute(transform, 'flipH') ?? false,
  flipV: booleanAttribute(transform, 'flipV') ?? false,
});

function sized(frame: Frame, extent: XmlElement | undefined): Frame {
  const [width, height] = [numberAttribute(extent, 'cx'), numberAttribute(extent, 'cy')];
  return width && height ? { ...frame, widthPt: width * frame.scale, heightPt: height * frame.scale } : frame;
}

/** An old-style shape gives its size as CSS. Within a group it has no unit, and the group's size is kept. */
function styled(frame: Frame, shape: XmlElement): Frame {
  const css = attribute(shape, 'style') ?? '';
  const length = (name: string) =>
    toPoints(new RegExp(`(?:^|;)\\s*${name}:\\s*([\\d.]+[a-z]{2})`).exec(css)?.[1]);
  const [, angle = 0, isFraction] = /rotation:\s*(-?\d+(?:\.\d+)?)(fd)?/.exec(css) ?? [];
  const flips = /flip:([ xy]*)/.exec(css)?.[1] ?? '';
  const rotation = Number(angle) / (isFraction ? 65_536 : 1);
  return {
    ...oriented(frame, { rotation, flipH: flips.includes('x'), flipV: flips.includes('y') }),
    widthPt: length('width') ?? frame.widthPt,
    heightPt: length('height') ?? frame.heightPt,
    label: attribute(shape, 'alt') ?? frame.label,
    isFloating: frame.isFloating || css.includes('absolute'),
  };
}

function diagramText(story: Story, id: string | undefined): string[] {
  const part = story.source.target(story.part, id);
  return diagramLines(part ? story.source.xml(part) : undefined);
}

/** Adds the pictures and text of a drawing, old style or new. Floating lines and shapes are decoration. */
export function addDrawing(drawing: XmlElement, story: Story, flow: Flow): void {
  const place = (block: Block, frame: Frame) =>
    frame.isFloating ? flow.addFloating(block) : flow.addInline(block);
  const loaderOf = (id: string | undefined) => story.pictureLoader(story.source.target(story.part, id));
  const addLines = (lines: string[]) => flow.addBox(story.composer.plainParagraphs(lines, story.base.run));

  function visit(element: XmlElement, outer: Frame): unknown {
    let frame = outer;
    switch (element.tagName) {
      case 'inline':
      case 'anchor': {
        const label = attribute(child(element, 'docPr'), 'descr');
        frame = sized(
          { ...frame, label, isFloating: element.tagName === 'anchor' },
          child(element, 'extent'),
        );
        const isBare = !CONTENTS.some((name) => descendant(element, name));
        if (isBare && !frame.isFloating && frame.heightPt > THICKEST_RULE_PT)
          place(figure(frame, label || 'Drawing'), frame);
        else if (isBare) story.composer.omitted.add('lines and shapes');
        break;
      }
      case 'wgp':
      case 'grpSp':
      case 'wpc': {
        const transform = childAt(element, 'grpSpPr', 'xfrm');
        const [shown, own] = ['ext', 'chExt'].map((name) => numberAttribute(child(transform, name), 'cx'));
        const scale = frame.scale * (shown && own ? shown / own : 1);
        frame = { ...oriented(frame, orientationOf(transform)), label: undefined, scale };
        break;
      }
      case 'graphicData':
        // A lone picture's own transform may be stale: its frame has the size that is shown.
        if (child(element, 'pic')) frame = { ...frame, scale: 0 };
        break;
      case 'pic':
      case 'wsp':
        if (frame.scale) frame = sized(frame, childAt(element, 'spPr', 'xfrm', 'ext'));
        frame = oriented(frame, orientationOf(childAt(element, 'spPr', 'xfrm')));
        break;
      case 'group':
      case 'shape':
      case 'rect':
      case 'image':
        frame = styled(frame, element);
        break;
      case 'blipFill': {
        const load = loaderOf(attribute(descendant(element, 'blip'), 'embed'));
        const crop = cropOf((side) => (numberAttribute(child(element, 'srcRect'), side[0]!) ?? 0) / 100_000);
        return place(rotated(figure(frame, frame.label, load, crop), frame.orientation), frame);
      }
      case 'imagedata': {
        const id = prefixedAttribute(element, 'id') ?? attribute(element, 'relid');
        const crop = cropOf((side) => {
          const value = attribute(element, `crop${side}`) ?? '0';
          return parseFloat(value) / (value.endsWith('f') ? 65_536 : 1);
        });
        const label = frame.label ?? (child(drawing, 'OLEObject') && 'Embedded object');
        return id && place(rotated(figure(frame, label, loaderOf(id), crop), frame.orientation), frame);
      }
      case 'chart': {
        const chart = story.charts.get(story.source.target(story.part, attribute(element, 'id')));
        const label = chartLabel({ title: chart?.title || (frame.label ?? '') });
        return place({ ...figure(frame, label), chart }, frame);
      }
      case 'relIds':
        return addLines(diagramText(story, attribute(element, 'dm')));
      case 'textpath':
        return addLines([attribute(element, 'string') ?? '']);
      case 'txbxContent':
        return flow.addBox(story.readBlocks(element, story));
    }
    return children(element).forEach((inner) => visit(inner, frame));
  }

  visit(drawing, {
    widthPt: 0,
    heightPt: 0,
    label: undefined,
    isFloating: false,
    scale: 1 / EMUS_PER_POINT,
    orientation: orientationOf(undefined),
  });
}
