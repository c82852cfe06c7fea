import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useDeferredValue, useState } from 'react';

import type { StackRoutes } from '@/components/app/routes';
import { Field } from '@/components/common/Field';
import { Loaded } from '@/components/common/Loaded';
import { Page } from '@/components/common/Page';
import { SearchResults } from '@/components/search/SearchResults';
import { useSearch } from '@/hooks/useSearch';
import { useStrings } from '@/hooks/useSettings';
import { searchStrings } from '@/utils/strings/search';

export function SearchScreen({ route }: NativeStackScreenProps<StackRoutes, 'Search'>): ReactNode {
  const strings = useStrings(searchStrings);
  const [text, setText] = useState(route.params.text ?? '');
  const isForLocation = route.params.purpose === 'location';
  const search = useSearch(text, isForLocation);
  // Fifty rows are drawn in the background, so that a key or a fix can interrupt them.
  const outcome = useDeferredValue(search.data ?? null);

  return (
    <Page>
      <Field
        autoFocus={!route.params.text}
        label={strings.field}
        error={outcome?.kind === 'tooLong' ? strings.tooLong : null}
        value={text}
        onChangeText={setText}
        returnKeyType="search"
      />
      <Loaded query={search}>
        {() => <SearchResults outcome={outcome} isForLocation={isForLocation} />}
      </Loaded>
    </Page>
  );
}
