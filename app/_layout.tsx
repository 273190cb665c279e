import '@/platform/secure-random';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NoticeBar } from '@/components/ui/notice-bar';
import { Themed } from '@/components/ui/themed';
import { useLaunch } from '@/hooks/use-launch';
import { useOpenWith } from '@/hooks/use-open-with';
import { PdfEngineHost } from '@/platform/pdf-engine/host';

function Screens() {
  useOpenWith();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function App() {
  const isReady = useLaunch();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <Themed>
        <Screens />
        <PdfEngineHost />
        <NoticeBar />
        <StatusBar style="dark" />
      </Themed>
    </GestureHandlerRootView>
  );
}
