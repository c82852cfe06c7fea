import type { ReactNode } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppNotices } from '@/components/app/AppNotices';
import { FailureScreen } from '@/components/app/FailureScreen';
import { Navigation } from '@/components/app/Navigation';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { useColours } from '@/components/theme/tokens';
import { Tour } from '@/components/tour/Tour';
import { AppContext, useStartedApp } from '@/hooks/useApp';
import { useRelaunch } from '@/hooks/useDevice';
import { useDataFailure } from '@/hooks/useFailures';
import { useFinishTour } from '@/hooks/useLocation';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { usePageLanguage } from '@/hooks/usePageLanguage';
import { useSetting } from '@/hooks/useSettings';
import type { App } from '@/services/app';

interface Props {
  starting: Promise<App>;
}

export function Root({ starting }: Props): ReactNode {
  const { ground } = useColours();
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: ground }]}>
      <SafeAreaProvider>
        <ThemeProvider>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
            {/* Android draws edge to edge, so it no longer makes room for the keyboard by itself. */}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <ErrorBoundary
                fallback={(retry) => <FailureScreen kind="unexpected" onRetry={retry} />}
              >
                <Launch starting={starting} />
              </ErrorBoundary>
            </KeyboardAvoidingView>
          </SafeAreaView>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launch({ starting }: Props): ReactNode {
  const app = useStartedApp(starting);
  if (!app) return <FirstVisitWait />;
  return (
    <AppContext value={app}>
      <Screens />
    </AppContext>
  );
}

/** On a slow connection, a browser takes a while even to learn the language. */
function FirstVisitWait(): ReactNode {
  const { accent } = useColours();
  return useOfflineCopy() && <ActivityIndicator color={accent} style={styles.fill} />;
}

function Screens(): ReactNode {
  const relaunch = useRelaunch();
  const failure = useDataFailure();
  const finishTour = useFinishTour();
  const [isTourSeen] = useSetting('tourSeen');
  usePageLanguage();
  if (failure) return <FailureScreen kind={failure} onRetry={relaunch} />;
  return (
    <>
      <AppNotices />
      {isTourSeen ? <Navigation /> : <Tour onFinish={finishTour} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
