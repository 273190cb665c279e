import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '@/constants/theme';

import { AboveKeyboard } from './above-keyboard';
import { ButtonRow } from './button';
import { Card } from './card';
import { Pressable } from './pressable';
import { FileName, Heading } from './text';
import { IsWindowShown } from './text-field';

interface DialogProps {
  title: string;
  /** The title is a file's name, which keeps its case. */
  titleIsName?: boolean;
  /** Back, or a tap outside. */
  onDismiss: () => void;
  children?: ReactNode;
  /** Compact buttons, the main one last. */
  actions?: ReactNode;
  /** For a dialog with typed text, which a stray tap must not lose. */
  ignoresTapOutside?: boolean;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, titleIsName, onDismiss, children, actions, ignoresTapOutside }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onDismiss}
    >
      {/* A dialog is a window of its own. Its root is above the ScrollView, which would otherwise take a pen's stroke. */}
      <GestureHandlerRootView>
        <AboveKeyboard style={styles.scrim}>
          <Card style={[styles.card, { marginTop: top + space.md, marginBottom: bottom + space.md }]}>
            {/* The title scrolls too, which leaves a field more room above the keyboard. */}
            <ScrollView
              // Focusable for keyboard scrolling, but only after opening, so that a field keeps the first focus.
              tabIndex={isLaidOut ? 0 : undefined}
              onLayout={() => setIsLaidOut(true)}
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {titleIsName ? (
                <FileName role="heading" numberOfLines={3}>
                  {title}
                </FileName>
              ) : (
                <Heading size="xl">{title}</Heading>
              )}
              <IsWindowShown value={isShown}>{children}</IsWindowShown>
            </ScrollView>
            {actions && <ButtonRow>{actions}</ButtonRow>}
          </Card>
          {/* After the card, since a browser gives the focus to whatever comes first. */}
          {!ignoresTapOutside && (
            <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
          )}
        </AboveKeyboard>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: palette.scrim,
  },
  card: { zIndex: 1, width: '100%', maxWidth: 440, flexShrink: 1, gap: space.md },
  // The scroll bar runs in the card's padding, clear of the content.
  scroll: { flexGrow: 0, marginRight: -space.md, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: space.md, paddingRight: space.md },
});
