import {createNextVersion, isNewerVersion} from './versions.js';

test('a tie in updatedAt goes to the greater device id', () => {
  expect(
    isNewerVersion(
      {updatedAt: 5, deviceId: 'b'},
      {updatedAt: 5, deviceId: 'a'},
    ),
  ).toBe(true);
});

test('an edit wins over its previous version although the clock is behind', () => {
  const previous = {updatedAt: 1000, deviceId: 'z'};

  expect(
    isNewerVersion(
      createNextVersion(previous, {}, {createdAt: 1, deviceId: 'a'}),
      previous,
    ),
  ).toBe(true);
});
