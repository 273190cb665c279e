import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { border, palette, space } from '@/constants/theme';

import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './icon-button';
import { BottomBar } from './notice-area';
import { FileName, Heading } from './text';

/** The header is always visible, so it leaves most of large text's room to the content. */
const TITLE_GROWTH = 1.3;

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** The white ground, clear of the system's bars and of the keyboard. */
export function Ground({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.ground}>
      <AboveKeyboard style={styles.fill}>{children}</AboveKeyboard>
    </SafeAreaView>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** The title is a file's or folder's name, which keeps its case. */
  titleIsName?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  onBack?: () => void;
  /** The header is that of a mode, which a cross with this label ends. */
  closeLabel?: string;
}

export function ScreenHeader({
  title,
  titleIsName,
  actions,
  onBack = goBack,
  closeLabel,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {closeLabel ? (
        <IconButton icon="close" label={closeLabel} onPress={onBack} />
      ) : (
        <IconButton icon="arrow-back" label="Back" takesSecondTap="always" onPress={onBack} />
      )}
      {titleIsName ? (
        <FileName role="heading" maxFontSizeMultiplier={TITLE_GROWTH} style={styles.title}>
          {title}
        </FileName>
      ) : (
        <Heading size="xl" numberOfLines={2} maxFontSizeMultiplier={TITLE_GROWTH} style={styles.title}>
          {title}
        </Heading>
      )}
      {actions}
    </View>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** Takes the place of the usual header. */
  header?: ReactNode;
  /** Pads the content, spaces its parts and lets it scroll. */
  scrolls?: boolean;
  /** Stays visible below the content: the screen's main button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, scrolls, footer, children, ...usualHeader }: ScreenProps) {
  return (
    <Ground>
      {header || <ScreenHeader {...usualHeader} />}
      {scrolls ? (
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <BottomBar style={styles.footer}>{footer}</BottomBar>}
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  title: { flex: 1, marginRight: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderBottomWidth: border.thick,
    borderBottomColor: palette.blue,
  },
  content: { gap: space.lg, padding: space.md, paddingBottom: space.xl },
  footer: {
    gap: space.md - space.xs,
    padding: space.md,
    borderTopWidth: border.thin,
    borderTopColor: palette.hairline,
  },
});
