import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` and the screen is in sight, the system's Back calls `onBack` and does not leave the screen. */
export function useSystemBack(isActive: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, onBack]),
  );
}
