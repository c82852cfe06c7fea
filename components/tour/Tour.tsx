import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Glyph } from '@/components/common/Glyph';
import { Page } from '@/components/common/Page';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFinishTour } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { tourStrings } from '@/utils/strings/tour';

const ICONS = ['sign-direction', 'compass', 'shield-lock'];

export function Tour(): ReactNode {
  const strings = useStrings(tourStrings);
  const finishTour = useFinishTour();
  const [step, setStep] = useState(0);
  const { title, body } = strings.slides[step];
  const isLast = step === strings.slides.length - 1;
  useAnnouncement(step > 0 ? `${title}. ${body}` : null);
  return (
    <Page contentContainerStyle={styles.page}>
      <View style={styles.slide}>
        <Plate kind="sign">
          <View style={styles.sign}>
            <Glyph name={ICONS[step]} tone="ahead" size={88} />
            <Type kind="name" tone="onSign" role="heading">
              {title}
            </Type>
          </View>
        </Plate>
        <Type style={styles.body}>{body}</Type>
        <Type kind="label" tone="muted">
          {strings.progress(step + 1, strings.slides.length)}
        </Type>
      </View>
      <Action
        isMain
        label={isLast ? strings.finish : strings.next}
        onPress={isLast ? finishTour : () => setStep(step + 1)}
      />
      {!isLast && <Action label={strings.skip} onPress={finishTour} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  slide: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  sign: { gap: 20, paddingHorizontal: 6, paddingVertical: 20 },
  body: { fontSize: 18, lineHeight: 26 },
});
