export { UnlockScreen as default } from '@/components/unlock/UnlockScreen';
