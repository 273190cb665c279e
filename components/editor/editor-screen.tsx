import { PasswordPrompt } from '@/components/pdf/password-prompt';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { goBack, Screen } from '@/components/ui/screen';
import { CannotOpen } from '@/components/viewers/cannot-open';
import { Opening } from '@/components/viewers/opening';
import { usePauseBackgroundWork } from '@/hooks/use-pause-background-work';
import { nameOf } from '@/lib/files/paths';
import { formatSize } from '@/lib/utils/format';

import { EDITOR_MODES } from './modes';
import { useEditSession } from './use-edit-session';
import { Workspace } from './workspace';

interface EditorScreenProps {
  path: string;
  mode: string | undefined;
  page: number;
}

export default function EditorScreen({ path, mode, page }: EditorScreenProps) {
  usePauseBackgroundWork();
  const opening = useEditSession(path);
  const name = nameOf(path);

  if (opening.stage === 'ready') {
    const firstMode = EDITOR_MODES.find((known) => known.mode === mode)?.mode ?? 'edit';
    return <Workspace session={opening.session} firstMode={firstMode} firstPage={page} />;
  }

  return (
    <Screen title={name} titleIsName>
      {opening.stage === 'loading' && <Opening fraction={opening.fraction} />}
      {opening.stage === 'failed' && <CannotOpen path={path} failure={opening.error} />}
      {opening.stage === 'locked' && (
        <PasswordPrompt name={name} onTry={opening.tryPassword} onFailure={opening.fail} onCancel={goBack} />
      )}
      {opening.stage === 'large' && (
        <ConfirmDialog
          title="A very large file"
          message={`This PDF takes ${formatSize(opening.sizeBytes)}. Editing it can be slow, and the phone may run out of memory.`}
          confirmLabel="Edit anyway"
          onConfirm={opening.proceed}
          onCancel={goBack}
        />
      )}
    </Screen>
  );
}
