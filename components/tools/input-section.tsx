import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentChooser } from '@/components/library/document-chooser';
import { PasswordPrompt } from '@/components/pdf/password-prompt';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption, ErrorText } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { MAX_IMAGES } from '@/constants/tool-limits';
import { nameOf } from '@/lib/files/paths';
import type { JobKind } from '@/lib/jobs/job';
import { messageOf } from '@/lib/utils/errors';

import { InputList } from './input-list';
import type { ToolInput, ToolInputs } from './use-tool-inputs';

interface InputSectionProps {
  kind: Exclude<JobKind, 'create'>;
  chosen: ToolInputs;
  onScan: () => void;
  onEdit: (input: ToolInput) => void;
}

/** The first step of a tool: its files, and the button that adds to them. */
export function InputSection({ kind, chosen, onScan, onEdit }: InputSectionProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { inputs, checking, locked, failures } = chosen;
  const variant = inputs.length === 0 ? 'filled' : 'outlined';
  const takesNoMore = inputs.length >= MAX_IMAGES || checking !== undefined;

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
        disabled={checking !== undefined}
        onPress={() => setIsChoosing(true)}
      />
    );
  }

  return (
    <View style={styles.section}>
      {failures.map((failure, index) => (
        <ErrorText key={index}>{messageOf(failure)}</ErrorText>
      ))}
      {inputs.length > 0 && (
        <InputList
          inputs={inputs}
          onChange={chosen.setInputs}
          onEdit={kind === 'scan' ? onEdit : undefined}
        />
      )}
      {checking && !locked && (
        <>
          <Caption numberOfLines={1}>{`Reading ${checking}`}</Caption>
          <ProgressBar label="Reading the file" />
        </>
      )}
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
            void chosen.addDocuments(paths);
          }}
        />
      )}
      {locked && <PasswordPrompt key={locked.path} name={nameOf(locked.path)} {...locked} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
