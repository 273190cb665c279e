import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Body, Caption, FileName } from '@/components/ui/text';
import type { BulkResult } from '@/lib/bulk/run-bulk';
import { nameOf } from '@/lib/files/paths';

import { fileCount, VERBS } from './wording';

/** An ejected card can fail thousands of files, too many to draw at once. */
const PAGE_SIZE = 50;

interface FailuresDialogProps {
  verb: keyof typeof VERBS;
  result: BulkResult;
  onClose: () => void;
}

export function FailuresDialog({
  verb,
  result: { done, failures, wasCancelled },
  onClose,
}: FailuresDialogProps) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Dialog
      title={`${fileCount(failures.length)} not ${VERBS[verb].done}`}
      onDismiss={onClose}
      actions={<Button compact label="Close" onPress={onClose} />}
    >
      {done.length > 0 && (
        <Body>{`${fileCount(done.length)} ${VERBS[verb].done}${wasCancelled ? ' before you cancelled' : ''}.`}</Body>
      )}
      {failures.slice(0, shownCount).map(({ path, message }) => (
        <View key={path}>
          <FileName numberOfLines={3}>{nameOf(path)}</FileName>
          <Caption>{message}</Caption>
        </View>
      ))}
      {failures.length > shownCount && (
        <Button
          compact
          variant="plain"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Dialog>
  );
}
