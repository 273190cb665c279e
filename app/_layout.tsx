import '@/platform/secure-random';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NoticeArea } from '@/components/ui/notice-area';
import { Themed } from '@/components/ui/themed';
import { useLaunch } from '@/hooks/use-launch';
import { useOpenWith } from '@/hooks/use-open-with';
import { useVisits } from '@/hooks/use-visits';
import { PdfEngineHost } from '@/platform/pdf-engine/host';

function Screens() {
  useOpenWith();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function App() {
  useVisits();
  const isReady = useLaunch();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <Themed>
        <NoticeArea>
          <Screens />
        </NoticeArea>
        <PdfEngineHost />
        <StatusBar style="dark" />
      </Themed>
    </GestureHandlerRootView>
  );
}
