import { FailureBoundary } from '@/components/ui/failure-boundary';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { nameOf } from '@/lib/files/paths';
import { FORMATS } from '@/lib/formats/format';
import { share } from '@/services/open-file';

import { CannotOpen } from './cannot-open';
import { Opening } from './opening';
import { useOpenedFile } from './use-opened-file';
import { VIEWERS } from './viewer-for';

export function ViewerScreen({ path }: { path: string }) {
  const { file, failure, fail } = useOpenedFile(path);
  const name = nameOf(path);
  const Viewer = file && VIEWERS[FORMATS[file.format].category];
  // A PDF's toolbar has Share, and so has the screen that explains a failure.
  const offersShare = file && file.format !== 'pdf' && !failure;

  return (
    <Screen
      title={name}
      titleIsName
      actions={offersShare && <IconButton icon="share" label="Share" onPress={() => share(path)} />}
    >
      {failure ? (
        <CannotOpen path={path} failure={failure} />
      ) : Viewer ? (
        <FailureBoundary key={file.modifiedAt} onFailure={fail}>
          <Viewer path={path} name={name} format={file.format} sizeBytes={file.sizeBytes} onFailure={fail} />
        </FailureBoundary>
      ) : (
        <Opening />
      )}
    </Screen>
  );
}
