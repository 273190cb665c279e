import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { border, hardShadow, palette, space } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Body, Heading } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
  large?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The icon is hidden in a window lower than this, divided by the font scale. */
const LEAST_HEIGHT_FOR_EMBLEM = 580;

/** Fills a screen that has nothing else to show: an empty list, an error, a question. */
export function EmptyState({ icon, title, message, children, large, refreshControl }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= LEAST_HEIGHT_FOR_EMBLEM;
  const emblem = large ? 120 : 80;
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.page, isRoomy && styles.roomy]}
    >
      {isRoomy && (
        <View style={[styles.emblem, { width: emblem, height: emblem }]}>
          <Icon name={icon} size={emblem / 2} color={palette.blueDeep} />
        </View>
      )}
      <Heading size={large ? 'display' : 'xl'} style={styles.centered}>
        {title}
      </Heading>
      <Body size={isRoomy ? 'lg' : 'md'} color={palette.textSoft} style={styles.centered}>
        {message}
      </Body>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.md },
  roomy: { padding: space.lg },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: '50%',
    backgroundColor: palette.surfaceDeep,
    ...hardShadow('blue'),
  },
  centered: { maxWidth: '100%', textAlign: 'center' },
  actions: { width: '100%', maxWidth: 400, gap: space.md, marginTop: space.sm },
});
