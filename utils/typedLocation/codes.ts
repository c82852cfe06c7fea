import { OpenLocationCode } from 'open-location-code';

import type { Reading, Refusal } from '@/utils/typedLocation/reading';

const PLUS_CODE = /(?:^|[^\w.])([2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,7})(?!\w|\.\d)/;
const EIRCODE = /\b(?:[A-Z]\d\d|D6W)(?:[ -][A-Z\d]{4}|(?!\d{4})[A-Z\d]{4})\b(?![.,]\d)/i;
const POSTCODE = /\bBT\d\d? ?\d[A-Z]{2}\b/i;

/** Null when the text holds no plus code. */
export function readPlusCode(text: string): Reading | null {
  const code = PLUS_CODE.exec(text)?.[1];
  if (!code) return null;
  const codes = new OpenLocationCode();
  if (codes.isShort(code)) return { refusal: 'shortPlusCode' };
  if (!codes.isFull(code)) return null;
  const { latitudeCenter, longitudeCenter } = codes.decode(code);
  return { lat: latitudeCenter, lon: longitudeCenter };
}

export function withoutPostalCode(text: string): string {
  return text.replace(POSTCODE, '|').replace(EIRCODE, '|');
}

/** Postal codes need a licensed table, so they are only recognised. */
export function postalRefusalOf(text: string): Refusal | null {
  if (POSTCODE.test(text)) return 'postcode';
  return EIRCODE.test(text) ? 'eircode' : null;
}
