import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import {createColors} from './colors';

const accentArbitrary = fc
  .nat(0xffffff)
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

test.each([
  ['accentFill', 'textInverse'],
  ['accentText', 'accentTint'],
  ['accentText', 'background'],
])(
  '%s has a contrast of 4.5 with %s for any accent',
  (firstName, secondName) => {
    fc.assert(
      fc.property(accentArbitrary, accent => {
        const colors = createColors(accent);
        expect(
          tinycolor.readability(colors[firstName], colors[secondName]),
        ).toBeGreaterThanOrEqual(4.5);
      }),
    );
  },
);
