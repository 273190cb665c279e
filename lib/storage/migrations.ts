// Each migration describes the old format by itself, since the schema and the app's constants move on.
import * as v from 'valibot';

import type { Migration } from './stored-value';

const exportedAsText = v.looseObject({
  path: v.pipe(v.string(), v.regex(/\.(doc|xls)x?$/i)),
  content: v.picklist(['html', 'xml', 'rtf', 'txt', 'unknown']),
});

/** Version 1 took HTML, XML, RTF and delimited text named as Word or Excel files for mismatches. */
export const recheckTextExports: Migration = (document) =>
  v.is(exportedAsText, document) ? { ...document, content: null } : document;
