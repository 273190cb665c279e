import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '@/constants/theme';

import { AboveKeyboard } from './above-keyboard';
import { Card } from './card';
import { Body, Heading } from './text';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {/* A dialog is a window of its own. Its root is above the ScrollView, which would else take a pen's stroke. */}
      <GestureHandlerRootView>
        <AboveKeyboard style={styles.scrim}>
          {!ignoresTapOutside && (
            <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
          )}
          <Card style={[styles.card, { marginTop: top + space.md, marginBottom: bottom + space.md }]}>
            {titleIsName ? (
              <Body role="heading" bold numberOfLines={3}>
                {title}
              </Body>
            ) : (
              <Heading size="xl">{title}</Heading>
            )}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </Card>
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
  card: { width: '100%', maxWidth: 440, flexShrink: 1, gap: space.md },
  scroll: { flexGrow: 0 },
  content: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
