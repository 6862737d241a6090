// Builds both release bundles with Metro and compiles them with Hermes, as a native build does.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_DIRECTORY_BY_HOST = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY_BY_HOST[process.platform]}/hermesc`;

function assertNoDevelopmentSources(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const developmentSources = sources.filter(source =>
    /^(dev|e2e|server|test)[\\/]/.test(relative('.', source)),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `Release bundle includes development sources: ${developmentSources.join(', ')}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const path = `${OUTPUT_DIRECTORY}/${platform}`;
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${path}.js --sourcemap-output ${path}.map`;
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options.split(' ')],
    { stdio: 'inherit' },
  );
  assertNoDevelopmentSources(`${path}.map`);
  execFileSync(
    hermesCompiler,
    ['-O', '-w', '-emit-binary', '-out', `${path}.hbc`, `${path}.js`],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${(statSync(`${path}.hbc`).size / 1024 ** 2).toFixed(2)} MiB of Hermes bytecode`,
  );
}
