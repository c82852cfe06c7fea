const ECLIPSIS_OR_TS = /^(?:m(?=b)|g(?=c)|n(?=[dg])|bh(?=f)|b(?=p)|d(?=t)|t(?=s))/;
const LENITION = /^([bcdfgmpst])h/;

/** A lower-case word as it is without its eclipsis, its lenition or a t before s. */
export function unmutated(word: string): string {
  return word.replace(ECLIPSIS_OR_TS, '').replace(LENITION, '$1');
}

/**
 * Drops the prefixes that only a capital or a hyphen shows: hAbhann, tUisce, n-éan, g-Cloch.
 * Tairbh keeps its T.
 */
export function withoutMarkedPrefixes(name: string): string {
  return name
    .replace(/(?<!\p{L})[hnt](?=[AEIOUÁÉÍÓÚ])/gu, '')
    .replace(/(?<![\p{L}'’])(?:bh|[bdghmnt])-(?=\p{L})/giu, '')
    .replace(/(?<=(?<!\p{L})na )h(?=[aeiouáéíóú])/gu, '');
}
