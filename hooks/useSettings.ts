import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { nameIn } from '@/utils/data/localName';
import type { Names } from '@/utils/data/townland';
import type { Bilingual } from '@/utils/strings/bilingual';
import type { Settings } from '@/utils/userData/settings';

export function useSetting<K extends keyof Settings>(
  name: K,
): [Settings[K], (value: Settings[K]) => void] {
  const { settings } = useApp();
  const value = useStore(settings.store, (state) => state[name]);
  return [value, (next) => void settings.change({ [name]: next })];
}

/** A string table in the interface language. */
export function useStrings<T>(table: Bilingual<T>): T {
  return table[useSetting('uiLanguage')[0]];
}

/** For the few places that have room for one name: the one in the interface language, if there is one. */
export function useLocalName(): (names: Names) => string {
  const [language] = useSetting('uiLanguage');
  return useCallback((names) => nameIn(language, names), [language]);
}
