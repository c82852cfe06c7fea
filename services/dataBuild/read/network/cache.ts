export function cacheFolder(): string {
  return process.env.TOWNLAND_CACHE || '.cache';
}
