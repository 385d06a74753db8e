// Where each map service keeps a place in its links.
import type { Coordinates } from './coordinates';

export interface LinkContent {
  isRoute?: boolean;
  /** A marked point. */
  pin?: Coordinates;
  /** It is about a place that it only names, so the middle of its view may be somewhere else. */
  namesPlace?: boolean;
  view?: Coordinates;
}

const NUMBER = String.raw`([+-]?\d+(?:\.\d+)?)`;
/** Two numbers and at most a label in brackets. "7,9 Rue Exemple" is an address. */
const PAIR = new RegExp(String.raw`^(?:loc:)?${NUMBER} ?, ?${NUMBER} ?(?:\(.*\))?$`);
const DECIMALS = String.raw`[+-]?\d+\.\d+ ?, ?[+-]?\d+\.\d+`;
/** Where a link ends in a pair, the sender's sentence may go on. A second pair is a second place. */
const PAIR_THEN_WORDS = new RegExp(String.raw`^((?:loc:)?${DECIMALS})(?![\w°]|.*${DECIMALS}).*`);

/** `shape` captures a latitude, then a longitude. */
function latLng(text: string | null | undefined, shape = PAIR): Coordinates | undefined {
  const found = shape.exec((text ?? '').trim().replace(PAIR_THEN_WORDS, '$1'));
  return found ? { lat: Number(found[1]), lng: Number(found[2]) } : undefined;
}

function lngLat(text: string | null): Coordinates | undefined {
  const pair = latLng(text);
  return pair && { lat: pair.lng, lng: pair.lat };
}

/** A pair after `before`, with `between` between its numbers. */
const pairAfter = (before: string, between: string) =>
  new RegExp(`${before}${NUMBER}${between}${NUMBER}`);

const firstOf = (query: URLSearchParams, ...names: string[]) =>
  names.map((name) => query.get(name)).find(Boolean);

function google({ pathname, searchParams: query }: URL): LinkContent {
  const path = decodeURIComponent(pathname.replaceAll('+', ' '));
  const [, kind, name] = /\/(place|search|dir)\/([^/]*)/.exec(path) ?? [];
  const asked = firstOf(query, 'q', 'query') ?? name;
  // A place's link may hold the places that were looked at before it. Its own comes last.
  const lastPin = latLng(path.slice(path.lastIndexOf('!3d')), pairAfter('^!3d', '!4d'));
  return {
    isRoute: kind === 'dir' || !!firstOf(query, 'daddr', 'saddr', 'destination'),
    pin: (kind === 'place' ? lastPin : undefined) ?? latLng(asked),
    namesPlace: !!(kind ?? asked ?? firstOf(query, 'cid', 'ftid')),
    view: latLng(path, pairAfter('/@', ',')) ?? latLng(firstOf(query, 'll', 'center')),
  };
}

const apple = ({ pathname, searchParams: query }: URL): LinkContent => ({
  isRoute: pathname.startsWith('/directions') || !!firstOf(query, 'daddr', 'saddr'),
  // Beside `ll`, `q` is the pin's label.
  pin: latLng(firstOf(query, 'coordinate', 'll', 'q')),
  namesPlace: !!firstOf(query, 'q', 'query', 'address', 'place-id', 'auid'),
  view: latLng(query.get('center')),
});

const openStreetMap = ({ pathname, searchParams: query, hash }: URL): LinkContent => ({
  isRoute: pathname.startsWith('/directions'),
  pin:
    latLng(`${firstOf(query, 'mlat', 'lat')},${firstOf(query, 'mlon', 'lon')}`) ??
    latLng(query.get('query')),
  namesPlace: /^\/(node|way|relation|note|search)/.test(pathname),
  view: latLng(hash, pairAfter(String.raw`map=\d+/`, '/')),
});

function bing({ searchParams: query }: URL): LinkContent {
  const points = query.get('sp')?.split('~') ?? [];
  const asked = firstOf(query, 'q', 'where1');
  return {
    isRoute: query.has('rtp'),
    pin:
      points.length === 1 ? latLng(points[0], pairAfter(String.raw`^point\.`, '_')) : latLng(asked),
    namesPlace: !!(asked ?? firstOf(query, 'sp', 'ss', 'ty')),
    view: latLng(query.get('cp'), pairAfter('^', '~')),
  };
}

/** Yandex puts the longitude first. */
const yandex = ({ pathname, searchParams: query }: URL): LinkContent => ({
  isRoute: query.has('rtext'),
  pin: lngLat(firstOf(query, 'pt', 'whatshere[point]', 'poi[point]') ?? null),
  namesPlace: /\/(org|house|geo|search)\//.test(pathname) || !!firstOf(query, 'text', 'pt', 'oid'),
  view: lngLat(query.get('ll')),
});

function waze({ searchParams: query }: URL): LinkContent {
  // Beside `q`, `ll` only says where to search.
  return { namesPlace: query.has('q'), view: latLng(query.get('ll')) };
}

export function geoLink({ pathname, searchParams: query }: URL): LinkContent {
  const view = latLng(pathname, pairAfter('^', ','));
  return { pin: latLng(query.get('q')), namesPlace: query.has('q'), view };
}

/** "google.com", "google.de", "google.co.uk" and their subdomains. */
const anyCountry = (name: string) =>
  new RegExp(String.raw`(^|\.)${name}\.(com|[a-z]{2}|com?\.[a-z]{2})$`);

export const MAP_SERVICES = [
  { host: anyCountry('google'), read: google },
  { host: /^maps\.apple\.com$/, read: apple },
  { host: /(^|\.)(openstreetmap|osm)\.org$/, read: openStreetMap },
  { host: /(^|\.)bing\.com$/, read: bing },
  { host: anyCountry('yandex'), read: yandex },
  { host: /(^|\.)waze\.com$/, read: waze },
];

export const SHORT_LINK_HOST = /(^|\.)(goo\.gl|g\.co|share\.google|maps\.apple)$/;
