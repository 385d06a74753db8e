export { EntryScreen as default } from '@/components/journal/EntryScreen';
