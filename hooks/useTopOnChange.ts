import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a page that goes back to its top when `subject` changes, or when it next shows. */
export function useTopOnChange(subject: string): RefObject<ScrollView | null> {
  const page = useRef<ScrollView>(null);
  const shown = useRef(subject);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || shown.current === subject) return;
    shown.current = subject;
    page.current?.scrollTo({ y: 0, animated: false });
  }, [isFocused, subject]);
  return page;
}
