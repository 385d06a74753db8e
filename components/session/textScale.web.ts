const USUAL_FONT_SIZE = 16;

export const textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
