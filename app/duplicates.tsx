export { DuplicatesScreen as default } from '@/components/duplicates/duplicates-screen';
