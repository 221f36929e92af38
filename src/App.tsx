import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DrawingFontsProvider } from './canvas/DrawingFontsProvider';
import { AppShell } from './components/shell/AppShell';
import { AppContext } from './context/appContext';
import type { AppRuntime } from './stores/appRuntime';
import { FONT_ASSETS } from './theme/fontAssets';
import { COLORS_BY_SCHEME, ColorSchemeContext } from './theme/theme';

interface AppProps {
  runtime: AppRuntime;
  /** Rendered above the screens, inside the app's providers. */
  children?: ReactNode;
}

export function App({ runtime, children }: AppProps) {
  const { services, stores, readiness } = runtime;
  const [areStoresReady, setAreStoresReady] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const appearance = useStore(stores.settings, (settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => void readiness.then(() => setAreStoresReady(true)), [readiness]);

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
            <AppContext value={runtime}>
              <ColorSchemeContext value={scheme}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <KeyboardProvider>
                  <AppShell>{children}</AppShell>
                </KeyboardProvider>
              </ColorSchemeContext>
            </AppContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )}
    </DrawingFontsProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
