import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Action } from '@/components/common/Action';
import { Page } from '@/components/common/Page';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { LANGUAGES } from '@/utils/strings/bilingual';
import { commonStrings } from '@/utils/strings/common';
import { failureStrings } from '@/utils/strings/failures';

interface Props {
  kind: keyof typeof failureStrings.en.blocking;
  onRetry: () => void;
}

/** In both languages, since the settings may be what failed. */
export function FailureScreen({ kind, onRetry }: Props): ReactNode {
  const retry = LANGUAGES.map((language) => commonStrings[language].tryAgain).join(' • ');
  return (
    <Page contentContainerStyle={styles.centred}>
      {LANGUAGES.map((language) => (
        <Plate key={language} kind="plate">
          <Type kind="title" role="heading">
            {failureStrings[language].blocking[kind].title}
          </Type>
          <Type>{failureStrings[language].blocking[kind].body}</Type>
        </Plate>
      ))}
      <Action isMain label={retry} onPress={onRetry} />
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
