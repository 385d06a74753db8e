export { GuidanceScreen as default } from '@/components/guidance/GuidanceScreen';
