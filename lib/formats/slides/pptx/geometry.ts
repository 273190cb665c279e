import { EMUS_PER_POINT } from '@/lib/formats/drawingml/text';
import {
  attribute,
  child,
  childAt,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { clamp } from '@/lib/utils/clamp';

import { type Geometry, Pen, type Point, radians } from '../geometry/pen';
import { presetNamed, rectangleGeometry } from '../geometry/presets';
import { STEPS_PER_DEGREE, STEPS_PER_WHOLE } from '@/lib/formats/drawingml/units';

function presetGeometry(element: XmlElement, width: number, height: number): Geometry {
  const handles = children(child(element, 'avLst'));
  const adjust = (nth: number, initial: number) => {
    const handle = handles.find((guide) =>
      [`adj${nth}`, nth === 1 && 'adj'].includes(attribute(guide, 'name') ?? ''),
    );
    const value = Number(attribute(handle, 'fmla')?.replace('val', ''));
    return Number.isFinite(value) ? value / STEPS_PER_WHOLE : initial;
  };
  return presetNamed(attribute(element, 'prst'))(width, height, adjust);
}

const angleOf = (steps: number) => radians(steps / STEPS_PER_DEGREE);

const FORMULAS = new Map(
  Object.entries<(x: number, y: number, z: number) => number>({
    val: (x) => x,
    '*/': (x, y, z) => (x * y) / z,
    '+-': (x, y, z) => x + y - z,
    '+/': (x, y, z) => (x + y) / z,
    '?:': (x, y, z) => (x > 0 ? y : z),
    abs: Math.abs,
    sqrt: Math.sqrt,
    max: (x, y) => Math.max(x, y),
    min: (x, y) => Math.min(x, y),
    mod: Math.hypot,
    pin: (x, y, z) => clamp(y, x, z),
    sin: (x, y) => x * Math.sin(angleOf(y)),
    cos: (x, y) => x * Math.cos(angleOf(y)),
    tan: (x, y) => x * Math.tan(angleOf(y)),
    at2: (x, y) => Math.atan2(y, x) / angleOf(1),
    cat2: (x, y, z) => x * Math.cos(Math.atan2(z, y)),
    sat2: (x, y, z) => x * Math.sin(Math.atan2(z, y)),
  }),
);

/** Gives the value of a number or a guide's name. Guides are worked out only when a path uses one. */
function guideReader(element: XmlElement, w: number, h: number): (name?: string) => number {
  const sides = { w, h, r: w, b: h, hc: w / 2, vc: h / 2, ss: Math.min(w, h), ls: Math.max(w, h) };
  const values = new Map(Object.entries({ ...sides, c: 360 * STEPS_PER_DEGREE }));
  const pending = [...children(child(element, 'avLst')), ...children(child(element, 'gdLst'))];

  return function valueOf(name = '0'): number {
    if (!Number.isNaN(Number(name))) return Number(name);
    for (const guide of pending.splice(0)) {
      const [operator = '', ...operands] = (attribute(guide, 'fmla') ?? '').trim().split(/\s+/);
      const result = FORMULAS.get(operator)?.(
        valueOf(operands[0]),
        valueOf(operands[1]),
        valueOf(operands[2]),
      );
      values.set(attribute(guide, 'name') ?? '', Number.isFinite(result) ? result! : 0);
    }
    // "wd2" is half the width and "3cd4" three quarters of a circle.
    const [, times, whole = '', divisor] = /^(\d?)(w|h|ss|c)d(\d+)$/.exec(name) ?? [];
    return values.get(name) ?? (Number(times || 1) * (values.get(whole) ?? 0)) / Number(divisor ?? 1);
  };
}

function customGeometry(element: XmlElement, width: number, height: number): Geometry {
  const [w, h] = [width * EMUS_PER_POINT, height * EMUS_PER_POINT];
  const valueOf = guideReader(element, w, h);
  const read = (source: XmlElement, name: string) => valueOf(attribute(source, name));

  const paths = children(childAt(element, 'pathLst'), 'path').map((path) => {
    const pen = new Pen(
      width / (numberAttribute(path, 'w') || w || 1),
      height / (numberAttribute(path, 'h') || h || 1),
    );
    pen.isFilled = attribute(path, 'fill') !== 'none';
    pen.isStroked = !['0', 'false'].includes(attribute(path, 'stroke') ?? '');
    for (const step of children(path)) {
      const [a, b, c] = children(step, 'pt').map((point): Point => [read(point, 'x'), read(point, 'y')]);
      if (step.tagName === 'moveTo' && a) pen.move(...a);
      else if (step.tagName === 'lnTo' && a) pen.line(...a);
      else if (step.tagName === 'quadBezTo' && a && b) pen.quadratic(a, b);
      else if (step.tagName === 'cubicBezTo' && a && b && c) pen.curve(a, b, c);
      else if (step.tagName === 'close' && pen.data) pen.close();
      else if (step.tagName === 'arcTo') {
        pen.arc(
          read(step, 'wR'),
          read(step, 'hR'),
          read(step, 'stAng') / STEPS_PER_DEGREE,
          read(step, 'swAng') / STEPS_PER_DEGREE,
        );
      }
    }
    return pen;
  });
  return { paths: paths.filter((pen) => pen.data) };
}

/** The outline of a `prstGeom` or `custGeom`, and a rectangle without one. */
export function readGeometry(element: XmlElement | undefined, width: number, height: number): Geometry {
  if (!element) return rectangleGeometry(width, height);
  return (element.tagName === 'custGeom' ? customGeometry : presetGeometry)(element, width, height);
}
