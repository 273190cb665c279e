import type { RowDefinition } from '../edge-tables';
import type { Cell } from '../model';
import { points } from './properties';
import { isDrawnBorder, paletteShading, type Property, TABLE_DEFINITION, trueShading } from './property-list';
import { slice, times } from './word-file';

const CELL_BYTES = 20;
const VERTICAL_ALIGNMENTS: Cell['verticalAlign'][] = [undefined, 'center', 'bottom'];

const last = (properties: Property[], code: number) =>
  properties.findLast((property) => property.code === code);

/** A table is not stored as such: each paragraph says how deep in tables it is, and what it ends. */
export function tablePosition(properties: Property[], mark: string) {
  const isSet = (code: number) => Boolean(last(properties, code)?.value);
  const depth = last(properties, 0x6649)?.value || Number(isSet(0x2416) || mark === '\x07');
  return {
    depth,
    endsCell: depth > 1 ? isSet(0x244b) : mark === '\x07',
    endsRow: depth > 1 ? isSet(0x244c) : depth === 1 && isSet(0x2417),
  };
}

function hasBorders(view: DataView | undefined, from: number): boolean {
  const count = view ? Math.max(view.byteLength - from, 0) >> 2 : 0;
  return times(count, (index) => view!.getUint32(from + index * 4, true)).some(isDrawnBorder);
}

export function rowDefinition(properties: Property[]): RowDefinition {
  const definition = last(properties, TABLE_DEFINITION)?.operand;
  const count = definition?.byteLength ? definition.getUint8(0) : 0;
  const edge = (index: number) => points(definition!.getUint16(1 + index * 2, true));
  const [shades, oldShades] = [0xd612, 0xd609].map((code) => last(properties, code)?.operand);
  const records = times(count, (column) =>
    slice(definition!, 3 + count * 2 + column * CELL_BYTES, CELL_BYTES),
  );
  return {
    leftPt: count > 0 ? edge(0) : 0,
    // A negative height is an exact one.
    minHeightPt: Math.abs(points(last(properties, 0x9407)?.value ?? 0)) || undefined,
    isHeader: Boolean(last(properties, 0x3404)?.value),
    isRightToLeft: Boolean(last(properties, 0x560b)?.value),
    hasBorders:
      hasBorders(last(properties, 0xd605)?.operand, 0) || records.some((record) => hasBorders(record, 4)),
    cells: records.map((record, column) => {
      const flags = record.byteLength === CELL_BYTES ? record.getUint16(0, true) : 0;
      const hasOldShade = oldShades && column * 2 + 2 <= oldShades.byteLength;
      return {
        rightPt: edge(column + 1),
        continuesLeft: (flags & 3) === 2,
        continuesAbove: ((flags >> 5) & 3) === 1,
        shading:
          (shades && trueShading(shades, column * 10)) ??
          (hasOldShade ? paletteShading(oldShades.getUint16(column * 2, true)) : undefined),
        verticalAlign: VERTICAL_ALIGNMENTS[(flags >> 7) & 3],
      };
    }),
  };
}
