import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileCount } from '@/components/bulk/wording';
import { RenameFileDialog } from '@/components/library/rename-dialog';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Body, FileName, Heading } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { palette, space } from '@/constants/theme';
import { folderOf, nameOf } from '@/lib/files/paths';
import { formatSize } from '@/lib/utils/format';
import { folders } from '@/platform/folders';
import { folderLabel } from '@/services/locations';
import { openFile, openPicture, share } from '@/services/open-file';
import { followOutputs, saveOutput, type TrackedJob } from '@/stores/jobs';

import { isUnsaved } from './job-status';
import { OutputRow } from './output-row';
import { ShareAll } from './share-all';
import { openOutputFolder, TOOLS } from './tools';
import { useFileSizes } from './use-file-sizes';

function placeText(job: TrackedJob, paths: string[]): string {
  if (isUnsaved(job))
    return `Not saved yet. In Limited mode you choose where ${paths.length === 1 ? 'it' : 'each'} goes.`;
  if (job.unsaved) return 'Saved where you chose.';
  const places = [...new Set(paths.map(folderOf))];
  return `Saved in ${places.map((place) => (place === folders.output() ? OUTPUT_FOLDER : folderLabel(place))).join(', ')}.`;
}

interface SummaryProps {
  job: TrackedJob;
  paths: string[];
  sizeBytes: number;
  /** Given for a single file that can be renamed. */
  onRename?: () => void;
}

function Summary({ job, paths, sizeBytes, onRename }: SummaryProps) {
  const title = `${fileCount(paths.length)} ready`;
  useAnnouncement([title, ...job.notes].join('. '));
  const size = sizeBytes > 0 ? [formatSize(sizeBytes) + (paths.length > 1 ? ' in all' : '')] : [];
  return (
    <Card accent="purple" style={styles.summary}>
      <View style={styles.title}>
        <Icon name={isUnsaved(job) ? 'save-alt' : 'check-circle'} size={32} color={palette.purple} />
        <Heading size="xl" style={styles.fill}>
          {title}
        </Heading>
      </View>
      {paths.length === 1 && <FileName numberOfLines={4}>{nameOf(paths[0]!)}</FileName>}
      {[...size, placeText(job, paths), ...job.notes].map((line) => (
        <Body key={line} size="md" maxFontSizeMultiplier={1.6}>
          {line}
        </Body>
      ))}
      {onRename && (
        <Button
          compact
          variant="outlined"
          icon="edit"
          label="Rename"
          onPress={onRename}
          style={styles.rename}
        />
      )}
    </Card>
  );
}

export function JobResult({ job }: { job: TrackedJob }) {
  const { id, kind, outputs, unsaved } = job;
  const sizes = useFileSizes(outputs);
  const [renamed, setRenamed] = useState<string>();
  const paths = outputs.filter((path) => sizes.get(path) !== null);
  const [first] = paths;
  const { title } = TOOLS[kind];
  if (first === undefined) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="search-off"
          title="No longer there"
          message="What this job made was moved or deleted."
        />
      </Screen>
    );
  }

  const isSingle = paths.length === 1;
  const arePictures = kind === 'pdf2img';
  const open = arePictures ? openPicture : openFile;
  const showInFolder = () => openOutputFolder(arePictures ? 'pictures' : 'documents', folderOf(first));

  // What is done with the whole result stays in sight, however many files it has.
  const footer = (
    <ButtonRow>
      {isSingle && (
        <>
          <Button variant="outlined" label="Share" onPress={() => share(first)} />
          <Button
            variant={isUnsaved(job) ? 'outlined' : 'filled'}
            label="Open"
            takesSecondTap="never"
            onPress={() => open(first)}
          />
        </>
      )}
      {!unsaved && (
        <Button variant="outlined" label="Show in folder" takesSecondTap="never" onPress={showInFolder} />
      )}
      {unsaved && isSingle && (
        <Button
          variant={isUnsaved(job) ? 'filled' : 'outlined'}
          label="Save as"
          onPress={() => saveOutput(id, first)}
        />
      )}
      {!isSingle && <ShareAll paths={paths} />}
    </ButtonRow>
  );
  // In Limited mode, "save as" names the file.
  const renderRow = ({ item: path }: { item: string }) => (
    <OutputRow path={path} sizeBytes={sizes.get(path)} onOpen={() => open(path)}>
      {unsaved ? (
        <IconButton
          icon={unsaved.includes(path) ? 'save-alt' : 'check'}
          label={`Save ${nameOf(path)}${unsaved.includes(path) ? '' : ' again'}`}
          color={palette.blueDeep}
          onPress={() => saveOutput(id, path)}
        />
      ) : (
        <IconButton
          icon="edit"
          label={`Rename ${nameOf(path)}`}
          color={palette.blueDeep}
          onPress={() => setRenamed(path)}
        />
      )}
    </OutputRow>
  );

  return (
    <Screen title={title} footer={footer}>
      <FlashList
        tabIndex={0}
        data={isSingle ? [] : paths}
        ListHeaderComponent={
          <Summary
            job={job}
            paths={paths}
            sizeBytes={paths.reduce((sum, path) => sum + (sizes.get(path) ?? 0), 0)}
            onRename={isSingle && !unsaved ? () => setRenamed(first) : undefined}
          />
        }
        renderItem={renderRow}
      />
      {renamed && (
        <RenameFileDialog
          path={renamed}
          onRenamed={(newPath) => followOutputs(new Map([[renamed, newPath]]))}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, margin: space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  rename: { alignSelf: 'flex-start' },
});
