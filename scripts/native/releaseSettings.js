const fs = require('node:fs');
const path = require('node:path');

const dotenv = require('dotenv');

/** @typedef {Record<string, string | undefined>} Settings */

/** @type {Record<string, string[]>} */
const REQUIRED_ENV_FILE_KEYS = {
  android: ['API_URL', 'GOOGLE_MAPS_API_KEY', 'TRACKER_LICENSE_ANDROID'],
  ios: ['API_URL', 'APP_STORE_ID', 'TRACKER_LICENSE_IOS'],
};

const ANDROID_SIGNING_PROPERTIES = [
  'HOUMA_UPLOAD_STORE_FILE',
  'HOUMA_UPLOAD_STORE_PASSWORD',
  'HOUMA_UPLOAD_KEY_ALIAS',
  'HOUMA_UPLOAD_KEY_PASSWORD',
];

/**
 * Reads the file that react-native-config compiles into the app.
 * @returns {Settings}
 */
function readEnvFile() {
  const envPath = path.resolve(__dirname, '../..', process.env.ENVFILE || '.env');
  return fs.existsSync(envPath) ? dotenv.parse(fs.readFileSync(envPath)) : {};
}

/**
 * @param {string} platform
 * @param {Settings} envFile
 * @param {Settings} gradleProperties
 * @returns {string[]}
 */
function findReleaseErrors(platform, envFile, gradleProperties) {
  const errors = REQUIRED_ENV_FILE_KEYS[platform]
    .filter(key => !envFile[key])
    .map(key => `${key} must be set in .env`);
  if (envFile.API_URL && !/^https:\/\/[^\s/]+/.test(envFile.API_URL)) {
    errors.push(`API_URL must start with https://, got ${envFile.API_URL}`);
  }
  if (platform === 'android') {
    errors.push(
      ...ANDROID_SIGNING_PROPERTIES.filter(name => !gradleProperties[name]).map(
        name => `${name} must be set in ~/.gradle/gradle.properties`,
      ),
    );
  }
  return errors;
}

module.exports = { findReleaseErrors, readEnvFile };
