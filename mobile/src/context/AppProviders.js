import { Fragment } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from '../theme';
import { DialogProvider } from './DialogContext';
import { ServicesProvider } from './ServicesContext';
import { ToastProvider } from './ToastContext';

const AppProviders = ({ services, store, Frame = Fragment, children }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <Frame>
                <ToastProvider>
                  <DialogProvider>{children}</DialogProvider>
                </ToastProvider>
              </Frame>
            </ThemeProvider>
          </StoreProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
