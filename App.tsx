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
import { RootNavigator } from './src/navigators/RootNavigator';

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

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
