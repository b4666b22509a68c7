const path = require('node:path');

const { XMLParser, XMLValidator } = require('fast-xml-parser');

const { findMatches, findMissing, listFiles, readText } = require('./projectFiles');

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const GRADLE_SCRIPT = 'android/app/build.gradle';

/** Needed by the HTTP client, the notifier and the tracker, which the source does not name. */
const LIBRARY_PERMISSIONS = [
  'INTERNET',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
];

const EXPECTED_APPLICATION_ATTRIBUTES = {
  allowBackup: 'false',
  supportsRtl: 'true',
  usesCleartextTraffic: '${usesCleartextTraffic}',
};

/** @typedef {Record<string, string>} Attributes */

function parseManifest() {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission' || name === 'service',
  }).parse(readText(MANIFEST)).manifest;
}

/** @param {string} file */
function checkXmlSyntax(file) {
  const result = XMLValidator.validate(readText(file));
  return result === true ? [] : [`${file}:${result.err.line}: ${result.err.msg}`];
}

/** @param {import('./codeUsage').CodeUsage} usage */
function checkManifest({ androidPermissions, foregroundServiceTypes }) {
  /** @type {{ 'uses-permission': Attributes[], application: Attributes & { service: Attributes[] } }} */
  const { 'uses-permission': permissions, application } = parseManifest();
  const declared = permissions
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  const serviceTypes = application.service.map(({ foregroundServiceType }) =>
    foregroundServiceType.replace(/[A-Z]/g, '_$&').toUpperCase(),
  );
  const used = [
    ...LIBRARY_PERMISSIONS,
    ...androidPermissions,
    ...foregroundServiceTypes.map(type => `FOREGROUND_SERVICE_${type}`),
  ];
  return [
    ...findMissing(used, declared, MANIFEST),
    ...declared.filter(name => !used.includes(name)).map(name => `${name} is declared but unused`),
    ...findMissing(foregroundServiceTypes, serviceTypes, `A <service> of ${MANIFEST}`),
    ...Object.entries(EXPECTED_APPLICATION_ATTRIBUTES)
      .filter(([name, expected]) => application[name] !== expected)
      .map(([name, expected]) => `android:${name} must be "${expected}" in ${MANIFEST}`),
  ];
}

/**
 * @param {string[]} xmlFiles
 * @param {string[]} drawables
 */
function checkResourceReferences(xmlFiles, drawables) {
  const xml = xmlFiles.map(readText).join('\n');
  const fileResources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).map(file => {
    const [resourceType] = path.basename(path.dirname(file)).split('-');
    return `${resourceType}/${path.parse(file).name}`;
  });
  const valueResources = [...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
    ([, resourceType, name]) => `${resourceType}/${name}`,
  );
  // The names that start with abc_ belong to AppCompat.
  const references = findMatches(xml, /@(\w+\/(?!abc_)\w+)/g);
  return findMissing(
    [...references, ...drawables.map(name => `drawable/${name}`)],
    [...fileResources, ...valueResources],
    RESOURCE_DIRECTORY,
  );
}

/** @param {import('./codeUsage').CodeUsage} usage */
function checkAndroid(usage) {
  const xmlFiles = listFiles('android/app/src', /\.xml$/);
  const syntaxErrors = xmlFiles.flatMap(checkXmlSyntax);
  if (syntaxErrors.length > 0) {
    return syntaxErrors;
  }
  const copiedDirectories = findMatches(readText(GRADLE_SCRIPT), /from\("\.\.\/\.\.\/(.+?)"\)/g);
  return [
    ...checkManifest(usage),
    ...checkResourceReferences(xmlFiles, usage.drawables),
    ...findMissing(['assets/fonts', 'assets/sounds'], copiedDirectories, GRADLE_SCRIPT),
  ];
}

module.exports = { checkAndroid };
