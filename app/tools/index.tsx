export { Hub as default } from '@/components/tools/hub';
