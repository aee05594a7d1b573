import {DEFAULT_ACCENT_COLOR} from '@tillwell/core';

/** The accent colours that Settings offers, by colour name. */
export const ACCENT_COLORS = {
  orange: DEFAULT_ACCENT_COLOR,
  pink: '#D6336C',
  purple: '#7048E8',
  blue: '#1C6FD6',
  teal: '#0B8585',
  green: '#2B8A3E',
};
