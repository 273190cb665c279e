import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Caption, Heading, Label } from '@/components/ui/text';
import { palette, space } from '@/constants/theme';

export function SettingGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={styles.group}>
      <Heading size="lg" color={palette.blueDeep}>
        {title}
      </Heading>
      {children}
    </Card>
  );
}

interface SettingRowProps {
  label?: string;
  value: string;
  /** A button that changes the value. With large text it moves below. */
  children?: ReactNode;
}

export function SettingRow({ label, value, children }: SettingRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {label && <Label>{label}</Label>}
        <Caption size="md" maxFontSizeMultiplier={1.6}>
          {value}
        </Caption>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexBasis: 128, maxWidth: '100%', gap: space.xs },
});
