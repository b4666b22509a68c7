// Builds each platform's release bundle, compiles it with hermesc and checks the result.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { exportBundle } = require('./exportBundle');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|scripts)\//;
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/**
 * @param {string} sourceMapPath
 * @returns {string[]} The bundled files, relative to the project root.
 */
function listBundledSources(sourceMapPath) {
  /** @type {{ sections: { map: { sources: string[] } }[] }} */
  const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sections.flatMap(({ map }) => map.sources).map(source => source.replace(/^\//, ''));
}

/** @param {string} platform */
function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  exportBundle({
    '--platform': platform,
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.join(OUTPUT_DIRECTORY, platform),
  });
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const sources = listBundledSources(`${bundlePath}.map`);
  if (!sources.includes('src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const byteCount = fs.statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes, more than ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes of bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
