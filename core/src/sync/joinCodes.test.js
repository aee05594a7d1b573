import fc from 'fast-check';
import {
  createJoinSecret,
  formatJoinCode,
  JOIN_SECRET_PATTERN,
  parseJoinCode,
} from './joinCodes.js';

const EXAMPLE_CODE = 'K7QM-2XPD@192.168.1.20:8470';

test('a formatted code parses back to its secret and address', () => {
  const bytesArbitrary = fc.uint8Array({minLength: 8, maxLength: 8});
  const addressArbitrary = fc.oneof(
    fc
      .tuple(fc.ipV4(), fc.integer({min: 1, max: 65535}))
      .map(([ip, port]) => `http://${ip}:${port}`),
    fc.domain().map(domain => `https://${domain}`),
  );
  fc.assert(
    fc.property(bytesArbitrary, addressArbitrary, (bytes, address) => {
      const parts = {secret: createJoinSecret(() => bytes), address};
      expect(parseJoinCode(formatJoinCode(parts))).toEqual(parts);
    }),
  );
});

test('letter case, spaces and look-alike letters do not matter', () => {
  expect(parseJoinCode(' k7om 2xpl @ 192.168.1.20:8470\n')).toEqual({
    secret: 'K70M2XP1',
    address: 'http://192.168.1.20:8470',
  });
});

test('any text gives a usable result or a clear error', () => {
  const damagedCodeArbitrary = fc
    .tuple(
      fc.nat(EXAMPLE_CODE.length),
      fc.nat(4),
      fc.string({unit: 'binary', maxLength: 4}),
    )
    .map(
      ([index, length, text]) =>
        EXAMPLE_CODE.slice(0, index) +
        text +
        EXAMPLE_CODE.slice(index + length),
    );
  const longCodeArbitrary = fc
    .string({minLength: 1})
    .map(text => `K7QM2XPD@${text.repeat(5000)}`);

  function getOutcome(code) {
    try {
      const {secret, address} = parseJoinCode(code);
      return (
        JOIN_SECRET_PATTERN.test(secret) &&
        /^https?:\/\/[^\s@?#]+$/.test(address) &&
        'valid'
      );
    } catch (error) {
      return error.code;
    }
  }

  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({unit: 'binary'}),
        damagedCodeArbitrary,
        longCodeArbitrary,
      ),
      code => {
        expect(['valid', 'invalidJoinCode', 'invalidAddress']).toContain(
          getOutcome(code),
        );
      },
    ),
    {numRuns: 2000},
  );
});
