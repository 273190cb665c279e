import { useEffect, useState } from 'react';

import { SettingRow } from '@/components/settings/setting-row';
import { Toggle } from '@/components/ui/toggle';
import { formatSize } from '@/lib/utils/format';
import { setSearchInside, textIndexSize } from '@/services/text-search';
import { showError } from '@/stores/notices';
import { useSettings } from '@/stores/settings';
import { useTextIndex } from '@/stores/text-index';

import { useIndexingStatus } from './use-indexing-status';

export function TextIndexSetting() {
  const isOn = useSettings((state) => state.searchInside);
  const revision = useTextIndex((state) => state.revision);
  const status = useIndexingStatus();
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  useEffect(() => void textIndexSize().then(setSizeBytes, showError), [revision]);

  const size = sizeBytes ? `The index takes ${formatSize(sizeBytes)} and never leaves this phone.` : '';
  return (
    <>
      <Toggle
        label="Search inside documents"
        value={isOn}
        onChange={(value) => setSearchInside(value).catch(showError)}
      />
      <SettingRow
        value={
          isOn
            ? [size, 'Turning this off deletes it.', status].filter(Boolean).join(' ')
            : 'Only names are searched. The index has been deleted.'
        }
      />
    </>
  );
}
