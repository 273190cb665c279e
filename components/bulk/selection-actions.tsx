import { router } from 'expo-router';
import { useState } from 'react';

import { unstarWithUndo } from '@/components/library/favorites';
import { Toolbar, ToolbarItem } from '@/components/ui/toolbar';
import { everySelected, selectedPaths, type Selection } from '@/lib/lists/selection';
import { shareFiles } from '@/platform/share';
import { deleteFiles, moveFiles } from '@/services/bulk-actions';
import { shortFolderLabel } from '@/services/locations';
import { isRecentCopy, setFavorites, useLibrary } from '@/stores/library';
import { showError, showNotice } from '@/stores/notices';
import { stopChoosing, useSelection } from '@/stores/selection';

import { DeleteConfirmation } from './delete-confirmation';
import { FolderChooser } from './folder-chooser';
import { useBulkAction } from './use-bulk-action';
import { useIsChoosing } from './use-is-choosing';
import { fileCount } from './wording';

async function star(paths: string[]): Promise<void> {
  await setFavorites(paths, true);
  showNotice(`${fileCount(paths.length)} added to Favorites.`);
}

function Actions({ selection, run }: { selection: Selection; run: ReturnType<typeof useBulkAction>['run'] }) {
  const [step, setStep] = useState<'move' | 'delete'>();
  const userData = useLibrary((library) => library.userData);
  const { count } = selection;
  const disabled = count === 0;
  const areFavorites = !disabled && everySelected(selection, ({ path }) => !!userData.get(path)?.isFavorite);
  const areCopies = !disabled && everySelected(selection, ({ path }) => isRecentCopy(path));
  const canMerge = count > 1 && everySelected(selection, ({ category }) => category === 'pdf');
  const paths = () => selectedPaths(selection);

  const close = () => setStep(undefined);
  const runAndStop = (...action: Parameters<typeof run>) => {
    close();
    void run(...action).then((result) => result && stopChoosing());
  };
  const move = (folder: string) =>
    runAndStop('move', count, (work) => moveFiles(paths(), folder, work), `to ${shortFolderLabel(folder)}`);
  const merge = () =>
    router.push({ pathname: '/tools/[kind]', params: { kind: 'merge', paths: JSON.stringify(paths()) } });

  return (
    <>
      <Toolbar role="toolbar">
        <ToolbarItem
          icon="share"
          label="Share"
          disabled={disabled}
          onPress={() => shareFiles(paths()).catch(showError)}
        />
        <ToolbarItem
          icon={areFavorites ? 'star' : 'star-border'}
          label={areFavorites ? 'Unstar' : 'Favorite'}
          disabled={disabled}
          onPress={() => (areFavorites ? unstarWithUndo : star)(paths()).then(stopChoosing, showError)}
        />
        {!areCopies && (
          <ToolbarItem
            icon="drive-file-move"
            label="Move"
            disabled={disabled}
            onPress={() => setStep('move')}
          />
        )}
        {canMerge && <ToolbarItem icon="merge-type" label="Merge" onPress={merge} />}
        <ToolbarItem
          danger
          icon="delete"
          label="Delete"
          disabled={disabled}
          onPress={() => setStep('delete')}
        />
      </Toolbar>
      {step === 'move' && (
        <FolderChooser title={`Move ${fileCount(count)}`} onChoose={move} onCancel={close} />
      )}
      {step === 'delete' && (
        <DeleteConfirmation
          selection={selection}
          onConfirm={() => runAndStop('delete', count, (work) => deleteFiles(paths(), work))}
          onCancel={close}
        />
      )}
    </>
  );
}

/** The bar of actions on the chosen files. Keep it mounted, since it reports failures after the choosing has ended. */
export function SelectionActions() {
  const isChoosing = useIsChoosing();
  const selection = useSelection((state) => (isChoosing ? state.selection : null));
  const { run, dialog } = useBulkAction();
  return (
    <>
      {selection && <Actions selection={selection} run={run} />}
      {dialog}
    </>
  );
}
