import { LIMITS } from '@/types/limits';
import type { Reading } from '@/utils/input';

import { roundedCoordinates, typedCoordinates, type Coordinates } from './coordinates';
import { geoLink, MAP_SERVICES, SHORT_LINK_HOST, type LinkContent } from './mapServices';

const HOW = 'Enter latitude and longitude, such as 48.8584, 2.2945.';
const NO_COORDINATES =
  'This link holds no coordinates. If it is a short link, open it in a browser and paste the full address, or the latitude and longitude shown there.';
const LONGEST_LINK = 2000;
const LONGEST_TYPED = 100;

const refusal = (cause: string) => ({ error: `${cause} ${HOW}` });

/** After a space, bracket or quote: a scheme, or a host name with a path or a query. */
const LINK_START = /[\s(<"“](?=https?:\/\/|geo:|(?:[a-z\d-]+\.)+[a-z]{2,}[/?#])/i;

function contentOf(url: URL): LinkContent | undefined {
  if (url.protocol === 'geo:') return geoLink(url);
  const host = url.hostname.toLowerCase();
  if (SHORT_LINK_HOST.test(host)) return {};
  return MAP_SERVICES.find((service) => service.host.test(host))?.read(url);
}

function readLink(link: string): Reading<Coordinates> {
  let content: LinkContent | undefined;
  try {
    content = contentOf(new URL(/^(https?|geo):/i.test(link) ? link : `https://${link}`));
  } catch {
    return refusal('This link could not be read.');
  }
  if (!content) return refusal('This link is from a map service that the app does not know.');
  if (content.isRoute) return refusal('This link is a route, not one place.');
  if (content.pin) return { value: content.pin };
  if (content.namesPlace) return refusal('This link names a place without its coordinates.');
  return content.view ? { value: content.view } : { error: NO_COORDINATES };
}

function readText(text: string): Reading<Coordinates> {
  if (text.length > LONGEST_LINK) return refusal('This is too long to be a place.');
  // A shared link often comes after the place's name.
  const [, link, secondLink] = ` ${text}`.split(LINK_START);
  if (secondLink) return refusal('Paste one link only.');
  // A per cent sign that ends a word is the sender's own, and no escape.
  if (link) return readLink(link.split('\n')[0]!.replace(/%\B/g, '').trim());

  if (text.length > LONGEST_TYPED) return refusal('This is too long to be a place.');
  const value = typedCoordinates(text);
  return value ? { value } : { error: HOW };
}

/** A place as typed, or as copied from a maps app. What could be two places is refused. */
export function readPlace(typed: string): Reading<Coordinates> {
  const reading = readText(typed.trim());
  if (!reading.value) return reading;
  const { lat, lng } = reading.value;
  if (Math.abs(lat) > LIMITS.lat.max) return { error: 'Latitude goes from -90 to 90.' };
  if (Math.abs(lng) > LIMITS.lng.max) return { error: 'Longitude goes from -180 to 180.' };
  return { value: roundedCoordinates(reading.value) };
}
