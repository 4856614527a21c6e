import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './tokens';

const ThemeContext = createContext(lightTheme);

const styleCaches = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

const getStyles = (theme, createStyles) => {
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles);
};

export const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export const useStyles = (createStyles) => getStyles(useTheme(), createStyles);
