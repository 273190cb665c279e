import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { FileMenuButton } from '@/components/library/file-menu-button';
import { forgetPassword } from '@/components/pdf/passwords';
import { FailureBoundary } from '@/components/ui/failure-boundary';
import { IconButton } from '@/components/ui/icon-button';
import { goBack, Screen } from '@/components/ui/screen';
import { usePauseBackgroundWork } from '@/hooks/use-pause-background-work';
import { nameOf } from '@/lib/files/paths';
import { FORMATS } from '@/lib/formats/format';
import { share } from '@/services/open-file';
import { recordPosition } from '@/stores/library';

import { CannotOpen } from './cannot-open';
import { FindArea } from './find/find-area';
import { Opening } from './opening';
import { ReadingPositionContext, usePositionTracker } from './reading-position';
import { useOpenedFile } from './use-opened-file';
import { useSearchResult } from './use-search-result';
import { VIEWERS } from './viewer-for';

export function ViewerScreen({ path }: { path: string }) {
  usePauseBackgroundWork();
  useEffect(() => () => forgetPassword(path), [path]);
  const { file, failure, fail } = useOpenedFile(path);
  const result = useSearchResult();
  const tracker = usePositionTracker(path, result.place);
  const [isFinding, setFinding] = useState(result.request !== undefined);

  function followRename(newPath: string) {
    const position = tracker.latest();
    if (position) void recordPosition(newPath, position);
    router.setParams({ path: newPath, place: undefined, query: undefined, page: undefined });
  }

  const name = nameOf(path);
  const Viewer = file && VIEWERS[FORMATS[file.format].category];
  const isShown = file !== undefined && !failure;
  const actions = (
    <>
      {isShown && <IconButton icon="search" label="Find" onPress={() => setFinding(true)} />}
      {/* A PDF's toolbar has Share, and so has the screen that explains a failure. */}
      {isShown && file.format !== 'pdf' && (
        <IconButton icon="share" label="Share" onPress={() => share(path)} />
      )}
      <FileMenuButton path={path} onRenamed={followRename} onDeleted={goBack} />
    </>
  );

  return (
    <Screen title={name} titleIsName actions={actions}>
      {failure ? (
        <CannotOpen path={path} failure={failure} />
      ) : Viewer ? (
        <ReadingPositionContext value={tracker}>
          <FindArea
            isOpen={isFinding}
            onClose={() => setFinding(false)}
            result={result.request}
            readingPosition={tracker.latest}
            showsLine={file.format === 'pdf'}
          >
            <FailureBoundary key={file.modifiedAt} onFailure={fail}>
              <Viewer
                path={path}
                name={name}
                format={file.format}
                sizeBytes={file.sizeBytes}
                onFailure={fail}
              />
            </FailureBoundary>
          </FindArea>
        </ReadingPositionContext>
      ) : (
        <Opening />
      )}
    </Screen>
  );
}
