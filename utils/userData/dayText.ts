import { bothNamesIn } from '@/utils/data/localName';
import { formatDate, joinParts } from '@/utils/general/format';
import type { Language } from '@/utils/strings/bilingual';
import { commonStrings } from '@/utils/strings/common';
import { historyStrings } from '@/utils/strings/history';
import { type Visit, walkersClock } from '@/utils/userData/visit';

/** A day's townlands as a message, a line each, with both names. */
export function dayText(localDate: string, visits: Visit[], language: Language): string {
  const heading = historyStrings[language].dayHeading(formatDate(localDate, language));
  const lines = visits.map((visit) => {
    const place = [bothNamesIn(language, visit), commonStrings[language].county(visit)];
    return `${walkersClock(visit).time} ${joinParts(place, ', ')}`;
  });
  return [heading, ...lines].join('\n');
}
