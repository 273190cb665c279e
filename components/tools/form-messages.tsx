import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Body, Caption, ErrorText } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { space } from '@/constants/theme';

import type { ToolInputs } from './use-tool-inputs';

const TEXT_GROWTH = 1.3;
/** The share of the window that messages may take before they scroll. */
const MOST_HEIGHT = 0.25;

/** They stand above the tool's button, in sight however long the list of files is. */
export function FormMessages({ errors, notes }: { errors: string[]; notes: string[] }) {
  const { height } = useWindowDimensions();
  useAnnouncement(notes.join(' '));
  if (errors.length + notes.length === 0) return null;
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      style={{ maxHeight: height * MOST_HEIGHT }}
      contentContainerStyle={styles.messages}
    >
      {errors.map((error, index) => (
        <ErrorText key={index} maxFontSizeMultiplier={TEXT_GROWTH}>
          {error}
        </ErrorText>
      ))}
      {notes.map((note) => (
        <Body key={note} size="md" maxFontSizeMultiplier={TEXT_GROWTH}>
          {note}
        </Body>
      ))}
    </ScrollView>
  );
}

export function ReadingProgress({ reading }: Pick<ToolInputs, 'reading'>) {
  return (
    <View style={styles.reading}>
      <View style={styles.bar}>
        <Caption numberOfLines={1}>{`Reading ${reading?.name ?? 'the images'}`}</Caption>
        <ProgressBar label="Reading" fraction={reading?.fraction || undefined} />
      </View>
      {reading && (
        <Button
          compact
          variant="outlined"
          label="Cancel"
          description="Cancel reading"
          onPress={reading.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  messages: { gap: space.sm },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1, gap: space.xs },
});
