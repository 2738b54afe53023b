import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './tokens';

export const SchemeContext = createContext<keyof typeof palettes>('light');

export const usePalette = (): Palette => palettes[useContext(SchemeContext)];

/** Makes a hook that gives a style sheet for the present palette. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  const sheetFor = (scheme: keyof typeof palettes) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useContext(SchemeContext));
  };
}
