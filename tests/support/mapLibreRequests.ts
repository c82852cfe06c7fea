/** A stand-in for MapLibre's native request module, written from MLRNTransformRequest.m. */
const transforms = new Map();

export const nativeModule = {
  addUrlTransform: (id, match, find, replace) => transforms.set(id, { match, find, replace }),
  clearUrlTransforms: () => transforms.clear(),
};

/** The address that the phone would fetch. A transform that gives no valid address is passed over. */
export function addressSentFor(url) {
  for (const { match, find, replace } of transforms.values()) {
    if (match !== null && !new RegExp(match).test(url)) continue;
    const changed = url.replace(new RegExp(find, 'g'), replace);
    if (URL.canParse(changed)) url = changed;
  }
  return url;
}
