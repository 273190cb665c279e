import {
  attribute,
  booleanAttribute,
  child,
  children,
  numberAttribute,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/utils/pacer';

import { cellName, parseArea } from '../cell-address';
import type { CellRange } from '../model';
import { comparisonFormula } from '../rules/functions';
import type { Condition, ScaleStop, StyleRule } from '../rules/model';
import { readChange, type StyleSheet } from './styles';

function conditionOf(rule: XmlElement, { top, left }: CellRange): Condition | undefined {
  const formulas = [...children(rule, 'formula'), ...children(rule, 'f')].map(textOf);
  const isOn = (name: string) => booleanAttribute(rule, name);
  switch (attribute(rule, 'type')) {
    case 'cellIs':
      return {
        kind: 'formula',
        formula: comparisonFormula(cellName(top, left), attribute(rule, 'operator') ?? '', formulas),
      };
    case 'top10':
      return {
        kind: 'rank',
        count: numberAttribute(rule, 'rank') ?? 10,
        isPercent: !!isOn('percent'),
        isBottom: !!isOn('bottom'),
      };
    case 'aboveAverage':
      if (numberAttribute(rule, 'stdDev')) return undefined;
      return { kind: 'average', isAbove: isOn('aboveAverage') ?? true, orEqual: !!isOn('equalAverage') };
    case 'duplicateValues':
      return { kind: 'repeated' };
    case 'uniqueValues':
      return { kind: 'unique' };
    default:
      // Rules about text, blanks, errors and dates store a formula that means the same.
      return formulas[0] ? { kind: 'formula', formula: formulas[0] } : undefined;
  }
}

function scaleStops(scale: XmlElement, { colorOf }: StyleSheet): ScaleStop[] {
  const colors = children(scale, 'color');
  return children(scale, 'cfvo').map((stop, at) => {
    const type = attribute(stop, 'type') ?? '';
    const value = type === 'min' || type === 'max' ? 0 : Number(attribute(stop, 'val'));
    return { type, value, color: colorOf(colors[at]) ?? '#FFFFFF' };
  });
}

function ruleOf(rule: XmlElement, ranges: CellRange[], styles: StyleSheet): StyleRule {
  const scale = child(rule, 'colorScale');
  if (scale) return { kind: 'color-scale', ranges, stops: scaleStops(scale, styles) };
  const condition = conditionOf(rule, ranges[0]!);
  if (!condition) return { kind: 'undrawn', ranges };
  const change =
    styles.changes[numberAttribute(rule, 'dxfId') ?? -1] ?? readChange(child(rule, 'dxf'), styles.colorOf);
  return {
    kind: 'conditional',
    ranges,
    condition,
    change,
    stopsOthers: !!booleanAttribute(rule, 'stopIfTrue'),
  };
}

/** The rules of `conditionalFormatting` elements, of Excel 2007 and later, with the one that wins first. */
export async function conditionalRules(formats: XmlElement[], styles: StyleSheet, { pacer }: Work) {
  const rules: [priority: number, rule: StyleRule][] = [];
  await pacer.each(formats, (format) => {
    const areas = attribute(format, 'sqref') ?? textOf(child(format, 'sqref'));
    const ranges = areas.split(/\s+/).flatMap((area) => parseArea(area) ?? []);
    for (const rule of ranges.length > 0 ? children(format, 'cfRule') : [])
      rules.push([numberAttribute(rule, 'priority') ?? 0, ruleOf(rule, ranges, styles)]);
  });
  return rules.sort(([a], [b]) => a - b).map(([, rule]) => rule);
}
