const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** @param {string[]} segments Relative to the repository root. */
function resolvePath(...segments) {
  return path.resolve(ROOT, ...segments);
}

/** @param {string} file */
function readText(file) {
  return fs.readFileSync(resolvePath(file), 'utf8');
}

/** @param {string} file */
function hasFile(file) {
  return fs.existsSync(resolvePath(file));
}

/**
 * Returns paths relative to the repository root.
 * @param {string} directory
 * @param {RegExp} pattern
 */
function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(file => path.join(directory, file))
    .filter(file => pattern.test(file));
}

/**
 * Returns the distinct values of the first group of `pattern`.
 * @param {string} text
 * @param {RegExp} pattern
 */
function findMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))];
}

/**
 * Returns one error for each of `expected` that `actual` lacks.
 * @param {string[]} expected
 * @param {string[]} actual
 * @param {string} location Where `actual` was read.
 */
function findMissing(expected, actual, location) {
  return expected.filter(name => !actual.includes(name)).map(name => `${location} lacks ${name}`);
}

module.exports = { findMatches, findMissing, hasFile, listFiles, readText, resolvePath };
