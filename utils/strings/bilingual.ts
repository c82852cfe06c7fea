export const LANGUAGES = ['en', 'ga'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Bilingual<T> = Record<Language, T>;

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The English table sets the type, so a missing Irish string fails the type check. */
export function bilingual<T>(en: T, ga: NoInfer<T>): Bilingual<T> {
  return { en, ga };
}
