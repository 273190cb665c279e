import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ClearSignatures } from '@/components/editor/clear-signatures';
import { SortChoices } from '@/components/library/sort-choices';
import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Screen } from '@/components/ui/screen';
import { Body, Caption, Label } from '@/components/ui/text';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { space } from '@/constants/theme';
import { formatCount, formatMoment } from '@/lib/wording';
import { refreshLibrary } from '@/stores/launch';
import { showError } from '@/stores/notices';
import { folderLabel } from '@/stores/places';
import { changeScope, setFolderExcluded, useScan } from '@/stores/scan';
import { useSettings } from '@/stores/settings';

const OFF_OR_ON = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
];

function ExcludedFolders() {
  const excludedFolders = useSettings((settings) => settings.excludedFolders);
  return (
    <View style={styles.section}>
      <Label role="heading">Excluded folders</Label>
      {excludedFolders.length === 0 && (
        <Caption>None. Long press a file to leave its folder out of the lists.</Caption>
      )}
      {excludedFolders.map((folder) => (
        <View key={folder} style={styles.line}>
          <Body size="md" style={styles.words}>
            {folderLabel(folder)}
          </Body>
          <Button
            compact
            look="outlined"
            label="Include"
            description={`Include ${folderLabel(folder)}`}
            onPress={() => setFolderExcluded(folder, false).catch(showError)}
          />
        </View>
      ))}
    </View>
  );
}

function Storage() {
  const isGranted = useSettings((settings) => settings.permission === 'granted');
  const { status, foundCount, lastScanAt, error } = useScan();
  const summary = `${formatCount(foundCount)} found${lastScanAt ? `, last scanned ${formatMoment(lastScanAt)}` : ''}`;
  return (
    <View style={styles.section}>
      <Label role="heading">Storage</Label>
      <Body size="md">
        {isGranted ? (error ?? summary) : 'Limited mode: only files that you pick are listed.'}
      </Body>
      {isGranted ? (
        <Button
          compact
          look="outlined"
          label={status === 'scanning' ? 'Scanning' : 'Scan again'}
          disabled={status === 'scanning'}
          onPress={refreshLibrary}
        />
      ) : (
        <Button compact look="outlined" label="Allow access" onPress={() => router.push('/gate')} />
      )}
    </View>
  );
}

export function SettingsScreen() {
  const showHidden = useSettings((settings) => settings.showHidden);
  return (
    <Screen title="Settings" scrolls>
      <SortChoices label="Default sort" />
      <ChoiceGroup
        label="Show hidden files"
        choices={OFF_OR_ON}
        value={showHidden}
        onChange={(value) => changeScope({ showHidden: value }).catch(showError)}
      />
      <ExcludedFolders />
      <View style={styles.section}>
        <Label role="heading">Output folder</Label>
        <Body size="md">{OUTPUT_FOLDER}</Body>
      </View>
      <ClearSignatures />
      <Storage />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
