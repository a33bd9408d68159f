import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors } from './src/components/theme';
import { Toast } from './src/components/Toast';
import { ServicesContext, useServices } from './src/context/hooks';
import type { Services } from './src/context/services';
import type { Startup } from './src/context/startup';
import { RootNavigator } from './src/navigators/RootNavigator';
import { StartupErrorScreen } from './src/screens/StartupErrorScreen';

function CurrentToast() {
  const message = useStore(useServices().toasts.store, state => state.message);
  return <Toast message={message} />;
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle="light-content" />
              <RootNavigator />
              <CurrentToast />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** The root of both entry points. While loading, the native or HTML launch background is visible. */
export function AppRoot({ startup }: { startup: Startup }) {
  const state = useStore(startup.store);
  if (state.status === 'loading') return null;
  if (state.status === 'ready') return <App services={state.services} />;
  return (
    <I18nextProvider i18n={state.i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <StartupErrorScreen onRetry={() => void startup.retry()} />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
