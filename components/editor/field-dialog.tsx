import { useState } from 'react';

import { ChoiceGroup } from '@/components/ui/choice-group';
import { FormDialog } from '@/components/ui/form-dialog';
import { ErrorText } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { FormField } from '@/lib/pdf/edit/edit-op';

import { useSubmission } from './use-submission';

interface FieldDialogProps {
  /** A text field or a list. */
  field: FormField;
  /** If it fails, the dialog stays and says why. */
  onSubmit: (value: string) => Promise<void>;
  onClose: () => void;
}

export function FieldDialog({ field, onSubmit, onClose }: FieldDialogProps) {
  const { label, options, takesText, isMultiline, maxLength } = field;
  const [value, setValue] = useState(field.value);
  const { problem, isBusy, submit } = useSubmission(onSubmit, onClose);
  const finish = (final: string) => (final === field.value ? onClose() : submit(final));

  return (
    <FormDialog
      title="Fill in"
      hasInput={value !== field.value}
      canSubmit={!isBusy}
      onSubmit={() => finish(value)}
      onClose={onClose}
    >
      {takesText ? (
        <TextField
          label={label}
          hint={maxLength ? `At most ${maxLength} characters` : undefined}
          value={value}
          error={problem}
          multiline={isMultiline}
          autoFocus={options.length === 0}
          submitBehavior={isMultiline ? 'newline' : 'submit'}
          onChangeText={setValue}
          onSubmitEditing={isMultiline ? undefined : () => finish(value)}
        />
      ) : (
        problem && <ErrorText>{problem}</ErrorText>
      )}
      {options.length > 0 && (
        <ChoiceGroup
          label={takesText ? 'Or choose' : label}
          choices={options}
          value={value}
          onChange={finish}
        />
      )}
    </FormDialog>
  );
}
