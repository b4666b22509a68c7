// Checks ios/ and android/ against the app's source, without Xcode or the Android SDK.
const { checkAndroid } = require('./checkAndroid');
const { checkAssets } = require('./checkAssets');
const { checkIos } = require('./checkIos');
const { checkAutolinking, checkCodegen } = require('./checkLinking');
const { getCodeUsage } = require('./codeUsage');

const CHECKS = {
  'Fonts, sounds and settings': checkAssets,
  'Android project': checkAndroid,
  'iOS project': checkIos,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

const usage = getCodeUsage();
for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck(usage);
  console.log(`${name}: ${errors.length === 0 ? 'passed' : 'failed'}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
