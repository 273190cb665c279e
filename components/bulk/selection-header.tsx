import { useFocusEffect } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenHeader } from '@/components/ui/screen';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { space } from '@/constants/theme';
import { useSystemBack } from '@/hooks/use-system-back';
import { formatCount, formatSize } from '@/lib/utils/format';
import { chooseAll, chooseNone, stopChoosing, useSelection } from '@/stores/selection';

const stopOnLeaving = () => stopChoosing;

/** Takes the place of a screen's header while files are being chosen. */
export function SelectionHeader() {
  const selection = useSelection((state) => state.selection);
  const { count = 0, sizeBytes = 0, documents = [] } = selection ?? {};
  const title = count === 0 ? 'Choose files' : `${formatCount(count)} chosen · ${formatSize(sizeBytes)}`;
  const isAll = count === documents.length;
  useSystemBack(true, stopChoosing);
  useFocusEffect(stopOnLeaving);
  useAnnouncement(title);
  return (
    <ScreenHeader
      title={title}
      closeLabel="Stop choosing"
      onBack={stopChoosing}
      actions={
        <Button
          compact
          variant="outlined"
          label={isAll ? 'None' : `All ${formatCount(documents.length)}`}
          description={isAll ? 'Choose none' : `Choose all ${formatCount(documents.length)}`}
          onPress={isAll ? chooseNone : chooseAll}
          style={styles.all}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ all: { marginRight: space.xs } });
