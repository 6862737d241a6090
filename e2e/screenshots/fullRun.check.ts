import { glob, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { OUTPUT_DIRECTORY, readManifest } from './support/output';

const NAVIGATION_DIRECTORY = fileURLToPath(
  new URL('../../src/navigation', import.meta.url),
);

/** Matches the name in a stack's `Users: UsersScreen`, and in a tab's `name: 'Orders'`. */
const ROUTE_NAME_PATTERN = /\b[A-Z]\w+(?=: \w+Screen\b)|(?<=name: ')\w+/g;

/** Reads the source as text, because Node.js cannot import React Native. */
async function listRouteNames() {
  const routeNames: string[] = [];
  for await (const path of glob('**/*.{ts,tsx}', {
    cwd: NAVIGATION_DIRECTORY,
    exclude: ['**/*.test.*'],
  })) {
    const source = await readFile(join(NAVIGATION_DIRECTORY, path), 'utf8');
    routeNames.push(...(source.match(ROUTE_NAME_PATTERN) ?? []));
  }
  return routeNames;
}

test('every route has a screenshot', async () => {
  const routeNames = await listRouteNames();
  const capturedNames = (await readManifest()).map(entry => entry.routeName);

  expect(routeNames).toEqual(expect.arrayContaining(['Users', 'Orders']));
  expect(routeNames.filter(name => !capturedNames.includes(name))).toEqual([]);
});

test('delete the screenshots of removed states', async () => {
  const stateNames = (await readManifest()).map(entry => entry.stateName);

  for await (const path of glob('*/*.png', { cwd: OUTPUT_DIRECTORY })) {
    if (!stateNames.includes(basename(path, '.png'))) {
      await rm(join(OUTPUT_DIRECTORY, path));
    }
  }
});
