/** @jest-environment node */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const COMPLETE_ENV_FILE = `API_URL=https://api.example.ma
GOOGLE_MAPS_API_KEY=maps-key
TRACKER_LICENSE_ANDROID=android-license
TRACKER_LICENSE_IOS=ios-license
APP_STORE_ID=123456789
`;

const SIGNING_PROPERTIES = {
  HOUMA_UPLOAD_STORE_FILE: 'upload.jks',
  HOUMA_UPLOAD_STORE_PASSWORD: 'store-password',
  HOUMA_UPLOAD_KEY_ALIAS: 'upload',
  HOUMA_UPLOAD_KEY_PASSWORD: 'key-password',
};

function runCheck(platform, envFileText, gradleProperties = SIGNING_PROPERTIES) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'houma-release-'));
  const envPath = path.join(directory, '.env');
  if (envFileText !== null) {
    fs.writeFileSync(envPath, envFileText);
  }
  const result = spawnSync(
    process.execPath,
    [require.resolve('./checkReleaseSettings'), platform],
    {
      env: { ENVFILE: envPath, ...gradleProperties },
      encoding: 'utf8',
    },
  );
  fs.rmSync(directory, { recursive: true });
  return result;
}

test.each(['android', 'ios'])('accepts complete settings for %s', platform => {
  expect(runCheck(platform, COMPLETE_ENV_FILE)).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  ['android', ['API_URL', 'GOOGLE_MAPS_API_KEY', 'TRACKER_LICENSE_ANDROID']],
  ['ios', ['API_URL', 'APP_STORE_ID', 'TRACKER_LICENSE_IOS']],
])('names every missing setting for %s when there is no .env file', (platform, expectedKeys) => {
  const { status, stderr } = runCheck(platform, null);

  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= must be set)/g)).toEqual(expectedKeys);
});

test('refuses an unedited copy of .env.example', () => {
  const example = fs.readFileSync(path.join(__dirname, '../../.env.example'), 'utf8');

  expect(runCheck('ios', example).status).toBe(1);
});

test('refuses a plain HTTP address', () => {
  const { stderr } = runCheck('ios', COMPLETE_ENV_FILE.replace('https:', 'http:'));

  expect(stderr).toContain('API_URL must start with https://, got http://api.example.ma');
});

test('refuses an Android release without a signing key', () => {
  expect(runCheck('android', COMPLETE_ENV_FILE, {}).stderr).toContain('HOUMA_UPLOAD_STORE_FILE');
});
