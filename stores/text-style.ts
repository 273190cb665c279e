import * as v from 'valibot';
import { create } from 'zustand';

import { TEXT_SIZES } from '@/constants/text-limits';
import { storedValue } from '@/lib/storage/stored-value';
import { keyValueStore } from '@/platform/key-value';

import { showError } from './notices';

const schema = v.object({
  fontSize: v.pipe(v.number(), v.minValue(TEXT_SIZES.min), v.maxValue(TEXT_SIZES.max)),
  isMonospaced: v.boolean(),
});
type TextStyle = v.InferOutput<typeof schema>;

const stored = storedValue('text-style', schema);
const INITIAL: TextStyle = { fontSize: TEXT_SIZES.initial, isMonospaced: false };

/** How the text viewer was last set. */
export const useTextStyle = create<TextStyle>(() => INITIAL);

export async function loadTextStyle(): Promise<void> {
  useTextStyle.setState((await stored.read(keyValueStore)) ?? INITIAL);
}

export function saveTextStyle(changes: Partial<TextStyle>): void {
  useTextStyle.setState(changes);
  keyValueStore.setMany([stored.encode(useTextStyle.getState())]).catch(showError);
}
