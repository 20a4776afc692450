import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoveryCodeDialog } from '@/components/account/RecoveryCodeDialog';
import { NoticeHost } from '@/components/modals/NoticeHost';
import { QuestionHost } from '@/components/modals/QuestionHost';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { FaultNotice } from '@/components/shared/FaultNotice';
import { useStartup } from '@/hooks/useStartup';
import { reportFault } from '@/services/crash/crashReports';
import { useAccount } from '@/stores/accountStore';
import { queryClient } from '@/stores/queryClient';
import { palette } from '@/theme/palette';
import { BackgroundWork } from './BackgroundWork';
import { RootNavigator } from './navigation/RootNavigator';

function onScreenError(error: unknown): void {
  reportFault(error, 'screen');
  queryClient.clear();
}

export function App(): ReactElement {
  const { ready, problem, retry } = useStartup();
  const generation = useAccount((account) => account.generation);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {problem !== null && (
          <FaultNotice title="Your data could not be opened" message={problem} onRetry={retry} />
        )}
        {ready && (
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary key={generation} onError={onScreenError}>
              <RootNavigator />
              <BackgroundWork />
              <NoticeHost />
              <QuestionHost />
              <RecoveryCodeDialog />
            </ErrorBoundary>
          </QueryClientProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.navy } });
