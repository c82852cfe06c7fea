import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { GUTTER, useColours } from '@/components/theme/tokens';
import type { Query } from '@/hooks/useQuery';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';

/** A query's answer, or else its wait or its failure. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Query<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  const strings = useStrings(commonStrings);
  const { accent } = useColours();
  if (query.hasFailed) {
    const retry = { label: strings.tryAgain, onPress: query.retry };
    return <Notice isWarning icon="alert" text={strings.loadFailed} actions={[retry]} />;
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label={strings.loading} color={accent} style={styles.wait} />;
  }
  return children(query.data);
}

const styles = StyleSheet.create({ wait: { padding: GUTTER } });
