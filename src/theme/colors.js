import tinycolor from 'tinycolor2';

const MINIMUM_CONTRAST = 4.5;
const ROUNDING_MARGIN = 0.05;

const BASE_COLORS = {
  rail: '#021526',
  railRaised: '#0D263F',
  railHighlight: '#1C3A57',
  railText: '#B4C0CC',
  background: '#F4F4F4',
  card: '#FFFFFF',
  divider: '#E4E4E4',
  border: '#C9CED3',
  text: '#14202B',
  textSecondary: '#5F6B76',
  textInverse: '#FFFFFF',
  success: '#17662F',
  successTint: '#E2F1E4',
  warning: '#845000',
  warningTint: '#FDF0D5',
  danger: '#B3261E',
  dangerTint: '#FCE4E3',
  info: '#1F5A9B',
  infoTint: '#DFECFA',
  transparent: 'transparent',
};

/** By category color name: the tile's `tint`, and the `shade` of its icon. */
export const SWATCHES = {
  yellow: {tint: '#FBF0CE', shade: '#7D5C05'},
  orange: {tint: '#FAE9DB', shade: '#96450F'},
  blue: {tint: '#DFECFA', shade: '#1F5A9B'},
  purple: {tint: '#EBE6F8', shade: '#583EA0'},
  green: {tint: '#E2F1E4', shade: '#256B38'},
  pink: {tint: '#FBE4EE', shade: '#A12A5E'},
  teal: {tint: '#DAF1F0', shade: '#136763'},
  gray: {tint: '#E7EAED', shade: '#47535E'},
};

function darkenUntilReadable(color, background) {
  let shade = tinycolor(color);
  while (
    tinycolor.readability(shade, background) <
    MINIMUM_CONTRAST + ROUNDING_MARGIN
  ) {
    shade = tinycolor.mix(shade, '#000000', 2);
  }
  return shade.toHexString();
}

/**
 * `accent` is for decoration, `accentFill` lies under white text, and
 * `accentText` is readable on white, on the background and on `accentTint`.
 */
export function createColors(accent) {
  const accentTint = tinycolor.mix(accent, BASE_COLORS.card, 87).toHexString();
  return {
    ...BASE_COLORS,
    accent,
    accentTint,
    accentFill: darkenUntilReadable(accent, BASE_COLORS.card),
    accentText: darkenUntilReadable(
      darkenUntilReadable(accent, accentTint),
      BASE_COLORS.background,
    ),
  };
}
