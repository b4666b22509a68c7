const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { findMissing, hasFile, readText, resolvePath } = require('./projectFiles');

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/**
 * @param {string} command A binary in node_modules/.bin.
 * @param {string[]} args
 */
function runTool(command, args) {
  return execFileSync(resolvePath('node_modules/.bin', command), args, {
    cwd: resolvePath(),
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** @param {string} directory */
function readPackage(directory) {
  return JSON.parse(readText(`${directory}/package.json`));
}

function listNativeDependencies() {
  return Object.keys(readPackage('.').dependencies).filter(name =>
    ['build.gradle', 'build.gradle.kts'].some(file =>
      hasFile(`node_modules/${name}/android/${file}`),
    ),
  );
}

/**
 * Runs the commands that settings.gradle and the Podfile run.
 * @param {string} platform
 * @returns {string[]}
 */
function listLinkedPackages(platform) {
  const [libraryConfig, expoConfig] = ['react-native-config', 'resolve'].map(command =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--json', '--platform', platform])),
  );
  return [
    ...Object.keys(libraryConfig.dependencies),
    ...expoConfig.modules.map((/** @type {{ packageName: string }} */ item) => item.packageName),
  ];
}

function checkAutolinking() {
  return ['android', 'ios'].flatMap(platform =>
    findMissing(listNativeDependencies(), listLinkedPackages(platform), `${platform} autolinking`),
  );
}

function checkCodegen() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'houma-codegen-'));
  try {
    runTool('react-native', ['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
    const generatedNames = fs
      .readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .map(file => path.parse(file).name);
    const specNames = listNativeDependencies()
      .map(name => readPackage(`node_modules/${name}`).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name);
    return findMissing(specNames, generatedNames, 'The codegen output');
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

module.exports = { checkAutolinking, checkCodegen };
