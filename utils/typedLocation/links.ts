/** A web or `geo:` address. A `geo:` label may hold spaces, so it runs to the end of the line. */
export const LINK =
  /\bgeo:.*|(?:\bhttps?:\/\/|\b(?:[a-z\d-]+\.){1,4}[a-z]{2,5}(?=\/))\S*[^\s.,;>"”)]/i;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const GOOGLE_PIN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, 'g');
const GOOGLE_STOP = new RegExp(`!1d${DEGREES}!2d${DEGREES}`, 'g');
const CENTRES = [
  new RegExp(`^geo: ?${DEGREES}, ?${DEGREES}`, 'i'),
  new RegExp(`/@${DEGREES},${DEGREES}`),
  new RegExp(`[#&]map=[\\d.]+/${DEGREES}/${DEGREES}`),
];
const PLACE_IN_PATH = /(?:\/place|\/search|plus\.codes)\/([^/@]+)/;
const PIN_KEYS = ['coordinate', 'q', 'query', 'destination', 'daddr', 'marker'];
const CENTRE_KEYS = ['ll', 'center', 'viewpoint'];

/** The pieces of a link that may be its place: the pins first, and then the centre of its view. */
export function placesInLink(link: string): string[] {
  const [path, query] = partsOf(link);
  const lastPair = (form: RegExp): string[] => [...link.matchAll(form)].pop()?.slice(1) ?? [];
  const valuesOf = (keys: string[]): string[] => keys.flatMap((key) => query.getAll(key));
  return [
    // Google lists the places that were opened before, and a route's stops, ahead of the last.
    lastPair(GOOGLE_STOP).reverse().join(),
    lastPair(GOOGLE_PIN).join(),
    valuesOf(['mlat', 'mlon']).join(),
    ...valuesOf(PIN_KEYS),
    PLACE_IN_PATH.exec(path)?.[1] ?? '',
    ...valuesOf(CENTRE_KEYS),
    valuesOf(['lat', 'lon', 'lng']).join(),
    // By convention "geo:0,0" has no position.
    ...CENTRES.map((form) => form.exec(decoded(link))?.slice(1) ?? [])
      .filter((pair) => pair.some(Number))
      .map((pair) => pair.join()),
  ].filter(Boolean);
}

/** The name that a link such as `geo:0,0?q=Laragh` asks for, or nothing. */
export function nameInLink(link: string): string {
  const [path, query] = partsOf(link);
  return query.get('q') ?? query.get('query') ?? PLACE_IN_PATH.exec(path)?.[1] ?? '';
}

function partsOf(link: string): [path: string, query: URLSearchParams] {
  const [, path, query] = /^([^?#]*)\??([^#]*)/.exec(link) ?? [];
  return [decoded(path), new URLSearchParams(keepingPlusCodes(query))];
}

/** Unlike decodeURIComponent, this takes a link that was cut off in the middle of an escape. */
function decoded(text: string): string {
  return new URLSearchParams(`v=${keepingPlusCodes(text).replace(/&/g, '%26')}`).get('v') ?? '';
}

/** In a link a plus sign is a space, except in a plus code. */
function keepingPlusCodes(text: string): string {
  return text.replace(/\b(9C[2-9CFGHJMPQRVWX]{6})\+/gi, '$1%2B');
}
