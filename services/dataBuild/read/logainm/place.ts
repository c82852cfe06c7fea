import { z } from 'zod';

import type { AllNames } from '@/services/dataBuild/enrich/search/searchNames';
import { textOf } from '@/services/dataBuild/read/features/fields';

/** The data dictionary capitalises names that clients of the API see in camel case. */
function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.infer<z.ZodObject<Shape>>> {
  const ours = new Map(Object.keys(shape).map((name) => [name.toLowerCase(), name]));
  const rename = ([name, value]: [string, unknown]): [string, unknown] => [
    ours.get(name.toLowerCase()) ?? name,
    value,
  ];
  return z.preprocess(
    (value) =>
      value && typeof value === 'object'
        ? Object.fromEntries(Object.entries(value).map(rename))
        : value,
    z.object(shape),
  );
}

/** The dictionary's "none or one or many". */
function some<T>(item: z.ZodType<T>): z.ZodType<T[]> {
  return z.preprocess((value) => [value ?? []].flat(), z.array(item).default([])).default([]);
}

const TEXT = z.string().nullish();

export const PLACE = record({
  id: z.int(),
  replacementID: z.int().nullish(),
  placenames: some(record({ language: TEXT, wording: z.string(), main: z.boolean() })),
  geography: record({
    coordinates: some(record({ latitude: z.number(), longitude: z.number() })),
  }).nullish(),
  includedIn: some(record({ id: z.int(), nameEN: TEXT, nameGA: TEXT })),
  glossary: some(record({ headword: z.string(), translation: TEXT })),
}).refine(({ placenames, replacementID }) => placenames.length > 0 || replacementID, {
  path: ['placenames'],
  error: 'a place has no names',
});

export const PAGE = record({ totalCount: z.int(), totalPages: z.int(), results: some(PLACE) });

export type LogainmPlace = z.infer<typeof PLACE>;

/** `main` matters only where a place has several names in one language. */
export function mainNameOf({ placenames }: LogainmPlace, language: 'en' | 'ga'): string | null {
  const names = placenames.filter((name) => name.language === language);
  return textOf((names.length === 1 ? names[0] : names.find(({ main }) => main))?.wording);
}

export function namesOf(place: LogainmPlace): AllNames {
  return {
    nameEn: mainNameOf(place, 'en') ?? '',
    nameGa: mainNameOf(place, 'ga'),
    otherNames: place.placenames.map(({ wording }) => wording),
  };
}
