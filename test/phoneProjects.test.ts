import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import { fonts } from '../src/design-system/tokens/typography';

const androidManifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const infoPlist = readFileSync('ios/Dawnrun/Info.plist', 'utf8');

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

it('requests only network and biometric permissions on Android, libraries included', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .map(path => readFileSync(path, 'utf8'));

  const declared = findCaptures(
    [androidManifest, ...libraryManifests].join(),
    /<uses-permission[^>]+permission\.(\w+)"/g,
  );
  const removed = findCaptures(
    androidManifest,
    /permission\.(\w+)" tools:node="remove"/g,
  );

  expect(new Set(declared.filter(name => !removed.includes(name)))).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]),
  );
});

it('requests only the camera, Face ID and photos on iOS', () => {
  expect(findCaptures(infoPlist, /NS(\w+)UsageDescription/g)).toEqual([
    'Camera',
    'FaceID',
    'PhotoLibrary',
  ]);
});

it('declares no tracking in the iOS privacy manifest', () => {
  expect(readFileSync('ios/Dawnrun/PrivacyInfo.xcprivacy', 'utf8')).toMatch(
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
});

it.each(Object.values(fonts))('ships and registers the font %s', fontName => {
  expect(existsSync(`assets/fonts/${fontName}.ttf`)).toBe(true);
  expect(infoPlist).toContain(`<string>${fontName}.ttf</string>`);
});
