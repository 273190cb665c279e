import type { Definitions } from './definitions';
import { type Group, groupsIn, valueIn } from './tokenizer';

const UNSET_FORM_RESULT = 25;

/** Old-style check boxes and drop-down lists keep their state in the field, and store no result. */
export function formValue(field: Group, definitions: Definitions): string {
  const data = groupsIn(field).find((group) => valueIn(group, 'fftype') !== undefined) ?? field;
  const result = valueIn(data, 'ffres') ?? UNSET_FORM_RESULT;
  const chosen = result === UNSET_FORM_RESULT ? (valueIn(data, 'ffdefres') ?? 0) : result;
  if (valueIn(data, 'fftype') === 1) return chosen ? '☒' : '☐';
  return definitions.textOf(groupsIn(data, 'ffl')[chosen]);
}
