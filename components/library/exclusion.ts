import { fileCount } from '@/components/bulk/wording';
import { nameOf } from '@/lib/files/paths';
import { showError, showNotice, showUndo } from '@/stores/notices';
import { countListedUnder, excludedAncestorOf, setFolderExcluded } from '@/stores/scan';

export function excludeFolder(folder: string): void {
  const message = `“${nameOf(folder)}” is excluded, which hides ${fileCount(countListedUnder(folder))}.`;
  showUndo(message, () => setFolderExcluded(folder, false));
  setFolderExcluded(folder, true).catch(showError);
}

export function includeFolder(folder: string): void {
  setFolderExcluded(folder, false).catch(showError);
  const parent = excludedAncestorOf(folder);
  if (parent)
    showNotice(`“${nameOf(folder)}” stays hidden, because “${nameOf(parent)}” is excluded too.`, {
      label: 'Include both',
      onPress: () => includeFolder(parent),
    });
}
