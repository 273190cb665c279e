import { rankGroups } from '@/lib/duplicates/rank';
import { deletionsIn } from '@/lib/duplicates/selection';
import { folders } from '@/platform/folders';
import { refreshDuplicates } from '@/services/duplicates';
import { useDuplicates } from '@/stores/duplicates';
import { useLibrary } from '@/stores/library';

export async function rankedDuplicates() {
  await refreshDuplicates();
  const { userData, volumes } = useLibrary.getState();
  return rankGroups(useDuplicates.getState().groups, userData, {
    primary: folders.primaryVolume(),
    mounted: volumes,
  });
}

export const suggestedDeletions = async () =>
  (await rankedDuplicates()).flatMap((group) => deletionsIn(group, useLibrary.getState().userData));
