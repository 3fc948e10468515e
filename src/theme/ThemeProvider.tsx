import { createContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

export const IsDarkContext = createContext(false);

/** Subscribes to the system's colour scheme once, instead of once for each text and row. */
export function ThemeProvider({ children }: PropsWithChildren) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
