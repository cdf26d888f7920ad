import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  deleteAllData,
  relaunchApp,
  resetSettings,
} from './src/app/delete-all-data';
import { launchApp } from './src/app/launch-app';
import { AppCommandsContext, type AppCommands } from './src/store/app-commands';
import { InputGuardProvider } from './src/components/input-guard/InputGuardProvider';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/store/services';
import { ServicesContext } from './src/store/services-context';
import type { AppStore } from './src/app/create-store';
import { useAppSelector } from './src/store/hooks';
import { ThemeRoot } from './src/theme/ThemeRoot';

const APP_COMMANDS: AppCommands = {
  launchApp,
  relaunchApp,
  deleteAllData,
  resetSettings,
};

interface AppProps {
  store: AppStore;
  services: Services;
  initialMetrics?: Metrics | null;
}

/** Draws nothing until the stored theme is known, so the launch screen leads straight to it. */
function LaunchedApp(): ReactElement | null {
  const isLaunching = useAppSelector(
    state => state.app.launchStatus === 'launching',
  );
  return isLaunching ? null : (
    <ThemeRoot>
      <AppCommandsContext value={APP_COMMANDS}>
        <InputGuardProvider>
          <AppShell />
        </InputGuardProvider>
      </AppCommandsContext>
    </ThemeRoot>
  );
}

export function App({
  store,
  services,
  initialMetrics = initialWindowMetrics,
}: AppProps): ReactElement {
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <LaunchedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </Provider>
  );
}
