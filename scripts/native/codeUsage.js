const { findMatches, listFiles, readText } = require('./projectFiles');

/** @typedef {ReturnType<typeof getCodeUsage>} CodeUsage */

/** Lists the native resources that the app's source names. */
function getCodeUsage() {
  const source = listFiles('src/device', /(?<!\.test)\.tsx?$/)
    .map(readText)
    .join('\n');
  const usage = {
    fontNames: findMatches(readText('src/theme/typography.ts'), /'([A-Z]\w+-[A-Z]\w+)'/g),
    soundFiles: findMatches(source, /'(\w+\.wav)'/g),
    drawables: findMatches(source, /'(ic_\w+)'/g),
    androidPermissions: findMatches(source, /\bANDROID\.([A-Z_]+)/g),
    foregroundServiceTypes: findMatches(source, /\bFOREGROUND_SERVICE_TYPE_([A-Z_]+)/g),
    iosPermissions: findMatches(source, /\bIOS\.([A-Z_]+)/g),
    settingKeys: findMatches(source, /\bConfig\.([A-Z_]+)/g),
  };
  // A pattern that no longer matches would make its checks pass without checking anything.
  for (const [name, values] of Object.entries(usage)) {
    if (values.length === 0) {
      throw new Error(`Found no ${name} in the source; update its pattern in codeUsage.js`);
    }
  }
  return usage;
}

module.exports = { getCodeUsage };
