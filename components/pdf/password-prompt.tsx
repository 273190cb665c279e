import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import { FileName } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PASSWORD_TRIES } from '@/constants/pdf-view-limits';
import { PasswordError } from '@/lib/pdf/password-error';
import { CannotOpenError } from '@/lib/utils/errors';

interface PasswordPromptProps {
  /** The file's name. */
  name: string;
  /** Resolves to whether the password is right. If it is, the caller unmounts the prompt. */
  onTry: (password: string) => Promise<boolean>;
  /** The last try was wrong, or `onTry` failed. */
  onFailure: (error: unknown) => void;
  onCancel: () => void;
}

/** Give it a `key` for each file, since it counts the tries. */
export function PasswordPrompt({ name, onTry, onFailure, onCancel }: PasswordPromptProps) {
  const [password, setPassword] = useState('');
  const [triesLeft, setTriesLeft] = useState(PASSWORD_TRIES);
  const [isChecking, setIsChecking] = useState(false);

  function submit() {
    if (password === '' || isChecking) return;
    setIsChecking(true);
    onTry(password).then((isRight) => {
      if (isRight) return;
      if (triesLeft === 1)
        return onFailure(
          new CannotOpenError(`The password was wrong ${PASSWORD_TRIES} times.`, new PasswordError('wrong')),
        );
      setTriesLeft(triesLeft - 1);
      setPassword('');
      setIsChecking(false);
    }, onFailure);
  }

  const triesLeftText = triesLeft === 1 ? '1 try left.' : `${triesLeft} tries left.`;
  return (
    <Dialog
      title="Password needed"
      ignoresTapOutside
      onDismiss={onCancel}
      actions={
        <>
          <Button compact variant="outlined" label="Cancel" onPress={onCancel} />
          <Button compact label="Unlock" disabled={password === '' || isChecking} onPress={submit} />
        </>
      }
    >
      <FileName>{name}</FileName>
      <TextField
        label="Password"
        hint="The app doesn't keep the password."
        value={password}
        error={triesLeft < PASSWORD_TRIES ? `Wrong password. ${triesLeftText}` : null}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {isChecking && <ProgressBar label="Checking the password" />}
    </Dialog>
  );
}
