import { HomeTab } from '@/components/home/home-tab';

export default function AllTab() {
  return <HomeTab tab="all" />;
}
