import { useState } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Body, Caption } from '@/components/ui/text';

/**
 * A document's text in a scrolling list. On Android a selectable Text takes the focus when it is touched, and
 * the list then scrolls to show all of it. So there a long press opens `plainText` in a dialog for selecting.
 */
export function SelectableText({ plainText, ...props }: TextProps & { plainText: string }) {
  const [selecting, setSelecting] = useState<string>();
  if (Platform.OS !== 'android') return <Text selectable {...props} />;
  const close = () => setSelecting(undefined);
  return (
    <>
      {/* Without a role, TalkBack would call a pressable Text a link. */}
      <Text
        accessibilityRole="text"
        onLongPress={() => setSelecting(plainText.trim() && plainText)}
        {...props}
      />
      {!!selecting && (
        <Dialog
          title="Select text"
          onDismiss={close}
          actions={<Button compact variant="outlined" label="Close" onPress={close} />}
        >
          <Caption size="md">Hold a word to select and copy.</Caption>
          <Body selectable>{selecting}</Body>
        </Dialog>
      )}
    </>
  );
}
