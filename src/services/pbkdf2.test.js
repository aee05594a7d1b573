import fc from 'fast-check';
import {pbkdf2Sync} from 'node:crypto';
import {startKeyDerivation} from './pbkdf2';

test("the key is Node's for any password, however the work is divided", () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', maxLength: 80, size: 'max'}),
      fc.string(),
      fc.integer({min: 1, max: 20}),
      fc.nat(25),
      (password, salt, iterations, advanceCount) => {
        const derivation = startKeyDerivation(password, {salt, iterations});

        derivation.advance(advanceCount);

        expect(derivation.finish()).toBe(
          pbkdf2Sync(password, salt, iterations, 32, 'sha256').toString('hex'),
        );
      },
    ),
  );
});
