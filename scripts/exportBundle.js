const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { EXPO_ENVIRONMENT } = require('./expoEnvironment');

/**
 * Builds a production bundle as the native builds do, which leave minification to hermesc.
 * @param {Record<string, string>} options Options of `expo export:embed`.
 */
exports.exportBundle = options => {
  const args = Object.entries({ '--dev': 'false', '--minify': 'false', ...options }).flat();
  execFileSync('npx', ['expo', 'export:embed', ...args], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
};
