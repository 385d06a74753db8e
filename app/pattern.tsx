export { PatternEditor as default } from '@/components/patterns/PatternEditor';
