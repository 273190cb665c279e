import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Body, Heading } from '@/components/ui/text';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { palette, space } from '@/constants/theme';
import { folderOf, nameOf } from '@/lib/files/paths';
import { saveOutput, type TrackedJob } from '@/stores/jobs';

import { fileCountText } from './job-status';
import { OutputList, share } from './output-list';
import { TOOLS } from './tools';

function Summary({ job }: { job: TrackedJob }) {
  const { outputs, unsaved, protectedLike } = job;
  const isUnsaved = unsaved !== undefined && unsaved.length > 0;
  const place = unsaved ? 'Saved where you chose.' : `Saved in ${OUTPUT_FOLDER}.`;
  return (
    <Card accent="purple" style={styles.summary}>
      <Icon name={isUnsaved ? 'save-alt' : 'check-circle'} size={40} color={palette.purple} />
      <Heading size="xl" aria-live="polite">{`${fileCountText(outputs.length)} ready`}</Heading>
      {outputs.length === 1 && <Body bold>{nameOf(outputs[0]!)}</Body>}
      <Body size="md">
        {isUnsaved ? 'Not saved yet. In Limited mode, choose where each file goes with Save as.' : place}
      </Body>
      {protectedLike && <Body size="md">{`Protected by the same password as "${protectedLike}".`}</Body>}
    </Card>
  );
}

export function JobResult({ job }: { job: TrackedJob }) {
  const { id, kind, outputs, unsaved } = job;
  const first = outputs[0]!;
  const isSingle = outputs.length === 1;
  const showInFolder = () =>
    router.push(
      kind === 'pdf2img' ? '/tools/exported' : { pathname: '/folder', params: { path: folderOf(first) } },
    );

  const header = (open: (path: string) => void) => (
    <View style={styles.header}>
      <Summary job={job} />
      {isSingle && (
        <>
          {unsaved && <Button icon="save-alt" label="Save as" onPress={() => saveOutput(id, first)} />}
          <Button
            look={unsaved ? 'outlined' : 'filled'}
            icon="open-in-new"
            label="Open"
            onPress={() => open(first)}
          />
          <Button look="outlined" icon="share" label="Share" onPress={() => share(first)} />
        </>
      )}
      {!unsaved && <Button look="outlined" icon="folder" label="Show in folder" onPress={showInFolder} />}
    </View>
  );
  const saveButton = (path: string) =>
    unsaved && (
      <IconButton
        icon={unsaved.includes(path) ? 'save-alt' : 'check'}
        label={`Save ${nameOf(path)}`}
        onPress={() => saveOutput(id, path)}
      />
    );

  return (
    <Screen title={TOOLS[kind].title}>
      <OutputList paths={isSingle ? [] : outputs} header={header} action={saveButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, padding: space.md },
  summary: { gap: space.sm, marginBottom: space.sm },
});
