import { LIMITS } from '@/types/limits';
import { plainNumerals } from '@/utils/input';

export interface Coordinates {
  lat: number;
  lng: number;
}

interface Angle {
  degrees: number;
  /** Known if it has a compass letter. */
  axis?: keyof Coordinates;
}

const AXES: Record<string, keyof Coordinates> = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** 48.8584, 48.8584°, 48°51.5' or 48°51'30", with no spaces. */
const SIZE = new RegExp(`^([+-]?)(${NUMBER})(?:°(?:(${NUMBER})'(?:(${NUMBER})")?)?)?$`);
const SEPARATOR = /[,;/ ]/g;

function readAngle(typed: string): Angle | undefined {
  // Two numbers with only a space between them are two angles.
  if (/\d +[\d.]/.test(typed)) return undefined;
  const text = typed.replaceAll(' ', '');
  const letter = /^[NSEW]|[NSEW]$/.exec(text)?.[0] ?? '';
  const size = SIZE.exec(text.replace(letter, ''));
  if (!size) return undefined;

  const [, sign, whole, minutes = '0', seconds = '0'] = size;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return undefined;
  const degrees = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || letter === 'S' || letter === 'W';
  return { degrees: isNegative ? -degrees : degrees, axis: AXES[letter] };
}

/** Latitude comes first, unless the letters say otherwise. */
function pairOf(first: Angle | undefined, second: Angle | undefined): Coordinates[] {
  if (!first || !second || (first.axis && first.axis === second.axis)) return [];
  const isSwapped = first.axis === 'lng' || second.axis === 'lat';
  const [lat, lng] = isSwapped ? [second, first] : [first, second];
  return [{ lat: lat.degrees, lng: lng.degrees }];
}

function plainText(typed: string): string {
  // First, as NFKC would turn the ordinal mark, which many keyboards offer for degrees, into a letter.
  const text = plainNumerals(typed.replace(/[º˚]/g, '°'))
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/′′|''|[”“]/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  // Without a point anywhere, a comma between digits is a decimal comma. That makes a bare
  // "48,85" one number, which is refused rather than taken for 48° north, 85° east.
  return text.includes('.') ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
}

/** Decimals, or degrees and minutes. Undefined unless there is exactly one way to read them. */
export function typedCoordinates(typed: string): Coordinates | undefined {
  const text = plainText(typed);
  const readings = [...text.matchAll(SEPARATOR)].flatMap(({ index }) =>
    pairOf(readAngle(text.slice(0, index)), readAngle(text.slice(index + 1))),
  );
  return readings.length === 1 ? readings[0] : undefined;
}

const rounded = (angle: number) => Number(angle.toFixed(LIMITS.lat.decimals));

export const roundedCoordinates = ({ lat, lng }: Coordinates) => ({
  lat: rounded(lat),
  lng: rounded(lng),
});

export const coordinatesText = ({ lat, lng }: Coordinates) => `${rounded(lat)}, ${rounded(lng)}`;
