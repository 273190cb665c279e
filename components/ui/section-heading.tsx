import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/theme';

import { Label } from './text';

interface SectionHeadingProps {
  label: string;
  /** For a heading directly above another. */
  plain?: boolean;
  /** Stands at the end of the line. */
  children?: ReactNode;
}

/** The grey line above a group of rows. */
export function SectionHeading({ label, plain, children }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, plain && styles.plain]}>
      <Label role="heading" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: palette.surfaceDeep,
  },
  plain: { backgroundColor: palette.ground },
  label: { flex: 1, paddingVertical: space.sm },
});
