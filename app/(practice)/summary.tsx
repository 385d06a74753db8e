export { SummaryScreen as default } from '@/components/session/SummaryScreen';
