import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Dialog } from '@/components/ui/dialog';
import { space } from '@/constants/theme';
import { SORT_KEYS, type SortKey, type SortPref } from '@/lib/catalog/order';
import { showError } from '@/stores/notices';
import { updateSettings, useSettings } from '@/stores/settings';

const ALPHABET = { asc: 'A to Z', desc: 'Z to A' };
const TIME = { desc: 'Newest first', asc: 'Oldest first' };

/** The first direction of each key is the one that people mostly want. */
const SORTS: Record<SortKey, { label: string; directions: Record<SortPref['direction'], string> }> = {
  name: { label: 'Name', directions: ALPHABET },
  size: { label: 'Size', directions: { desc: 'Largest first', asc: 'Smallest first' } },
  modified: { label: 'Modified', directions: TIME },
  accessed: { label: 'Last opened', directions: TIME },
  type: { label: 'Type', directions: ALPHABET },
};

const directionsOf = (key: SortKey) =>
  Object.entries(SORTS[key].directions).map(([value, label]) => ({
    value: value as SortPref['direction'],
    label,
  }));

const choose = (sort: SortPref) => updateSettings({ sort }).catch(showError);

export const sortText = ({ key, direction }: SortPref) =>
  `${SORTS[key].label}: ${SORTS[key].directions[direction]}`;

/** Every list follows this order, and it is remembered. */
export function SortDialog({ onClose }: { onClose: () => void }) {
  const sort = useSettings((settings) => settings.sort);
  return (
    <Dialog
      title="Sort"
      onDismiss={onClose}
      actions={<Button compact label="Done" onPress={onClose} style={styles.done} />}
    >
      <ChoiceGroup
        label="Sort by"
        choices={SORT_KEYS.map((value) => ({ value, label: SORTS[value].label }))}
        value={sort.key}
        onChange={(key) => key === sort.key || choose({ key, direction: directionsOf(key)[0]!.value })}
      />
      <ChoiceGroup
        label="Order"
        choices={directionsOf(sort.key)}
        value={sort.direction}
        onChange={(direction) => choose({ ...sort, direction })}
      />
    </Dialog>
  );
}

// At full width it would look like one more choice.
const styles = StyleSheet.create({ done: { flexGrow: 0, marginLeft: 'auto', paddingHorizontal: space.lg } });
