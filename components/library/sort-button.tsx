import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Label } from '@/components/ui/text';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import { currentSort, useSettings } from '@/stores/settings';

import { BEST_MATCH, shortSortText } from './sort-wording';

/** Says what order a list is in. The list shows the dialog, since it may recycle the heading that holds this. */
export function SortButton({ isBestMatch, onPress }: { isBestMatch?: boolean; onPress: () => void }) {
  const sort = useSettings(currentSort);
  const text = isBestMatch ? BEST_MATCH : shortSortText(sort);
  return (
    <Pressable
      role="button"
      aria-label={`Sort: ${text}`}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Label color={palette.blueDeep} maxFontSizeMultiplier={1.15}>
        {text}
      </Label>
      <Icon name="arrow-drop-down" color={palette.blueDeep} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: space.xs - space.md,
    paddingRight: space.sm,
  },
  pressed: { opacity: 0.6 },
});
