const fs = require('node:fs');

const dotenv = require('dotenv');

const { findMissing, hasFile, readText, resolvePath } = require('./projectFiles');

/**
 * Android selects a font by its file name and iOS by its PostScript name, so the two must match.
 * @param {string} fontName
 */
function checkFont(fontName) {
  const file = `assets/fonts/${fontName}.ttf`;
  if (!hasFile(file)) {
    return [`${file} does not exist`];
  }
  const utf16BigEndianName = Buffer.from(fontName, 'utf16le').swap16();
  return fs.readFileSync(resolvePath(file)).includes(utf16BigEndianName)
    ? []
    : [`${file} does not contain the PostScript name ${fontName}`];
}

/** @param {import('./codeUsage').CodeUsage} usage */
function checkAssets({ fontNames, soundFiles, settingKeys }) {
  return [
    ...fontNames.flatMap(checkFont),
    ...findMissing(soundFiles, fs.readdirSync(resolvePath('assets/sounds')), 'assets/sounds'),
    ...findMissing(
      settingKeys,
      Object.keys(dotenv.parse(readText('.env.example'))),
      '.env.example',
    ),
  ];
}

module.exports = { checkAssets };
