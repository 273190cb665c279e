import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AboveKeyboard } from './above-keyboard';
import { NoticeBar } from './notice-bar';

const SetBarsHeight = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Shows notices over its children, above their bottom bars. The app has one, and so does each full-screen modal. */
export function NoticeArea({ children }: { children: ReactNode }) {
  const [barsHeight, setBarsHeight] = useState(0);
  return (
    <SetBarsHeight value={setBarsHeight}>
      {children}
      <AboveKeyboard style={styles.overlay}>
        <View style={[styles.room, { marginBottom: barsHeight }]}>
          <NoticeBar />
        </View>
      </AboveKeyboard>
    </SetBarsHeight>
  );
}

/** A View along the bottom of a screen, which notices never cover. Stacked bars add up, so don't nest them. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>) {
  const setBarsHeight = use(SetBarsHeight);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isFocused || !setBarsHeight) return;
    setBarsHeight((total) => total + height);
    return () => setBarsHeight((total) => total - height);
  }, [height, isFocused, setBarsHeight]);
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))} />;
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
});
