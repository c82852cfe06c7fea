import { type ReactNode, useState } from 'react';

import { Glyph } from '@/components/common/Glyph';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Type } from '@/components/common/Type';
import { RecordingSwitch } from '@/components/history/RecordingSwitch';
import { OfflineSection } from '@/components/offline/OfflineSection';
import { PrivacyPolicy } from '@/components/privacy/PrivacyPolicy';
import { Diagnostics } from '@/components/settings/Diagnostics';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { ReplayTour } from '@/components/tour/ReplayTour';
import { useCredits } from '@/hooks/useCredits';
import { useAppVersion, useManifest } from '@/hooks/useDevice';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { diagnosticsStrings } from '@/utils/strings/diagnostics';
import { historyStrings } from '@/utils/strings/history';
import { settingsStrings } from '@/utils/strings/settings';

export function SettingsScreen(): ReactNode {
  const strings = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const diagnostics = useStrings(diagnosticsStrings);
  const [isDiagnosing, setDiagnosing] = useState(false);
  const history = useStrings(historyStrings);
  const appVersion = useAppVersion();
  const manifest = useManifest();
  const credits = useCredits();
  return (
    <>
      <Header title={strings.title} />
      <Page>
        <LanguageChoice />
        <Section title={common.compass}>
          <SwitchRow setting="keepAwake" label={strings.keepAwake} help={strings.keepAwakeHelp} />
        </Section>
        <Section title={history.title}>
          <RecordingSwitch />
          <Row>
            <Type>{strings.privacy}</Type>
          </Row>
        </Section>
        <OfflineSection />
        <ReplayTour />
        <PrivacyPolicy />
        <Section title={strings.about}>
          <Fact name={strings.appVersion} value={appVersion} />
          <Fact name={strings.dataVersion} value={manifest.version} />
          <Row
            right={<Glyph name="chevron-right" tone="muted" />}
            onPress={() => setDiagnosing(true)}
          >
            <Type kind="strong">{diagnostics.title}</Type>
          </Row>
        </Section>
        <Section title={strings.sources}>
          {credits.map(({ name, full }) => (
            <Fact key={name} name={name} value={full} />
          ))}
        </Section>
      </Page>
      {isDiagnosing && <Diagnostics onClose={() => setDiagnosing(false)} />}
    </>
  );
}

function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Row>
      <Type kind="strong">{name}</Type>
      <Type kind="small" tone="muted" selectable>
        {value}
      </Type>
    </Row>
  );
}
