import { HomeTab } from '@/components/home/home-tab';

export default function TypesTab() {
  return <HomeTab tab="types" />;
}
