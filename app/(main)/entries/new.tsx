export { NewEntryScreen as default } from '@/components/journal/EntryScreen';
