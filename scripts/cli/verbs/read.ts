import { parseArgs } from 'node:util';

import { joinPassages } from '@/lib/extract/join-passages';
import { UNITED_STATES } from '@/lib/formats/excel/region';
import { Pacer } from '@/lib/utils/pacer';
import { extractFileText } from '@/platform/extract-file-text';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';

import { absolutePath, usageError } from '../verb';

export const usage = 'read FILE';

export async function run(words: string[]): Promise<string> {
  const { positionals } = parseArgs({ args: words, allowPositionals: true });
  if (positionals.length !== 1) throw usageError(usage);
  const path = absolutePath(positionals[0]!);
  hostPdfEngine();
  return joinPassages(
    extractFileText(path, { pacer: new Pacer(), forPrinting: true, region: UNITED_STATES }),
  );
}
