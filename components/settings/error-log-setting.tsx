import { Button } from '@/components/ui/button';
import { clearErrorLog, shareErrorLog, useErrorLog } from '@/stores/error-log';
import { showError } from '@/stores/notices';

import { SettingRow } from './setting-row';

export function ErrorLogSetting() {
  const count = useErrorLog(({ entries }) => entries.length);
  if (count === 0) return <SettingRow label="Error log" value="No errors recorded." />;
  return (
    <>
      <SettingRow
        label="Error log"
        value={`${count} ${count === 1 ? 'error' : 'errors'} recorded. The log holds no file names and no text from your documents.`}
      />
      <Button
        variant="outlined"
        icon="share"
        label="Share log"
        onPress={() => shareErrorLog().catch(showError)}
      />
      <Button variant="outlined" label="Delete log" onPress={() => clearErrorLog().catch(showError)} />
    </>
  );
}
