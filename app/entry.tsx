export { EntryEditor as default } from '@/components/journal/EntryEditor';
