import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useStartUp } from '@/hooks/useStartUp';
import { leaderboardCache, queryClient } from '@/services/queryClient';
import { layout } from '@/theme/look';

import { Navigator } from './Navigator';

export function App(): ReactElement {
  const ready = useStartUp();
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={leaderboardCache}
        >
          <StatusBar style="light" />
          {ready && <Navigator />}
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
