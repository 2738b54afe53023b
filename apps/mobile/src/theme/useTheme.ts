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

/** A style for each token. On the web a sheet's style is worked out once, and an inline one each time. */
export function styleEach<Name extends string, Value, Style>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

export const useFills = themedStyles((palette) =>
  styleEach(palette, (backgroundColor) => ({ backgroundColor })),
);
