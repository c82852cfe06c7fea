import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import type { StackRoutes } from '@/components/app/routes';
import { AreaRow } from '@/components/common/AreaRow';
import { Field } from '@/components/common/Field';
import { Loaded } from '@/components/common/Loaded';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSearch } from '@/hooks/useAreas';
import { useGoTo } from '@/hooks/useGoTo';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import type { Match } from '@/services/townlands/search';
import { joinParts } from '@/utils/general/format';
import { MAX_SEARCH_LENGTH } from '@/utils/search/searchTerms';
import { commonStrings } from '@/utils/strings/common';
import { searchStrings } from '@/utils/strings/search';

export function SearchScreen({ route }: NativeStackScreenProps<StackRoutes, 'Search'>): ReactNode {
  const strings = useStrings(searchStrings);
  const { levels, county } = useStrings(commonStrings);
  const nameOf = useLocalName();
  const goTo = useGoTo();
  const [text, setText] = useState('');
  const isTooLong = text.length > MAX_SEARCH_LENGTH;
  const isForLocation = route.params.purpose === 'location';
  const search = useSearch(isTooLong ? '' : text, isForLocation);
  useAnnouncement(search.data?.matches.length === 0 ? strings.none : null);

  function choose(match: Match): void {
    if (isForLocation) goTo.location({ lat: match.lat, lon: match.lon, label: nameOf(match) });
    else goTo.map(match.id);
  }

  function captionOf({ level, parishEn, parishGa, ...match }: Match): string {
    const parish = parishEn && strings.parish(nameOf({ nameEn: parishEn, nameGa: parishGa }));
    return joinParts([levels[level], parish, county(match)]);
  }

  return (
    <Page>
      <Field
        autoFocus
        label={strings.field}
        error={isTooLong ? strings.tooLong : null}
        value={text}
        onChangeText={setText}
        returnKeyType="search"
      />
      <Loaded query={search}>
        {(result) =>
          result?.matches.length ? (
            <Section title={result.isCut ? strings.cut : strings.results}>
              {result.matches.map((match) => (
                <AreaRow
                  key={match.id}
                  testID="match"
                  names={match}
                  caption={captionOf(match)}
                  onPress={() => choose(match)}
                />
              ))}
            </Section>
          ) : (
            <Type tone="muted">{result ? strings.none : strings.hint}</Type>
          )
        }
      </Loaded>
    </Page>
  );
}
