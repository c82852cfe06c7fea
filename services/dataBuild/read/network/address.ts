/** `base` may come from a setting, typed with or without its last slash. */
export function addressUnder(base: string, rest: string): string {
  return base.replace(/\/$/, '') + rest;
}
