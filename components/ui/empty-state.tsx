import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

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

/** Fills a screen that has nothing else to show: an empty list, an error, a question. */
export function EmptyState({ icon, title, message, children, large, refreshControl }: EmptyStateProps) {
  const emblem = large ? 120 : 80;
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.page}>
      <View style={[styles.emblem, { width: emblem, height: emblem }]}>
        <Icon name={icon} size={emblem / 2} color={palette.blueDeep} />
      </View>
      <Heading size={large ? 'display' : 'xl'} style={styles.centered}>
        {title}
      </Heading>
      <Body color={palette.textSoft} style={styles.centered}>
        {message}
      </Body>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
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
