// How the square and its words share the room that the session's screen leaves them.

export const LARGEST_SQUARE = 440;
/** The phase's size at the usual text setting, in a square of any size. */
const SMALLEST_LABEL = 24;
/** Beyond this, "Settle in" and its count no longer fit across a small phone. */
const LARGEST_TEXT_SCALE = 2;
const NOTE_SIZE = 18;
/** How many times the phase's size a square must be, for the words to fit in it with empty lungs. */
const ROOM_FOR_WORDS = 7;

export type StageLayout = ReturnType<typeof stageLayout>;

/** One line of text, which keeps its height while it is empty. */
export function lineOf(fontSize: number) {
  const lineHeight = Math.round(fontSize * 1.2);
  return { fontSize: Math.round(fontSize), lineHeight, minHeight: lineHeight };
}

/** The words grow with the text setting. Where they outgrow the square, they stand above it. */
export function stageLayout(width: number, height: number, textScale: number) {
  const scale = Math.min(textScale, LARGEST_TEXT_SCALE);
  const leastLabelSize = SMALLEST_LABEL * scale;
  const areWordsInside = Math.min(width, height) >= ROOM_FOR_WORDS * leastLabelSize;
  const wordsHeight = areWordsInside ? 0 : lineOf(leastLabelSize).lineHeight;
  const size = Math.floor(Math.max(0, Math.min(width, height - wordsHeight)));
  return {
    width,
    size,
    areWordsInside,
    wordsHeight,
    labelSize: Math.max(leastLabelSize, size * 0.085),
    countSize: areWordsInside ? size * 0.16 : leastLabelSize,
    noteSize: NOTE_SIZE * scale,
  };
}
