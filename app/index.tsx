import { Redirect } from 'expo-router';

import { useSettings } from '@/stores/settings';

export default function FirstRoute() {
  const needsGate = useSettings((settings) => settings.permission === 'denied');
  return <Redirect href={needsGate ? '/gate' : '/all'} />;
}
