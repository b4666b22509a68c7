// Writes a production build of the browser preview: `node scripts/buildPreview.js DIRECTORY`.
const path = require('node:path');

const { exportBundle } = require('./exportBundle');

const outputDirectory = path.resolve(process.argv[2]);

exportBundle({
  '--platform': 'web',
  '--entry-file': 'dev/preview/main.tsx',
  '--bundle-output': path.join(outputDirectory, 'dev/preview/main.bundle'),
  '--assets-dest': outputDirectory,
});
