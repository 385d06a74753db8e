import * as fc from 'fast-check';

import { coordinatesText } from '@/lib/reminders/coordinates';
import { readPlace } from '@/lib/reminders/place';

const TOWER = { lat: 48.8584, lng: 2.2945 };

const LINKS_TO_THE_TOWER = [
  'https://www.google.com/maps/place/Cafe/@48.86,2.33,17z/data=!4m14!1m7!3m6!1s0x1:0x1!2sParis!3b1!8m2!3d48.856614!4d2.3522219!3m5!1s0x2:0x2!8m2!3d48.8584!4d2.2945',
  'https://www.google.com/maps/search/48.8584,+2.2945',
  'https://www.google.co.uk/maps/place/48.8584,2.2945/@48.9,2.4,12z',
  'https://www.google.com/maps/search/?api=1&query=48.8584%2C2.2945',
  'https://www.google.de/maps/@48.8584,2.2945,17z',
  'https://maps.google.com/?q=loc:48.8584,2.2945+(Tower)&ll=40,2',
  'https://maps.apple.com/?ll=48.8584,2.2945&q=Tower',
  'https://maps.apple.com/place?coordinate=48.8584%2C2.2945&name=Tower',
  'https://www.openstreetmap.org/?mlat=48.8584&mlon=2.2945#map=12/48.9/2.4',
  'https://www.openstreetmap.org/query?lat=48.8584&lon=2.2945#map=12/48.80/2.40',
  'https://www.openstreetmap.org/search?lat=48.8584&lon=2.2945',
  'https://maps.apple.com/place?center=48.9,2.4&coordinate=48.8584,2.2945',
  'https://www.bing.com/maps?cp=48.9~2.4&sp=point.48.8584_2.2945_Tower',
  'https://yandex.ru/maps/?ll=2.4,48.9&pt=2.2945,48.8584&z=12',
  'https://yandex.com/maps/?ll=2.2945%2C48.8584&z=17',
  'https://waze.com/ul?ll=48.8584,2.2945',
];

test.each(LINKS_TO_THE_TOWER)('%s is the tower, however it is pasted', (link) => {
  const bare = link.replace('https://', '');
  for (const pasted of [
    link,
    bare,
    ` ${link}\r\n`,
    `The tower\n${link}`,
    link.replace('https', 'HTTP'),
    `${link}.`,
    `${link}, see you there`,
    `Meet at ${link} at 7.30, 100% sure!`,
    `The tower (${link}).`,
    `“${link}”`,
  ]) {
    expect(readPlace(pasted)).toEqual({ value: TOWER });
  }
});

test.each(['geo:48.8584,2.2945,35;u=10', 'geo:0,0?q=48.8584,2.2945(The tower) at noon'])(
  '%s is the tower',
  (link) => expect(readPlace(link)).toEqual({ value: TOWER }),
);

test.each([
  ['https://maps.google.com/?q=7,9+Rue+Exemple', /names a place without its coordinates/],
  ['maps.google.com/?q=7,9 Rue Exemple', /names a place without its coordinates/],
  ['https://www.google.com/maps/place/Cafe/@48.86,2.33,17z', /names a place without/],
  [
    'https://www.google.com/maps/search/cafe/@48.86,2.33,17z/data=!3d48.85!4d2.35',
    /names a place without/,
  ],
  ['https://maps.apple.com/?q=Cafe&sll=48.86,2.33', /names a place without/],
  ['https://www.openstreetmap.org/way/5013364#map=12/48.9/2.4', /names a place without/],
  ['https://yandex.ru/maps/org/cafe/123/?ll=2.4,48.9', /names a place without/],
  ['geo:48.86,2.33?q=cafe', /names a place without/],
  ['https://www.google.com/maps/dir/48.1,2.1/48.2,2.2/@48.15,2.15,10z', /is a route/],
  ['https://maps.apple.com/?saddr=48.1,2.1&daddr=48.2,2.2', /is a route/],
  ['https://www.openstreetmap.org/directions?route=48.1,2.1;48.2,2.2#map=9/48/2', /is a route/],
  ['https://yandex.ru/maps/?pt=2.1,48.1~2.2,48.2', /names a place without/],
  ['https://maps.google.com/?q=48.1,2.1 to 48.2,2.2', /names a place without/],
  ['https://maps.google.com/?q=40.7,74.05W', /names a place without/],
  ['https://www.openstreetmap.org/note/1#map=12/48.9/2.4', /names a place without/],
  ['https://maps.app.goo.gl/abc123', /holds no coordinates.*open it.*paste the full address/],
  ['https://osm.org/go/0BOdUuQ', /open it.*paste the full address/],
  ['https://example.com/?ll=2.29,48.85', /map service that the app does not know/],
  ['https://google.com.example.org/maps/@48.8,2.2,17z', /does not know/],
  ['https://maps.google.com/?q=1,2 https://maps.google.com/?q=3,4', /one link/],
  ['https://maps.google.com/?q=91,2', /Latitude goes/],
  ['https://www.google.com/maps/search/%E0%A4%A', /could not be read/],
  [`1${' ('.repeat(1000)}x`, /too long/],
  [`1${' ('.repeat(500)}x`, /too long/],
])('refused: %s', (text, message) => expect(readPlace(text).error).toMatch(message));

test('a place reads back unchanged, as saved and from each service’s link', () => {
  const angle = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lng) => {
      const [north, east] = [lat.toFixed(6), lng.toFixed(6)];
      const links = LINKS_TO_THE_TOWER.map((link) =>
        link.replace(/48\.8584|2\.2945/g, (old) => (old === '2.2945' ? east : north)),
      );
      for (const text of [coordinatesText({ lat, lng }), ...links]) {
        expect(readPlace(text).value).toEqual({ lat, lng });
      }
    }),
  );
});

test('no text makes it throw', () => {
  const prefixes = fc.constantFrom(
    '',
    'geo:',
    'https://',
    'google.com/maps/place/',
    'bing.com/maps?sp=',
  );
  fc.assert(
    fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, text) => {
      expect(Object.keys(readPlace(prefix + text))).toHaveLength(1);
    }),
  );
});
