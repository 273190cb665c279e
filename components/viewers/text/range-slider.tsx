import Slider, { type SliderProps } from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';

interface RangeSliderProps extends Pick<
  SliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'onValueChange' | 'onSlidingComplete'
> {
  icon: IconName;
  label: string;
}

export function RangeSlider({ icon, label, onValueChange, onSlidingComplete, ...range }: RangeSliderProps) {
  const isSliding = useRef(false);
  return (
    <View style={styles.row}>
      <Icon name={icon} color={palette.textSoft} />
      <Slider
        {...range}
        onSlidingStart={() => (isSliding.current = true)}
        onValueChange={(value) => {
          onValueChange?.(value);
          // TalkBack and the arrow keys change the value with no sliding to complete.
          if (!isSliding.current) onSlidingComplete?.(value);
        }}
        onSlidingComplete={(value) => {
          isSliding.current = false;
          onSlidingComplete?.(value);
        }}
        step={1}
        aria-valuenow={range.value}
        aria-valuemin={range.minimumValue}
        aria-valuemax={range.maximumValue}
        accessibilityLabel={label}
        minimumTrackTintColor={palette.blue}
        maximumTrackTintColor={palette.textSoft}
        thumbTintColor={palette.blueDeep}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minWidth: 2.5 * TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  slider: { flex: 1, height: TOUCH_TARGET },
});
