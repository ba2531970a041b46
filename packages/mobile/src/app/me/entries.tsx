export { MyEntriesScreen as default } from '@/features/entries/my-entries-screen';
