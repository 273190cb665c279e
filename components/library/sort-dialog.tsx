import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceGroup, type Choice } from '@/components/ui/choice-group';
import { Dialog } from '@/components/ui/dialog';
import { space } from '@/constants/theme';
import { SORT_KEYS, type SortKey, type SortPref } from '@/lib/catalog/order';
import { showError } from '@/stores/notices';
import { chooseSort, currentSort, useSettings } from '@/stores/settings';

import { BEST_MATCH, SORTS } from './sort-wording';
import type { Ranking } from './use-documents';

const KEYS: Choice<SortKey | 'match'>[] = SORT_KEYS.map((value) => ({ value, label: SORTS[value].label }));

const directionsOf = (key: SortKey) =>
  Object.entries(SORTS[key].directions).map(([value, label]) => ({
    value: value as SortPref['direction'],
    label,
  }));

const choose = (sort: SortPref) => chooseSort(sort).catch(showError);

/** Every list follows this order, and it is remembered. `ranking` is given during a search. */
export function SortDialog({ ranking, onClose }: { ranking?: Ranking; onClose: () => void }) {
  const sort = useSettings(currentSort);
  const chooseKey = (key: SortKey | 'match') => {
    ranking?.onChange(key === 'match');
    if (key !== 'match' && key !== sort.key) void choose({ key, direction: directionsOf(key)[0]!.value });
  };
  return (
    <Dialog
      title="Sort"
      onDismiss={onClose}
      actions={<Button compact label="Done" onPress={onClose} style={styles.done} />}
    >
      <ChoiceGroup
        label="Sort by"
        choices={ranking ? [{ value: 'match', label: BEST_MATCH }, ...KEYS] : KEYS}
        value={ranking?.isBestMatch ? 'match' : sort.key}
        onChange={chooseKey}
      />
      {!ranking?.isBestMatch && (
        <ChoiceGroup
          label="Order"
          choices={directionsOf(sort.key)}
          value={sort.direction}
          onChange={(direction) => choose({ ...sort, direction })}
        />
      )}
    </Dialog>
  );
}

// At full width it would look like one more choice.
const styles = StyleSheet.create({ done: { flexGrow: 0, marginLeft: 'auto', paddingHorizontal: space.lg } });
