import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeHost } from '@/components/modals/NoticeHost';
import { QuestionHost } from '@/components/modals/QuestionHost';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { FaultNotice } from '@/components/shared/FaultNotice';
import { useStartup } from '@/hooks/useStartup';
import { queryClient } from '@/stores/queryClient';
import { palette } from '@/theme/palette';
import { BackgroundWork } from './BackgroundWork';
import { RootNavigator } from './navigation/RootNavigator';

export function App(): ReactElement {
  const { ready, problem, retry } = useStartup();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {problem !== null && (
          <FaultNotice title="Your data could not be opened" message={problem} onRetry={retry} />
        )}
        {ready && (
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary onError={() => queryClient.clear()}>
              <RootNavigator />
              <BackgroundWork />
              <NoticeHost />
              <QuestionHost />
            </ErrorBoundary>
          </QueryClientProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.navy } });
