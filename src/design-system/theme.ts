import { createContext, useContext } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { type Colors, darkColors, lightColors } from './tokens/colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}

/** Builds the styles once per theme, and returns a hook that selects the current theme's. */
export function createStylesHook<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
