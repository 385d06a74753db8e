import { LIMITS } from '@/types/limits';
import { plainNumerals, type Reading } from '@/utils/input';

export interface Coordinates {
  lat: number;
  lng: number;
}

const HOW = 'Enter latitude and longitude, such as 48.8584, 2.2945.';

/** Where map links keep a place, best first: Google's pin, a query, a geo: address, the view. */
const IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|ll|query|coordinate|mlat)=(-?[\d.]+)(?:(?:,|%2C)(?:\+|%20)?|&mlon=)(-?[\d.]+)/,
  /^geo:(?!0,0\?)(-?[\d.]+),(-?[\d.]+)/,
  /(?:@|#map=\d+\/)(-?[\d.]+)[,/](-?[\d.]+)/,
].map((shape) => new RegExp(shape, 'i'));

const DECIMAL = String.raw`\d+(?:\.\d+)?`;
const SIZE = String.raw`([+-]?${DECIMAL})\s*(?:°\s*(?:(${DECIMAL})\s*'\s*(?:(${DECIMAL})\s*")?)?)?`;
const pairOf = (angle: string) => new RegExp(String.raw`^${angle}(?:\s*[,;/]\s*|\s+)${angle}$`);
const PAIRS = [String.raw`()${SIZE}\s*([NSEW]?)`, String.raw`([NSEW])\s*${SIZE}()`].map(pairOf);

function angleOf([before, degrees = '', minutes = '0', seconds = '0', after]: string[]) {
  const letter = before || after || '';
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = degrees.startsWith('-') || letter === 'S' || letter === 'W';
  const isSound = Number(minutes) < 60 && Number(seconds) < 60;
  return { letter, value: isSound ? (isNegative ? -size : size) : NaN };
}

function typedPair(text: string): number[] | undefined {
  let plain = text
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/′′|''|[”“]/g, '"')
    .replace(/[′’]/g, "'")
    .trim();
  // Without a point anywhere, a comma between digits is a decimal comma. That makes a bare
  // "48,85" one number, which is refused rather than taken for 48° north, 85° east.
  if (!plain.includes('.')) plain = plain.replace(/(\d),(\d+)/g, '$1.$2');

  const parts = PAIRS.map((shape) => shape.exec(plain)).find(Boolean);
  if (!parts) return undefined;
  const angles = [angleOf(parts.slice(1, 6)), angleOf(parts.slice(6))];
  if (/[EW]/.test(angles[0]!.letter) || /[NS]/.test(angles[1]!.letter)) angles.reverse();
  if (/[EW]/.test(angles[0]!.letter) || /[NS]/.test(angles[1]!.letter)) return undefined;
  return angles.map(({ value }) => value);
}

/** Reads a place as typed, or as copied from a maps app: decimals, degrees and minutes, or a link. */
export function readCoordinates(typed: string): Reading<Coordinates> {
  // NFKC would turn the ordinal mark, which many keyboards offer for degrees, into a letter.
  const text = plainNumerals(typed.replace(/[º˚]/g, '°')).replace(/\s+/g, ' ');
  const isLink = /https?:|^geo:/i.test(text);
  const inLink = IN_LINKS.map((shape) => shape.exec(text)).find(Boolean);
  const [lat = NaN, lng = NaN] = (isLink ? inLink?.slice(1).map(Number) : typedPair(text)) ?? [];

  if (Number.isNaN(lat + lng)) {
    return { error: isLink ? `This link holds no coordinates. ${HOW}` : HOW };
  }
  if (Math.abs(lat) > LIMITS.lat.max) return { error: 'Latitude goes from -90 to 90.' };
  if (Math.abs(lng) > LIMITS.lng.max) return { error: 'Longitude goes from -180 to 180.' };
  return { value: { lat: rounded(lat), lng: rounded(lng) } };
}

const rounded = (angle: number) => Number(angle.toFixed(LIMITS.lat.decimals));

export const coordinatesText = ({ lat, lng }: Coordinates) => `${rounded(lat)}, ${rounded(lng)}`;
