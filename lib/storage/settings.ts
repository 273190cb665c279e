import * as v from 'valibot';

import { STORED, type StoredType } from './schema';

export type Settings = StoredType<'settings'>;

export const DEFAULT_SETTINGS: Settings = v.parse(STORED.settings.schema, {});
