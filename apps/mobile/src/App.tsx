import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, Trouble } from '@/components/Crash';
import { DialogHost } from '@/components/Dialog';
import { Screen } from '@/components/Screen';
import { Empty, Loading } from '@/components/States';
import { ToastHost } from '@/components/ToastHost';
import { loadCatalogue } from '@/data/catalogue';
import { resumeSession, useSessionState } from '@/data/session';
import { GestureRoot } from '@/device/GestureRoot';
import { keepOfflineCopy } from '@/device/offlineCopy';
import { Navigation } from '@/navigation/Navigation';
import { fontFiles } from '@/theme/fonts';
import { SchemeContext } from '@/theme/useTheme';

void SplashScreen.preventAutoHideAsync();

function Content() {
  const state = useSessionState();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = (fontsLoaded || fontError !== null) && state.status !== 'starting';

  useEffect(() => {
    void resumeSession();
    // Read while the database opens, when there is nothing to draw.
    void loadCatalogue();
  }, []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    // The first screen needs no offline copy, so that waits until it is up.
    keepOfflineCopy();
  }, [ready]);

  if (!ready)
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  if (state.status === 'broken') return <Trouble message={state.message} onRetry={resumeSession} />;
  if (state.status === 'waiting-for-other-tab') {
    return (
      <Screen>
        <Empty
          picture="🗂️"
          title="Open in another tab"
          text="Close the other tab and the app will carry on here."
        />
      </Screen>
    );
  }
  return <Navigation signedIn={state.status === 'signed-in'} />;
}

export function App() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureRoot style={styles.fill}>
      <SafeAreaProvider>
        <SchemeContext value={scheme}>
          <StatusBar style="auto" />
          <CrashBoundary>
            <Content />
          </CrashBoundary>
          <DialogHost />
          <ToastHost />
        </SchemeContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
