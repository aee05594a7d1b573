import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const readText = relativePath =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
const listMatches = (relativePath, pattern) =>
  readText(relativePath).match(pattern).sort();

test('Info.plist registers every bundled font', () => {
  const fontFiles = fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'src/assets/fonts'))
    .filter(name => name.endsWith('.ttf'));

  expect(listMatches('ios/Tillwell/Info.plist', /[\w-]+\.ttf/g)).toEqual(
    fontFiles.sort(),
  );
});

test.each(['en', 'de'])('every iOS permission has a text in %s', language => {
  const pattern = /NS\w+UsageDescription/g;

  expect(
    listMatches(`ios/Tillwell/${language}.lproj/InfoPlist.strings`, pattern),
  ).toEqual(listMatches('ios/Tillwell/Info.plist', pattern));
});

test.each([
  'android/app/src/main/java/com/tillwell/app/MainActivity.kt',
  'ios/Tillwell/AppDelegate.swift',
])('%s starts the component that index.js registers', relativePath => {
  const {name} = JSON.parse(readText('app.json'));

  expect(readText(relativePath)).toContain(`"${name}"`);
});
