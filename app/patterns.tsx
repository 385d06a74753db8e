export { PatternsScreen as default } from '@/components/patterns/PatternsScreen';
