import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { PersistGate } from 'redux-persist/integration/react';

import AppErrorBoundary from './src/components/layout/AppErrorBoundary';
import AppProviders from './src/context/AppProviders';
import LanguageSync from './src/i18n/LanguageSync';
import RootNavigator from './src/navigation/RootNavigator';
import { createAppStore } from './src/state/store';

// The splash screen stays until the first real screen has rendered.
SplashScreen.preventAutoHideAsync();

/** `Frame` is an optional component that wraps the interface, with access to theme and store. */
const App = ({ services, Frame }) => {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  const [isIconFontLoaded, iconFontError] = useFonts(Ionicons.font);

  if (!isIconFontLoaded && !iconFontError) return null;

  return (
    <AppProviders services={services} store={store} Frame={Frame}>
      <StatusBar style="auto" />
      <AppErrorBoundary onError={SplashScreen.hide}>
        <PersistGate persistor={persistor}>
          <LanguageSync onBeforeReload={persistor.flush} />
          <RootNavigator onReady={SplashScreen.hide} />
        </PersistGate>
      </AppErrorBoundary>
    </AppProviders>
  );
};

export default App;
