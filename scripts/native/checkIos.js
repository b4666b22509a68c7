const plist = require('plist');
const xcode = require('xcode');

const { findMatches, findMissing, hasFile, readText, resolvePath } = require('./projectFiles');

const PROJECT = 'ios/Houma.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Houma/Info.plist';
const PRIVACY_MANIFEST = 'ios/Houma/PrivacyInfo.xcprivacy';
const LANGUAGES = ['fr', 'ar', 'en'];
/** Its pod copies it into the app. */
const ICON_FONT_FILE = 'MaterialDesignIcons.ttf';

/** @type {Record<string, { handler: string, textKey: string }>} */
const PERMISSION_DECLARATIONS = {
  CAMERA: { handler: 'Camera', textKey: 'NSCameraUsageDescription' },
  LOCATION_ALWAYS: {
    handler: 'LocationAlways',
    textKey: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    textKey: 'NSLocationWhenInUseUsageDescription',
  },
};

/** App Store Connect requires these because the tracker and the photo picker link the frameworks. */
const LIBRARY_TEXT_KEYS = ['NSMotionUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** @param {string} file */
function parsePlist(file) {
  return /** @type {Record<string, string[] | undefined>} */ (plist.parse(readText(file)));
}

/** @param {string[]} permissions */
function checkPermissions(permissions) {
  const unknownErrors = findMissing(
    permissions,
    Object.keys(PERMISSION_DECLARATIONS),
    'checkIos.js',
  );
  if (unknownErrors.length > 0) {
    return unknownErrors;
  }
  const declarations = permissions.map(permission => PERMISSION_DECLARATIONS[permission]);
  const textKeys = [...declarations.map(({ textKey }) => textKey), ...LIBRARY_TEXT_KEYS];
  const info = parsePlist(INFO_PLIST);
  const [setupCall = ''] = findMatches(readText('ios/Podfile'), /setup_permissions\((.+?)\)/gs);
  return [
    ...findMissing(
      declarations.map(({ handler }) => handler),
      findMatches(setupCall, /'(\w+)'/g),
      'setup_permissions in ios/Podfile',
    ),
    ...findMissing(
      textKeys,
      Object.keys(info).filter(key => info[key]),
      INFO_PLIST,
    ),
    ...findMissing(['location'], info.UIBackgroundModes ?? [], 'UIBackgroundModes'),
    ...LANGUAGES.flatMap(language => {
      const file = `ios/Houma/${language}.lproj/InfoPlist.strings`;
      return findMissing(textKeys, findMatches(readText(file), /^"(\w+)" = "[^"]+";$/gm), file);
    }),
  ];
}

/** @param {string[]} bundledFiles */
function checkXcodeProject(bundledFiles) {
  const project = xcode.project(resolvePath(PROJECT)).parseSync();
  const resources = project
    .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(({ comment }) => comment.replace(' in Resources', ''));
  const referencedPaths = Object.values(project.pbxFileReferenceSection())
    .filter(reference => typeof reference !== 'string')
    .map(({ path }) => path.replaceAll('"', ''))
    // The other references are build products and files that CocoaPods generates.
    .filter(path => /^(Houma|\.\.)\//.test(path));
  const { version } = JSON.parse(readText('package.json'));
  const marketingVersions = Object.values(project.pbxXCBuildConfigurationSection())
    .filter(configuration => typeof configuration !== 'string')
    .flatMap(({ buildSettings }) => buildSettings.MARKETING_VERSION ?? []);
  return [
    ...findMissing(bundledFiles, resources, `The Resources phase of ${PROJECT}`),
    ...referencedPaths
      .filter(path => !hasFile(`ios/${path}`))
      .map(path => `${PROJECT} refers to the missing file ${path}`),
    ...marketingVersions
      .filter(marketingVersion => marketingVersion !== version)
      .map(actual => `MARKETING_VERSION must be ${version} as in package.json, got ${actual}`),
  ];
}

/** @param {import('./codeUsage').CodeUsage} usage */
function checkIos({ fontNames, soundFiles, iosPermissions }) {
  const fontFiles = fontNames.map(name => `${name}.ttf`);
  const { UIAppFonts = [], UILaunchStoryboardName } = parsePlist(INFO_PLIST);
  return [
    ...findMissing([...fontFiles, ICON_FONT_FILE], UIAppFonts, 'UIAppFonts'),
    ...findMissing(
      ['NSPrivacyAccessedAPITypes', 'NSPrivacyCollectedDataTypes', 'NSPrivacyTracking'],
      Object.keys(parsePlist(PRIVACY_MANIFEST)),
      PRIVACY_MANIFEST,
    ),
    ...checkPermissions(iosPermissions),
    ...checkXcodeProject([
      ...fontFiles,
      ...soundFiles,
      `${UILaunchStoryboardName}.storyboard`,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  ];
}

module.exports = { checkIos };
