// Gradle and Xcode run this in every release build, with `android` or `ios` as the argument.
const { findReleaseErrors, readEnvFile } = require('./releaseSettings');

const errors = findReleaseErrors(process.argv[2], readEnvFile(), process.env);
for (const error of errors) {
  // Xcode lists the lines with this prefix as build errors.
  console.error(`error: release build: ${error} (see docs/mobile-release.md)`);
}
process.exitCode = errors.length > 0 ? 1 : 0;
