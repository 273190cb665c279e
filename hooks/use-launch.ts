import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { font } from '@/constants/theme';
import { launch, quickRefreshLibrary } from '@/services/launch';
import { pauseBackgroundWork } from '@/stores/background';
import { setAppInBackground } from '@/stores/text-index';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [font.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [font.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
  [font.heavy]: require('@/assets/fonts/Inter-ExtraBold.ttf'),
  ...MaterialIcons.font,
};

/** Starts the app, and looks for changes each time it returns to the foreground. True once a screen can be shown. */
export function useLaunch(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasLaunched, setHasLaunched] = useState(false);
  const isReady = hasLaunched && (hasFonts || fontError !== null);

  useEffect(() => {
    void launch().finally(() => setHasLaunched(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    let resume: (() => void) | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      setAppInBackground(state !== 'active');
      if (state !== 'active') return void (resume ??= pauseBackgroundWork());
      void quickRefreshLibrary();
      resume?.();
      resume = undefined;
    });
    return () => {
      subscription.remove();
      resume?.();
    };
  }, [isReady]);

  return isReady;
}
