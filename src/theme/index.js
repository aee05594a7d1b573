import {DEFAULT_ACCENT_COLOR} from '@tillwell/core';
import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {createColors} from './colors';

export {SWATCHES} from './colors';

export const RADIUS = {small: 8, medium: 12, large: 16, round: 999};
export const CONTROL_HEIGHT = 48;

const PHONE_MAX_WIDTH = 699;
const PHONE_MAX_HEIGHT = 499;
const WIDE_MIN_WIDTH = 1000;

const TEXT_VARIANTS = {
  caption: {size: 12, weight: 'Regular'},
  body: {size: 14, weight: 'Regular'},
  label: {size: 14, weight: 'Medium'},
  bodyLarge: {size: 16, weight: 'Regular'},
  subheading: {size: 16, weight: 'SemiBold'},
  heading: {size: 18, weight: 'SemiBold'},
  title: {size: 24, weight: 'Bold'},
  display: {size: 36, weight: 'Bold'},
};

export function createTheme({
  accentColor = DEFAULT_ACCENT_COLOR,
  fontFamily = 'Poppins',
  fontScale = 1,
} = {}) {
  return {
    colors: createColors(accentColor),
    fontScale,
    /** Each weight is its own font file, named by its PostScript name. */
    getTextStyle(variant, weight = TEXT_VARIANTS[variant].weight) {
      const fontSize = Math.round(TEXT_VARIANTS[variant].size * fontScale);
      return {
        fontFamily: `${fontFamily}-${weight}`,
        fontSize,
        lineHeight: Math.round(fontSize * 1.4),
      };
    },
  };
}

export const ThemeContext = createContext(createTheme());

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(theme)`, built once per theme. */
export function createStyles(getStyles) {
  const sheetsByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheetsByTheme.has(theme)) {
      sheetsByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return sheetsByTheme.get(theme);
  };
}

/** `isPhone` has the bottom bar; `isWide` has room for two panes beside the rail. */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const isPhone = width <= PHONE_MAX_WIDTH || height <= PHONE_MAX_HEIGHT;
  return {
    width,
    height,
    isPhone,
    isWide: !isPhone && width >= WIDE_MIN_WIDTH,
    gutter: isPhone ? 16 : 24,
  };
}
