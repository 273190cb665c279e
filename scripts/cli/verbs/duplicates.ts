import { parseArgs } from 'node:util';

import { rankGroups } from '@/lib/duplicates/rank';
import { deletionsIn } from '@/lib/duplicates/selection';
import { Pacer } from '@/lib/utils/pacer';
import { folders } from '@/platform/folders';
import { deleteCopies, refreshDuplicates } from '@/services/duplicates';
import { useDuplicates } from '@/stores/duplicates';

import { startApp } from '../state';
import { usageError } from '../verb';

export const usage = 'duplicates --state DIR [--delete-copies]';

export async function run(args: string[]): Promise<string> {
  const options = { state: { type: 'string' }, 'delete-copies': { type: 'boolean' } } as const;
  const { values } = parseArgs({ args, options });
  if (!values.state) throw usageError(usage);

  const { index } = await startApp(values.state);
  await refreshDuplicates();
  const volumes = { primary: folders.primaryVolume(), mounted: index.history.mounted };
  const groups = rankGroups(useDuplicates.getState().groups, index.userData, volumes);

  if (values['delete-copies']) {
    const deletions = groups.flatMap((group) => deletionsIn(group, index.userData));
    const { failures } = await deleteCopies(deletions, { pacer: new Pacer() });
    for (const { path, message } of failures) console.error(`"${path}" was not deleted. ${message}`);
    if (failures.length > 0) process.exitCode = 1;
  }
  return JSON.stringify(
    groups.map(({ files, sizeBytes }) => {
      const [keep, ...copies] = files.map(({ path }) => path);
      return { keep, copies, sizeBytes };
    }),
  );
}
