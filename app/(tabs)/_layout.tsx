import { Redirect, Tabs } from 'expo-router';

import { AdBanner } from '@/components/ads/ad-banner';
import { shippedAdSlot } from '@/components/ads/ad-slot';
import { SelectionActions } from '@/components/bulk/selection-actions';
import { SelectionHeader } from '@/components/bulk/selection-header';
import { useIsChoosing } from '@/components/bulk/use-is-choosing';
import { HomeHeader } from '@/components/home/home-header';
import { TabBar } from '@/components/home/tab-bar';
import { ScanStrip } from '@/components/library/scan-strip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Ground } from '@/components/ui/screen';
import { useSettings } from '@/stores/settings';
import { useHomeSearch } from '@/stores/home-search';

const tab = (title: string, icon: IconName) => ({
  title,
  tabBarIcon: ({ color }: { color: string }) => <Icon name={icon} color={color} />,
});

export default function HomeLayout() {
  const needsGate = useSettings((settings) => settings.permission === 'denied');
  const isSearching = useHomeSearch(({ query }) => query !== '');
  const isChoosing = useIsChoosing();
  if (needsGate) return <Redirect href="/gate" />;
  return (
    <Ground>
      {isChoosing ? <SelectionHeader /> : <HomeHeader />}
      <Tabs
        tabBar={(props) => !isChoosing && <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen name="all" options={tab('All', 'list')} />
        <Tabs.Screen name="types" options={tab('By type', 'folder')} />
        <Tabs.Screen name="favorites" options={tab('Favorites', 'star')} />
      </Tabs>
      {!isChoosing && <ScanStrip isSearching={isSearching} />}
      <SelectionActions />
      <AdBanner slot={shippedAdSlot} />
    </Ground>
  );
}
