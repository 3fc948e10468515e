import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { AppServices } from '@/services/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

const routes = require.context('../app');

/** Mounts the routes in `app/` with the services of an entry point. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <ThemeProvider>
          <ExpoRoot context={routes} />
        </ThemeProvider>
      </ServicesProvider>
    );
  });
}
