import { router } from 'expo-router';
import { useState } from 'react';

import { ClearSignatures } from '@/components/editor/clear-signatures';
import { includeFolder } from '@/components/library/exclusion';
import { SortDialog } from '@/components/library/sort-dialog';
import { sortText } from '@/components/library/sort-wording';
import { TextIndexSetting } from '@/components/text-index/text-index-setting';
import { openOutputFolder } from '@/components/tools/tools';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Toggle } from '@/components/ui/toggle';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { formatCount, formatMoment } from '@/lib/utils/format';
import { refreshLibrary } from '@/services/launch';
import { folderLabel } from '@/services/locations';
import { showError } from '@/stores/notices';
import { changeScope, useScan } from '@/stores/scan';
import { currentSort, useSettings } from '@/stores/settings';

import { ErrorLogSetting } from './error-log-setting';
import { SettingGroup, SettingRow } from './setting-row';

function DefaultSort() {
  const sort = useSettings(currentSort);
  const [isSorting, setIsSorting] = useState(false);
  return (
    <SettingRow label="Default sort" value={sortText(sort)}>
      <Button
        compact
        variant="outlined"
        label="Change"
        description="Change the default sort"
        onPress={() => setIsSorting(true)}
      />
      {isSorting && <SortDialog onClose={() => setIsSorting(false)} />}
    </SettingRow>
  );
}

function ExcludedFolders() {
  const excludedFolders = useSettings((settings) => settings.excludedFolders);
  if (excludedFolders.length === 0)
    return (
      <SettingRow label="Excluded folders" value="None. To hide a folder, open the menu of a file in it." />
    );
  return excludedFolders.map((folder, index) => (
    <SettingRow key={folder} label={index === 0 ? 'Excluded folders' : undefined} value={folderLabel(folder)}>
      <Button
        compact
        variant="outlined"
        label="Include"
        description={`Include ${folderLabel(folder)}`}
        onPress={() => includeFolder(folder)}
      />
    </SettingRow>
  ));
}

function LastScan() {
  const { status, foundCount, lastScanAt, error, isPartial } = useScan();
  const ending = isPartial ? ' before it was stopped' : lastScanAt ? `, ${formatMoment(lastScanAt)}` : '';
  const summary = `${formatCount(foundCount)} found${ending}`;
  return (
    <SettingRow label="Last scan" value={error ?? summary}>
      <Button
        compact
        variant="outlined"
        label={status === 'scanning' ? 'Scanning' : 'Scan again'}
        disabled={status === 'scanning'}
        onPress={refreshLibrary}
      />
    </SettingRow>
  );
}

export function SettingsScreen() {
  const showHidden = useSettings((settings) => settings.showHidden);
  const isGranted = useSettings((settings) => settings.permission === 'granted');
  return (
    <Screen title="Settings" scrolls>
      <SettingGroup title="Lists">
        <DefaultSort />
        <Toggle
          label="Show hidden files"
          value={showHidden}
          onChange={(value) => changeScope({ showHidden: value }).catch(showError)}
        />
        <ExcludedFolders />
      </SettingGroup>
      <SettingGroup title="Search">
        <TextIndexSetting />
      </SettingGroup>
      <SettingGroup title="Storage">
        {isGranted ? (
          <LastScan />
        ) : (
          <SettingRow label="Limited mode" value="Only files that you pick are listed.">
            <Button compact variant="outlined" label="Allow access" onPress={() => router.push('/gate')} />
          </SettingRow>
        )}
        <SettingRow label="Output folder" value={OUTPUT_FOLDER}>
          {isGranted && (
            <Button
              compact
              variant="outlined"
              label="Open"
              description="Open the output folder"
              takesSecondTap="never"
              onPress={() => openOutputFolder('documents')}
            />
          )}
        </SettingRow>
        <ClearSignatures />
      </SettingGroup>
      <SettingGroup title="Problems">
        <ErrorLogSetting />
      </SettingGroup>
    </Screen>
  );
}
