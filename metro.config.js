const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// No bundle imports these directories, and watching the Python environment is slow.
const escapedRoot = path.join(__dirname, path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList]
  .flat()
  .concat(new RegExp(`^${escapedRoot}(server|build|screenshots|test-results)[\\\\/]`));

module.exports = config;
