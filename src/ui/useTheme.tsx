import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

const ThemeOverrideContext = createContext<Theme | null>(null);

interface DarkThemeScopeProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Renders its children in the dark theme whatever the system setting, as the camera requires. */
export function DarkThemeScope({ isEnabled = true, children }: DarkThemeScopeProps): ReactElement {
  return (
    <ThemeOverrideContext value={isEnabled ? darkTheme : null}>{children}</ThemeOverrideContext>
  );
}

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return use(ThemeOverrideContext) ?? systemTheme;
}
