import * as v from 'valibot';

import { SORT_KEYS } from '@/lib/catalog/order';

import { storedValue } from './stored-value';

const sortSchema = v.object({ key: v.picklist(SORT_KEYS), direction: v.picklist(['asc', 'desc']) });

const settingsSchema = v.object({
  showHidden: v.fallback(v.boolean(), false),
  sort: v.fallback(sortSchema, { key: 'modified', direction: 'desc' }),
  /** `denied` shows the gate. `limited` means that the user went on without all-files access. */
  permission: v.fallback(v.picklist(['granted', 'limited', 'denied']), 'denied'),
  excludedFolders: v.fallback(v.array(v.string()), []),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
export const storedSettings = storedValue('settings', settingsSchema);
