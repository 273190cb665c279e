import { HomeTab } from '@/components/home/home-tab';

export default function FavoritesTab() {
  return <HomeTab tab="favorites" />;
}
