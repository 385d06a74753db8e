// D major. A felt piano drops a rising three-note figure onto a warm pad.
import { FELT_PIANO, GLINT, WARM_PAD } from '../instruments';
import { chord, type Piece } from '../score';

export const STILL_WATER: Piece = {
  seed: 11,
  arc: [0.15, 0.35, 0.45, 0.4, 0.7, 1, 0.8, 0.45, 0.15],
  pad: { instrument: WARM_PAD, levelDb: 0 },
  lead: { instrument: FELT_PIANO, levelDb: 7 },
  glints: { instrument: GLINT, levelDb: -7, typicalGapSec: 6 },
  air: { centreHz: 900, levelDb: -5 },
  hall: { tailSec: 6.5, levelDb: -3 },
  chords: [
    // The figure and its answer, over a bass that hardly moves.
    chord(17, ['D3', 'A3', 'F#4', 'A4', 'E5'], ['A4', 'D5', 'F#5']),
    chord(13, ['D3', 'B3', 'G4', 'A4', 'D5'], ['E5', 'D5', 'B4']),
    chord(15, ['D3', 'A3', 'F#4', 'A4', 'D5'], ['A4', 'D5', 'F#5', 'E5']),
    chord(12, ['B2', 'B3', 'F#4', 'A4', 'D5'], ['D5', 'B4']),
    chord(17, ['G2', 'B3', 'G4', 'A4', 'D5'], ['G4', 'B4', 'D5', 'F#5']),
    chord(13, ['A2', 'A3', 'E4', 'A4', 'D5'], ['E5', 'D5']),
    // The piano rests, then wanders through the minor chords.
    chord(11, ['F#3', 'A3', 'F#4', 'A4', 'D5']),
    chord(15, ['G3', 'B3', 'G4', 'B4', 'D5'], ['D5', 'E5', 'F#5', 'D5']),
    chord(14, ['E3', 'B3', 'G4', 'B4', 'D5'], ['G5', 'F#5', 'E5', 'B4']),
    chord(17, ['B2', 'D4', 'F#4', 'B4', 'E5'], ['F#4', 'B4', 'D5', 'F#5']),
    chord(13, ['A2', 'C#4', 'E4', 'B4', 'E5'], ['C#5', 'B4', 'A4']),
    // The figure reaches its highest note while the bass steps down.
    chord(18, ['G2', 'D4', 'G4', 'B4', 'F#5'], ['G4', 'B4', 'D5', 'F#5', 'A5']),
    chord(14, ['F#2', 'D4', 'A4', 'D5', 'F#5'], ['A5', 'F#5', 'E5', 'D5']),
    chord(17, ['E2', 'D4', 'G4', 'B4', 'F#5'], ['G4', 'B4', 'D5', 'F#5', 'E5']),
    chord(11, ['A2', 'D4', 'A4', 'B4', 'E5'], ['D5', 'B4']),
    chord(10, ['A2', 'C#4', 'E4', 'A4', 'E5'], ['C#5']),
    // The opening returns in other colours, and settles.
    chord(17, ['B2', 'D4', 'F#4', 'A4', 'D5'], ['A4', 'D5', 'F#5']),
    chord(14, ['G2', 'B3', 'G4', 'A4', 'D5'], ['E5', 'D5', 'B4']),
    chord(13, ['F#2', 'A3', 'F#4', 'A4', 'D5'], ['A4', 'D5']),
    chord(15, ['E2', 'B3', 'G4', 'B4', 'D5'], ['B4', 'A4', 'G4']),
    chord(11, ['A2', 'B3', 'G4', 'A4', 'D5']),
    chord(15, ['D3', 'A3', 'F#4', 'A4', 'E5'], ['F#4', 'D5']),
  ],
};
