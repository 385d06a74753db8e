type Hex = `#${string}`;

const light = {
  background: '#ffffff',
  card: '#ffffff',
  foreground: '#09090b',
  /** Secondary text. */
  subtle: '#65656e',
  /** Pressed rows and quiet fills. */
  muted: '#f4f4f5',
  border: '#e4e4e7',
  /** Edges of inputs and switches, which need 3:1 against the background. */
  outline: '#8e8e97',
  /** Graphics only: white text on it has too little contrast. */
  accent: '#915af6',
  /** Accent-coloured text and icons. */
  link: '#6d28d9',
  /** Filled buttons. */
  primary: '#7c3aed',
  onPrimary: '#ffffff',
  /** Selected chips and the ring's track. */
  tint: '#efe9fe',
  danger: '#b91c1c',
  dangerTint: '#fef2f2',
  scrim: '#00000099',
} satisfies Record<string, Hex>;

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, Hex>;

const dark: Palette = {
  ...light,
  background: '#09090b',
  card: '#111114',
  foreground: '#fafafa',
  subtle: '#a1a1aa',
  muted: '#222226',
  border: '#303036',
  outline: '#71717a',
  link: '#b9a0fb',
  tint: '#281d45',
  danger: '#fca5a5',
  dangerTint: '#2d1416',
};

/** The one source of colour for Tailwind, navigation, SVG, the icon and the widgets. */
export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };

/** For a dark room: true black, and nothing brighter than it must be to be read. */
export const DIM_PALETTE: Palette = {
  ...dark,
  background: '#000000',
  card: '#000000',
  foreground: '#a5a5ad',
  subtle: '#80808a',
  muted: '#141417',
  border: '#26262b',
  accent: '#6a42b5',
  link: '#8f78c9',
  primary: '#3a1d73',
  onPrimary: '#c4c0d0',
  tint: '#171029',
};

export const cssVariablesOf = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));
