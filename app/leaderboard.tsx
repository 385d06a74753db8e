export { LeaderboardScreen as default } from '@/components/achievements/LeaderboardScreen';
