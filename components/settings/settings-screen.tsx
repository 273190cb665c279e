import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClearSignatures } from '@/components/editor/clear-signatures';
import { SortDialog, sortText } from '@/components/library/sort-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Caption, Heading, Label } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { palette, space } from '@/constants/theme';
import { formatCount, formatMoment } from '@/lib/utils/format';
import { refreshLibrary } from '@/services/launch';
import { folderLabel } from '@/services/locations';
import { showError } from '@/stores/notices';
import { changeScope, setFolderExcluded, useScan } from '@/stores/scan';
import { useSettings } from '@/stores/settings';

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={styles.group}>
      <Heading size="lg" color={palette.blueDeep}>
        {title}
      </Heading>
      {children}
    </Card>
  );
}

interface LineProps {
  label?: string;
  value: string;
  /** A button that changes the value. With large text it moves below. */
  children?: ReactNode;
}

function Line({ label, value, children }: LineProps) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {label && <Label>{label}</Label>}
        <Caption size="md" maxFontSizeMultiplier={1.6}>
          {value}
        </Caption>
      </View>
      {children}
    </View>
  );
}

function DefaultSort() {
  const sort = useSettings((settings) => settings.sort);
  const [isSorting, setIsSorting] = useState(false);
  return (
    <Line label="Default sort" value={sortText(sort)}>
      <Button
        compact
        variant="outlined"
        label="Change"
        description="Change the default sort"
        onPress={() => setIsSorting(true)}
      />
      {isSorting && <SortDialog onClose={() => setIsSorting(false)} />}
    </Line>
  );
}

function ExcludedFolders() {
  const excludedFolders = useSettings((settings) => settings.excludedFolders);
  if (excludedFolders.length === 0)
    return (
      <Line label="Excluded folders" value="None. Long press a file to leave its folder out of the lists." />
    );
  return excludedFolders.map((folder, index) => (
    <Line key={folder} label={index === 0 ? 'Excluded folders' : undefined} value={folderLabel(folder)}>
      <Button
        compact
        variant="outlined"
        label="Include"
        description={`Include ${folderLabel(folder)}`}
        onPress={() => setFolderExcluded(folder, false).catch(showError)}
      />
    </Line>
  ));
}

function LastScan() {
  const { status, foundCount, lastScanAt, error } = useScan();
  const summary = `${formatCount(foundCount)} found${lastScanAt ? `, ${formatMoment(lastScanAt)}` : ''}`;
  return (
    <Line label="Last scan" value={error ?? summary}>
      <Button
        compact
        variant="outlined"
        label={status === 'scanning' ? 'Scanning' : 'Scan again'}
        disabled={status === 'scanning'}
        onPress={refreshLibrary}
      />
    </Line>
  );
}

export function SettingsScreen() {
  const showHidden = useSettings((settings) => settings.showHidden);
  const isGranted = useSettings((settings) => settings.permission === 'granted');
  return (
    <Screen title="Settings" scrolls>
      <Group title="Lists">
        <DefaultSort />
        <Toggle
          label="Show hidden files"
          value={showHidden}
          onChange={(value) => changeScope({ showHidden: value }).catch(showError)}
        />
        <ExcludedFolders />
      </Group>
      <Group title="Storage">
        {isGranted ? (
          <LastScan />
        ) : (
          <Line label="Limited mode" value="Only files that you pick are listed.">
            <Button compact variant="outlined" label="Allow access" onPress={() => router.push('/gate')} />
          </Line>
        )}
        <Line label="Output folder" value={OUTPUT_FOLDER} />
        <ClearSignatures />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 128, maxWidth: '100%', gap: space.xs },
});
