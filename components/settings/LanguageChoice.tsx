import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { LANGUAGES } from '@/utils/strings/bilingual';
import { LANGUAGE_NAMES, settingsStrings } from '@/utils/strings/settings';

export function LanguageChoice(): ReactNode {
  const { language: title } = useStrings(settingsStrings);
  const [chosen, choose] = useSetting('uiLanguage');
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        {LANGUAGES.map((language) => (
          <Pressable
            key={language}
            role="radio"
            aria-checked={language === chosen}
            onPress={() => choose(language)}
          >
            <Row
              right={
                <Glyph
                  name={language === chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  tone="accent"
                />
              }
            >
              <Type kind="strong">{LANGUAGE_NAMES[language]}</Type>
            </Row>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
