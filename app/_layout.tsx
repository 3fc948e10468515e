import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useSessionState } from '@/providers/ServicesProvider';
import { fontAssets } from '@/theme/fontAssets';
import { useThemeColors } from '@/theme/useTheme';
import { ConfirmationDialog } from '@/ui/components/ConfirmationDialog';

export { CrashScreen as ErrorBoundary } from '@/ui/shell/CrashScreen';

export default function RootLayout() {
  const backgroundColor = useThemeColors().background;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionLoaded = useSessionState((state) => state.isLoaded);
  const isSignedIn = useSessionState((state) => state.session !== null);
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  // Navigators paint this background behind and between their screens.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: backgroundColor } }),
    [backgroundColor],
  );

  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-in-code" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
        <ConfirmationDialog />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
