import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/layout/ErrorBoundary.js';
import DeviceContext from './src/contexts/DeviceContext.js';
import i18n from './src/locales/i18n.js';
import SessionGate from './src/navigation/SessionGate.js';

const App = ({ device, onReady }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <DeviceContext value={device}>
          <OverlayProvider>
            <ToastProvider>
              <StatusBar style="light" />
              <ErrorBoundary crashes={device.adapters.crashes}>
                <SessionGate onReady={onReady} />
              </ErrorBoundary>
            </ToastProvider>
          </OverlayProvider>
        </DeviceContext>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
