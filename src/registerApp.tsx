import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { findDeviceLanguage } from '@/hooks/useAppLanguage';
import { i18n } from '@/i18n';
import { ServicesProvider } from '@/providers/ServicesProvider';
import type { AppServices } from '@/services/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { preloadRoutes } from './preloadRoutes';

const routes = require.context('../app');

/** Mounts the routes in `app/` with the services of an entry point. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  void i18n.changeLanguage(findDeviceLanguage(getLocales()));
  preloadRoutes(routes);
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
