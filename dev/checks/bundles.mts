import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'server'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

function buildReleaseBundle(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: 'inherit',
  });
}

function assertOnlyShippedSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  if (!sources.includes('App.tsx')) {
    throw new Error(`The source map of ${bundlePath} does not list App.tsx`);
  }
  const unshippedSources = sources.filter(source =>
    UNSHIPPED_DIRECTORIES.some(directory =>
      source.startsWith(directory + path.sep),
    ),
  );
  if (unshippedSources.length > 0) {
    throw new Error(`${bundlePath} contains ${unshippedSources.join(', ')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'coatpeg-bundles-'));
try {
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    buildReleaseBundle(platform, bundlePath);
    assertOnlyShippedSources(bundlePath);
    const megabytes = compileBytecode(bundlePath) / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
