// B Aeolian, leaning on its major chords. A distant horn sings falling lines among muted strings.
import { DISTANT_HORN, GLINT, MUTED_STRINGS } from '../instruments';
import { chord, type Piece } from '../score';

export const DUSK: Piece = {
  seed: 23,
  arc: [0.2, 0.45, 0.7, 1, 0.85, 0.55, 0.5, 0.25, 0.2],
  pad: { instrument: MUTED_STRINGS, levelDb: 0 },
  lead: { instrument: DISTANT_HORN, levelDb: 4.5 },
  glints: { instrument: GLINT, levelDb: -15, typicalGapSec: 11 },
  air: { centreHz: 550, levelDb: -4 },
  hall: { tailSec: 5.5, levelDb: -2 },
  chords: [
    // The strings alone, then the horn's call.
    chord(14, ['B2', 'F#3', 'D4', 'F#4', 'B4']),
    chord(19, ['G2', 'G3', 'D4', 'A4', 'B4'], ['B4', 'A4', 'G4']),
    chord(17, ['D3', 'A3', 'E4', 'A4', 'D5'], ['F#4', 'A4', 'F#4']),
    chord(15, ['A2', 'A3', 'E4', 'A4', 'C#5'], ['E4']),
    // The last of the sun.
    chord(18, ['B2', 'B3', 'F#4', 'A4', 'D5'], ['F#4', 'B4', 'D5']),
    chord(14, ['A2', 'A3', 'F#4', 'A4', 'D5']),
    chord(21, ['G2', 'B3', 'G4', 'B4', 'D5'], ['B4', 'D5', 'E5', 'D5']),
    chord(18, ['D3', 'A3', 'F#4', 'A4', 'E5'], ['F#5', 'E5', 'D5', 'A4']),
    chord(17, ['E3', 'B3', 'G4', 'B4', 'E5'], ['D5', 'B4', 'G4']),
    chord(13, ['F#3', 'A3', 'E4', 'A4', 'C#5'], ['A4', 'F#4']),
    // The light goes, and the bass walks down.
    chord(19, ['G3', 'B3', 'D4', 'A4', 'D5']),
    chord(17, ['F#3', 'A3', 'D4', 'A4', 'D5'], ['A4', 'F#4', 'E4']),
    chord(21, ['E3', 'G3', 'D4', 'G4', 'B4'], ['G4', 'B4', 'A4', 'G4']),
    chord(15, ['D3', 'A3', 'D4', 'F#4', 'A4'], ['F#4']),
    // The call once more, and home.
    chord(14, ['B2', 'A3', 'D4', 'F#4', 'B4']),
    chord(22, ['G2', 'G3', 'D4', 'A4', 'B4'], ['B4', 'A4', 'G4']),
    chord(17, ['A2', 'A3', 'E4', 'A4', 'B4'], ['A4', 'E4']),
    chord(21, ['B2', 'F#3', 'D4', 'F#4', 'B4'], ['E4', 'F#4']),
  ],
};
