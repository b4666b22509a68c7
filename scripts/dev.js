const { concurrently } = require('concurrently');

const testLogins = require('../dev/testLogins.json');
const { EXPO_ENVIRONMENT } = require('./expoEnvironment');

console.log(`
Preview: http://localhost:8081/preview.html (the first load builds the app and takes a while)

Test logins (the preview's panel signs in with one click, and shows each SMS code):
${testLogins.map(({ role, phone }) => `  ${role.padEnd(10)}${phone}`).join('\n')}

Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry -C server run python -m dev.api' },
    { name: 'worker', command: 'poetry -C server run celery -q -A dev.worker worker --pool=solo' },
    { name: 'beat', command: 'poetry -C server run celery -q -A dev.worker beat' },
    { name: 'metro', command: 'expo start --port 8081', env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
);

result.catch(() => {
  process.exitCode = 1;
});
