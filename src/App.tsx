import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DrawingFontsProvider } from './canvas/DrawingFontsProvider';
import { AppShell } from './components/shell/AppShell';
import { AppContext } from './context/appContext';
import type { Services } from './services/services';
import { createAppStores, type AppStores } from './stores/appStores';
import { FONT_ASSETS } from './theme/fontAssets';
import { COLORS_BY_SCHEME, ColorSchemeContext } from './theme/theme';

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside the app's providers. */
  children?: ReactNode;
}

/** Loads what the first frame depends on, then starts what can arrive later. */
async function startStores({ settings, entitlement, library }: AppStores): Promise<void> {
  void library.getState().loadSummaries();
  await Promise.all([settings.persist.rehydrate(), entitlement.getState().loadCache()]);
  void entitlement.getState().refresh();
}

export function App({ services, children }: AppProps) {
  const [dependencies] = useState(() => ({ services, stores: createAppStores(services) }));
  const [areStoresReady, setAreStoresReady] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const appearance = useStore(dependencies.stores.settings, (settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void startStores(dependencies.stores).then(() => setAreStoresReady(true));
  }, [dependencies]);

  useEffect(() => services.systemTheme.setAppearance(appearance), [services, appearance]);

  // The splash screen stays until the first view is mounted, so none is mounted before the app is ready.
  const isReady = areStoresReady && (areFontsLoaded || fontError !== null);
  return (
    <DrawingFontsProvider>
      {isReady && (
        <GestureHandlerRootView
          style={[styles.root, { backgroundColor: COLORS_BY_SCHEME[scheme].screenBackground }]}
        >
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppContext value={dependencies}>
              <ColorSchemeContext value={scheme}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <AppShell>{children}</AppShell>
              </ColorSchemeContext>
            </AppContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )}
    </DrawingFontsProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
