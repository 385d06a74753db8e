// G Lydian. A wooden flute climbs over open glass chords and a light wind.
import { GLASS_PAD, GLINT, WOODEN_FLUTE } from '../instruments';
import { chord, type Piece } from '../score';

export const HIGH_AIR: Piece = {
  seed: 37,
  arc: [0.2, 0.4, 0.7, 0.45, 0.35, 0.7, 1, 0.6, 0.2],
  pad: { instrument: GLASS_PAD, levelDb: 0 },
  lead: { instrument: WOODEN_FLUTE, levelDb: 2.5 },
  glints: { instrument: GLINT, levelDb: -7, typicalGapSec: 3 },
  air: { centreHz: 1_600, levelDb: -10 },
  hall: { tailSec: 8.5, levelDb: -1.5 },
  chords: [
    // G and A rock over one bass note, which gives the mode its lift.
    chord(15, ['G3', 'D4', 'A4', 'B4', 'D5']),
    chord(17, ['G3', 'E4', 'A4', 'C#5', 'E5'], ['C#5', 'E5', 'F#5']),
    chord(19, ['G3', 'D4', 'B4', 'D5', 'F#5'], ['A5', 'F#5', 'D5']),
    chord(13, ['G3', 'E4', 'A4', 'C#5', 'E5']),
    chord(18, ['F#3', 'D4', 'A4', 'D5', 'F#5'], ['D5', 'E5', 'F#5', 'A5']),
    chord(15, ['G3', 'D4', 'B4', 'D5', 'A5'], ['G5', 'D5']),
    // A lull, lower down.
    chord(17, ['E3', 'D4', 'G4', 'B4', 'F#5']),
    chord(19, ['B2', 'D4', 'F#4', 'B4', 'E5'], ['B4', 'D5', 'F#5']),
    chord(14, ['D3', 'D4', 'F#4', 'A4', 'E5'], ['E5', 'D5']),
    chord(17, ['E3', 'B3', 'G4', 'B4', 'D5']),
    // The bass climbs the scale, and the flute goes with it.
    chord(15, ['F#3', 'D4', 'A4', 'D5', 'E5'], ['A4', 'D5', 'F#5']),
    chord(18, ['G3', 'D4', 'B4', 'D5', 'F#5'], ['B4', 'D5', 'E5', 'F#5']),
    chord(14, ['A3', 'E4', 'B4', 'E5', 'A5'], ['C#5', 'F#5', 'A5']),
    chord(21, ['B3', 'F#4', 'B4', 'D5', 'A5'], ['F#5', 'A5', 'D6', 'A5']),
    chord(15, ['A3', 'F#4', 'A4', 'D5', 'F#5'], ['F#5', 'D5']),
    // The opening again, drifting off.
    chord(19, ['G3', 'D4', 'B4', 'D5', 'F#5']),
    chord(17, ['G3', 'E4', 'A4', 'C#5', 'E5'], ['C#5', 'E5', 'F#5']),
    chord(15, ['G3', 'E4', 'G4', 'B4', 'E5'], ['D5', 'B4']),
    chord(14, ['G3', 'D4', 'A4', 'B4', 'D5']),
  ],
};
