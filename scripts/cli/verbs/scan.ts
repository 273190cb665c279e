import fs from 'node:fs';
import { parseArgs } from 'node:util';

import { quickScan, rescan, useScan } from '@/stores/scan';
import { updateSettings } from '@/stores/settings';

import { startApp } from '../state';
import { absolutePath, usageError } from '../verb';

export const usage = 'scan VOLUME... --state DIR [--hidden] [--quick]';

/** Android reports each volume once, under one spelling, whatever links lead to it. */
function distinctVolumes(args: string[]): string[] {
  const volumes = args.map(absolutePath);
  const real = volumes.map((volume) => (fs.existsSync(volume) ? fs.realpathSync(volume) : volume));
  return volumes.filter((_, at) => real.indexOf(real[at]!) === at);
}

export async function run(args: string[]): Promise<string> {
  const flag = { type: 'boolean', default: false } as const;
  const options = { state: { type: 'string' }, hidden: flag, quick: flag } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (!values.state || positionals.length === 0) throw usageError(usage);

  await startApp(values.state, distinctVolumes(positionals));
  await updateSettings({ showHidden: values.hidden });
  await (values.quick ? quickScan() : rescan());
  const { status, lastScanAt, foundCount, error } = useScan.getState();
  if (error) {
    console.error(error);
    process.exitCode = 1;
  }
  return JSON.stringify({ status, lastScanAt, foundCount, error });
}
