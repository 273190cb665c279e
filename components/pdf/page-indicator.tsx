import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { FormDialog } from '@/components/ui/form-dialog';
import { TextField } from '@/components/ui/text-field';

interface PageIndicatorProps {
  page: number;
  pageCount: number;
  onGoTo: (page: number) => void;
}

function GoToPageDialog({ pageCount, onGoTo, onClose }: PageIndicatorProps & { onClose: () => void }) {
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);

  function go() {
    const page = Number(input);
    if (!Number.isInteger(page) || page < 1 || page > pageCount)
      return setError(`Type a number from 1 to ${pageCount}.`);
    onClose();
    onGoTo(page);
  }

  return (
    <FormDialog
      title="Go to page"
      hasInput={false}
      submitLabel="Go"
      canSubmit
      onSubmit={go}
      onClose={onClose}
    >
      <TextField
        label="Page number"
        hint={`From 1 to ${pageCount}`}
        value={input}
        error={error}
        inputMode="numeric"
        returnKeyType="go"
        autoFocus
        onChangeText={setInput}
        onSubmitEditing={go}
      />
    </FormDialog>
  );
}

/** "n / total", which opens Go to page. */
export function PageIndicator(props: PageIndicatorProps) {
  const [isAsking, setIsAsking] = useState(false);
  const label = `${props.page} / ${props.pageCount}`;
  return (
    <>
      <Button
        compact
        variant="outlined"
        label={label}
        description={`Page ${label}. Go to page`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <GoToPageDialog {...props} onClose={() => setIsAsking(false)} />}
    </>
  );
}
