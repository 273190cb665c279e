import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentChooser } from '@/components/library/document-chooser';
import { PasswordPrompt } from '@/components/pdf/password-prompt';
import { Button } from '@/components/ui/button';
import { Caption } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { MAX_IMAGES } from '@/constants/tool-limits';
import { nameOf } from '@/lib/files/paths';
import type { JobKind } from '@/lib/jobs/job';

import type { ToolInputs } from './use-tool-inputs';

interface AddInputsProps {
  kind: Exclude<JobKind, 'create'>;
  chosen: ToolInputs;
  onScan: () => void;
}

/** The button that adds to a tool's files, and the screens that it opens. */
export function AddInputs({ kind, chosen, onScan }: AddInputsProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { inputs, isBusy, locked } = chosen;
  const variant = inputs.length === 0 ? 'filled' : 'outlined';
  const takesNoMore = inputs.length >= MAX_IMAGES || isBusy;

  function addButton() {
    if (kind === 'scan') {
      return (
        <Button
          variant={variant}
          icon="photo-camera"
          label="Scan pages"
          disabled={takesNoMore}
          onPress={onScan}
        />
      );
    }
    if (kind === 'img2pdf') {
      return (
        <Button
          variant={variant}
          icon="add-photo-alternate"
          label="Add images"
          disabled={takesNoMore}
          onPress={chosen.pickPhotos}
        />
      );
    }
    const first = kind === 'word2pdf' ? 'Choose a Word file' : 'Choose a PDF';
    const label = kind === 'merge' ? 'Add PDFs' : inputs.length === 0 ? first : 'Choose another';
    return (
      <Button
        variant={variant}
        icon={kind === 'merge' ? 'add' : 'folder-open'}
        label={label}
        disabled={isBusy}
        onPress={() => setIsChoosing(true)}
      />
    );
  }

  return (
    <View style={styles.section}>
      {addButton()}
      {inputs[0]?.photo && inputs.length >= MAX_IMAGES && (
        <Caption>{`A PDF takes at most ${MAX_IMAGES} images.`}</Caption>
      )}
      {isChoosing && (
        <DocumentChooser
          category={kind === 'word2pdf' ? 'word' : 'pdf'}
          multiple={kind === 'merge'}
          onCancel={() => setIsChoosing(false)}
          onChoose={(paths) => {
            setIsChoosing(false);
            chosen.addDocuments(paths);
          }}
        />
      )}
      {locked && <PasswordPrompt key={locked.path} name={nameOf(locked.path)} {...locked} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
