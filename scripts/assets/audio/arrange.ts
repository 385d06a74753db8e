// Turns a score into notes: the pad's held voices, the melody and the glints above them.
import type { Random } from './random';
import { type Chord, intensityAt, type Piece, PIECE_SEC } from './score';
import { gainOfDb, hertzOf, type Pitch } from './units';
import type { Note } from './voice';

/** From the bass up. The low voices are kept light, since a phone's speaker hardly plays them. */
const SEATS = [
  { levelDb: -3.5, pan: 0 },
  { levelDb: -3.5, pan: -0.25 },
  { levelDb: 0, pan: 0.3 },
  { levelDb: -0.5, pan: -0.35 },
  { levelDb: -2.5, pan: 0.2 },
];
/** The voices reach a new chord one by one, up to this long before or after it is due. */
const STAGGER_SEC = 0.9;
/** A voice thins before it moves, and more so by a semitone, where two notes at once would grate. */
const LET_GO_EARLY_SEC = { bySemitone: 2.8, otherwise: 0.8 };
/** A phrase waits for the old chord to clear, and leaves room before the next. */
const PHRASE_WAIT_SEC = 2.8;
const PHRASE_ROOM_SEC = 1.5;

type TimedChord = Chord & { startSec: number; endSec: number };

function timeChords({ chords }: Piece): TimedChord[] {
  let endSec = 0;
  const timed = chords.map((chord) => {
    const startSec = endSec;
    endSec += chord.lengthSec;
    return { ...chord, startSec, endSec };
  });
  if (endSec !== PIECE_SEC) throw new Error(`The chords last ${endSec} s, not ${PIECE_SEC} s.`);
  return timed;
}

function letGoEarlySec(from: Pitch, to: Pitch): number {
  const semitones = Math.round(Math.abs(12 * Math.log2(hertzOf(to) / hertzOf(from))));
  return semitones === 1 ? LET_GO_EARLY_SEC.bySemitone : LET_GO_EARLY_SEC.otherwise;
}

function padNotes(piece: Piece, chords: TimedChord[], random: Random): Note[] {
  const { instrument, levelDb } = piece.pad;
  return SEATS.flatMap((seat, voice) => {
    const moves = chords.filter(
      (chord, at) => chord.voices[voice] !== chords[at - 1]?.voices[voice],
    );
    const startsSec = moves.map(({ startSec }, at) =>
      // The first chord is already in full voice when the piece fades in.
      at === 0
        ? -instrument.attackSec
        : startSec - instrument.attackSec / 2 + random(-STAGGER_SEC, STAGGER_SEC),
    );
    return moves.map((chord, at) => {
      const startSec = startsSec[at]!;
      const pitch = chord.voices[voice]!;
      const nextPitch = moves[at + 1]?.voices[voice];
      const endSec = nextPitch ? startsSec[at + 1]! - letGoEarlySec(pitch, nextPitch) : PIECE_SEC;
      return {
        instrument,
        hertz: hertzOf(pitch),
        startSec,
        heldSec: endSec - startSec,
        gain: gainOfDb(levelDb + seat.levelDb),
        brightness: intensityAt(piece, (startSec + endSec) / 2),
        pan: seat.pan,
      };
    });
  });
}

/** Uneven note lengths, with the last one longest, so that a phrase sets up no beat. */
function phraseNotes(piece: Piece, chord: TimedChord, random: Random): Note[] {
  const { instrument, levelDb } = piece.lead;
  const last = chord.melody.length - 1;
  const shares = chord.melody.map((_, at) => (at === last ? random(1.6, 2.2) : random(0.55, 1.45)));
  const totalShares = shares.reduce((sum, share) => sum + share, 0);
  let startSec = chord.startSec + PHRASE_WAIT_SEC + random(0, 1);
  const phraseSec = chord.endSec - PHRASE_ROOM_SEC - startSec;
  return chord.melody.map((pitch, at) => {
    const heldSec = (phraseSec * shares[at]!) / totalShares;
    const note = {
      instrument,
      hertz: hertzOf(pitch),
      startSec,
      heldSec,
      gain: gainOfDb(levelDb + random(-1.5, 0.5) - (at === last ? 1.5 : 0)),
      brightness: 0.4 + 0.6 * intensityAt(piece, startSec),
      pan: random(-0.15, 0.15),
    };
    startSec += heldSec;
    return note;
  });
}

/** The chord's upper voices, now and then, an octave higher. */
function glintNotes(piece: Piece, chord: TimedChord, random: Random): Note[] {
  const { instrument, levelDb, typicalGapSec } = piece.glints;
  const upperVoices = chord.voices.slice(-3);
  const notes: Note[] = [];
  let startSec = chord.startSec + 1 + random(0, typicalGapSec);
  while (startSec < chord.endSec - instrument.releaseSec) {
    const pitch = upperVoices[Math.floor(random(0, upperVoices.length))]!;
    notes.push({
      instrument,
      hertz: 2 * hertzOf(pitch),
      startSec,
      heldSec: instrument.attackSec,
      gain: gainOfDb(levelDb + random(-4, 0)) * intensityAt(piece, startSec),
      brightness: 1,
      pan: random(-0.4, 0.4),
    });
    startSec += typicalGapSec * random(0.3, 1.7);
  }
  return notes;
}

export function arrange(piece: Piece, random: Random): Note[] {
  const chords = timeChords(piece);
  return [
    ...padNotes(piece, chords, random),
    ...chords.flatMap((chord) => phraseNotes(piece, chord, random)),
    ...chords.flatMap((chord) => glintNotes(piece, chord, random)),
  ];
}
