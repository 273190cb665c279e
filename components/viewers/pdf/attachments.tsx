import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption, FileName } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { isDocumentName } from '@/lib/catalog/document';
import { safeOfferedName } from '@/lib/files/names';
import type { Attachment } from '@/lib/pdf/engine/protocol';
import { reportIfBug } from '@/lib/utils/errors';
import { formatSize } from '@/lib/utils/format';
import { fileSystem } from '@/platform/file-system';
import { removeIfTemporary, temporaryFolder } from '@/platform/temporary-files';
import { openFile, share } from '@/services/open-file';
import { showError } from '@/stores/notices';

import type { OpenPdf } from './use-pdf-content';

const RANGE_BYTES = 512 * 1024;

interface AttachmentsProps {
  attachments: readonly Attachment[];
  open: OpenPdf;
}

async function copyAttachment(
  open: OpenPdf,
  index: number,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  const { source } = (await (await open(signal)).attachments())[index]!;
  await fileSystem.write(path, await source.read(0, RANGE_BYTES));
  for (let offset = RANGE_BYTES; offset < source.sizeBytes; offset += RANGE_BYTES)
    await fileSystem.append(path, await source.read(offset, RANGE_BYTES));
}

/** A strip above the pages, which leads to the files attached to a PDF. */
export function Attachments({ attachments, open }: AttachmentsProps) {
  const [isListed, setListed] = useState(false);
  const [copying, setCopying] = useState<AbortController>();
  // A protected PDF's attachments must not stay on the phone unprotected.
  const [copies] = useState(() => new Set<string>());
  useEffect(() => () => void removeIfTemporary(copies).catch(reportIfBug), [copies]);

  function dismiss() {
    copying?.abort();
    setCopying(undefined);
    setListed(false);
  }

  async function withCopy(index: number, action: (path: string) => void) {
    if (copying) return;
    const closing = new AbortController();
    setCopying(closing);
    try {
      const path = `${await temporaryFolder()}/${safeOfferedName(attachments[index]!.name)}`;
      copies.add(path);
      await copyAttachment(open, index, path, closing.signal);
      if (!closing.signal.aborted) action(path);
    } catch (error) {
      if (!closing.signal.aborted) showError(error);
    }
    if (!closing.signal.aborted) dismiss();
    closing.abort();
  }

  const label = attachments.length === 1 ? '1 attached file' : `${attachments.length} attached files`;
  return (
    <View style={styles.strip}>
      <Button compact variant="plain" icon="attach-file" label={label} onPress={() => setListed(true)} />
      {isListed && (
        <Dialog
          title="Attached files"
          onDismiss={dismiss}
          actions={<Button compact variant="outlined" label="Cancel" onPress={dismiss} />}
        >
          {attachments.map(({ name, sizeBytes }, index) => (
            <View key={index} style={styles.row}>
              <Pressable
                role="button"
                aria-label={`${name}, ${formatSize(sizeBytes)}`}
                onPress={() => withCopy(index, isDocumentName(name) ? openFile : share)}
                style={({ pressed }) => [styles.file, pressed && styles.pressed]}
              >
                <FileName numberOfLines={2}>{name}</FileName>
                <Caption>{formatSize(sizeBytes)}</Caption>
              </Pressable>
              <IconButton icon="share" label={`Share ${name}`} onPress={() => withCopy(index, share)} />
            </View>
          ))}
          {copying && <ProgressBar label="Reading the attached file" />}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: border.thin, borderBottomColor: palette.blue },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  file: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { backgroundColor: palette.hairline },
});
