import { appendFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { type CDPSession, test } from '@playwright/test';

export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../screenshots', import.meta.url),
);

interface ManifestEntry {
  stateName: string;
  routeName: string;
}

/** Playwright empties outputDir at the start, so the manifest lists only this run's states. */
function getManifestPath() {
  return join(test.info().project.outputDir, 'states.jsonl');
}

export function addManifestEntry(entry: ManifestEntry) {
  return appendFile(getManifestPath(), `${JSON.stringify(entry)}\n`);
}

export async function readManifest(): Promise<ManifestEntry[]> {
  const text = await readFile(getManifestPath(), 'utf8');
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

/** Unlike page.screenshot, the protocol offers the fast PNG encoder. */
export async function saveScreenshot(
  devTools: CDPSession,
  directoryName: string,
  stateName: string,
) {
  const { data } = await devTools.send('Page.captureScreenshot', {
    optimizeForSpeed: true,
  });
  const directory = join(OUTPUT_DIRECTORY, directoryName);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, `${stateName}.png`), data, 'base64');
}
