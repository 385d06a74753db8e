import type { TrackId } from '@/types/records';

const TRACK_NAMES: Record<TrackId, string> = {
  'still-water': 'Still water',
  dusk: 'Dusk',
  'high-air': 'High air',
};
export const trackName = (track: TrackId | null) => (track ? TRACK_NAMES[track] : 'None');
export const FREE_TRACK: TrackId = 'still-water';
