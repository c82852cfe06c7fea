import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Action, IconAction } from '@/components/common/Action';
import { Glyph } from '@/components/common/Glyph';
import { Page } from '@/components/common/Page';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import type { IconName } from '@/components/theme/icons';
import { COLUMN, FONTS, GUTTER, typeOf } from '@/components/theme/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { LANGUAGE_NAMES } from '@/utils/strings/settings';
import { tourStrings } from '@/utils/strings/tour';

const ICONS: IconName[] = ['sign-direction', 'compass', 'shield-lock'];

export function Tour({ onFinish }: { onFinish: () => void }): ReactNode {
  const strings = useStrings(tourStrings);
  const { back } = useStrings(commonStrings);
  const [language, setLanguage] = useSetting('uiLanguage');
  const otherLanguage = language === 'en' ? 'ga' : 'en';
  const [step, setStep] = useState(0);
  const { title, body } = strings.slides[step];
  const isLast = step === strings.slides.length - 1;
  useAnnouncement(`${title}. ${body}`);
  return (
    <>
      <Page tabIndex={0} contentContainerStyle={styles.page}>
        <View style={styles.bar}>
          {step > 0 && (
            <IconAction icon="arrow-left" label={back} onPress={() => setStep(step - 1)} />
          )}
          <Type kind="label" tone="muted" style={styles.wide}>
            {strings.progress(step + 1, strings.slides.length)}
          </Type>
          <Action
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => setLanguage(otherLanguage)}
          />
        </View>
        <View style={styles.slide}>
          <Plate kind="sign">
            <View style={styles.sign}>
              <Glyph name={ICONS[step]} tone="ahead" size={64} />
              <Type kind="name" tone="onSign" role="heading">
                {title}
              </Type>
            </View>
          </Plate>
          <Type style={styles.body}>{body}</Type>
        </View>
      </Page>
      <View style={[styles.foot, { paddingBottom: GUTTER + useSafeAreaInsets().bottom }]}>
        {!isLast && (
          <View style={styles.half}>
            <Action label={strings.skip} onPress={onFinish} />
          </View>
        )}
        <View style={styles.half}>
          <Action
            isMain
            label={isLast ? strings.finish : strings.next}
            onPress={isLast ? onFinish : () => setStep(step + 1)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wide: { flex: 1 },
  slide: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  sign: { gap: 12, paddingHorizontal: 6, paddingVertical: 10 },
  body: typeOf(FONTS.regular, 18),
  // Outside the page, so that they stay in view on a small phone.
  foot: { ...COLUMN, flexDirection: 'row', flexWrap: 'wrap', gap: 10, padding: GUTTER },
  half: { flexGrow: 1, flexBasis: 130 },
});
