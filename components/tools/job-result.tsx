import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Body, FileName, Heading } from '@/components/ui/text';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { palette, space } from '@/constants/theme';
import { folderOf, nameOf } from '@/lib/files/paths';
import { openFile, openPicture, share } from '@/services/open-file';
import { saveOutput, type TrackedJob } from '@/stores/jobs';

import { fileCountText, isUnsaved } from './job-status';
import { OutputRow } from './output-row';
import { TOOLS } from './tools';

function Summary({ job }: { job: TrackedJob }) {
  const { outputs, unsaved, protectedLike } = job;
  const place = unsaved ? 'Saved where you chose.' : `Saved in ${OUTPUT_FOLDER}.`;
  const advice = `Not saved yet. In Limited mode you choose where ${outputs.length === 1 ? 'it' : 'each'} goes.`;
  return (
    <Card accent="purple" style={styles.summary}>
      <View style={styles.title}>
        <Icon name={isUnsaved(job) ? 'save-alt' : 'check-circle'} size={32} color={palette.purple} />
        <Heading
          size="xl"
          aria-live="polite"
          style={styles.fill}
        >{`${fileCountText(outputs.length)} ready`}</Heading>
      </View>
      {outputs.length === 1 && <FileName numberOfLines={4}>{nameOf(outputs[0]!)}</FileName>}
      <Body size="md" maxFontSizeMultiplier={1.6}>
        {isUnsaved(job) ? advice : place}
      </Body>
      {protectedLike && (
        <Body
          size="md"
          maxFontSizeMultiplier={1.6}
        >{`Protected by the same password as "${protectedLike}".`}</Body>
      )}
      {job.notes.map((note) => (
        <Body key={note} size="md" maxFontSizeMultiplier={1.6}>
          {note}
        </Body>
      ))}
    </Card>
  );
}

export function JobResult({ job }: { job: TrackedJob }) {
  const { id, kind, outputs, unsaved } = job;
  const first = outputs[0]!;
  const isSingle = outputs.length === 1;
  const arePictures = kind === 'pdf2img';
  const open = arePictures ? openPicture : openFile;
  const showInFolder = () =>
    router.push({
      pathname: '/folder',
      params: { path: folderOf(first), view: arePictures ? 'pictures' : 'documents' },
    });

  // What is done with the whole result stays in sight, however many files it has.
  const footer = (isSingle || !unsaved) && (
    <ButtonRow>
      {isSingle && (
        <>
          <Button variant="outlined" label="Share" onPress={() => share(first)} />
          <Button variant={isUnsaved(job) ? 'outlined' : 'filled'} label="Open" onPress={() => open(first)} />
        </>
      )}
      {unsaved ? (
        <Button
          variant={isUnsaved(job) ? 'filled' : 'outlined'}
          label="Save as"
          onPress={() => saveOutput(id, first)}
        />
      ) : (
        <Button variant="outlined" label="Show in folder" onPress={showInFolder} />
      )}
    </ButtonRow>
  );
  const renderRow = ({ item: path }: { item: string }) => (
    <OutputRow path={path} onOpen={() => open(path)}>
      {unsaved && (
        <IconButton
          icon={unsaved.includes(path) ? 'save-alt' : 'check'}
          label={`Save ${nameOf(path)}${unsaved.includes(path) ? '' : ' again'}`}
          color={palette.blueDeep}
          onPress={() => saveOutput(id, path)}
        />
      )}
    </OutputRow>
  );

  return (
    <Screen title={TOOLS[kind].title} footer={footer}>
      <FlashList
        tabIndex={0}
        data={isSingle ? [] : outputs}
        ListHeaderComponent={<Summary job={job} />}
        renderItem={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, margin: space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
