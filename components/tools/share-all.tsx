import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { MenuItem } from '@/components/ui/menu-item';
import { Body } from '@/components/ui/text';
import { MAX_SHARED_FILES } from '@/constants/share-limits';
import { shareFiles } from '@/platform/share';
import { showError } from '@/stores/notices';

const share = (paths: string[]) => void shareFiles(paths).catch(showError);

/** Shares the files in one sheet or, where they are too many for that, part by part. */
export function ShareAll({ paths }: { paths: string[] }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const starts = Array.from(
    { length: Math.ceil(paths.length / MAX_SHARED_FILES) },
    (_, part) => part * MAX_SHARED_FILES,
  );
  const close = () => setIsChoosing(false);
  return (
    <>
      <Button label="Share all" onPress={() => (starts.length > 1 ? setIsChoosing(true) : share(paths))} />
      {isChoosing && (
        <Dialog
          title="Share in parts"
          onDismiss={close}
          actions={<Button compact label="Done" onPress={close} />}
        >
          <Body size="md">{`At most ${MAX_SHARED_FILES} files can be shared at once.`}</Body>
          {starts.map((start) => {
            const part = paths.slice(start, start + MAX_SHARED_FILES);
            const label =
              part.length === 1 ? `File ${start + 1}` : `Files ${start + 1} to ${start + part.length}`;
            return <MenuItem key={start} icon="share" label={label} onPress={() => share(part)} />;
          })}
        </Dialog>
      )}
    </>
  );
}
