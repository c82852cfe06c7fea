/** The cache of the app whose page is in the folder `scope`. Two copies on one site keep apart. */
export function cacheNameOf(scope: string): string {
  return `townland-compass ${scope}`;
}
