const fs = require('node:fs');
const path = require('node:path');

/** Returns every file under `directory` whose name ends with `suffix`. */
function readFiles(directory, suffix = '') {
  return fs
    .readdirSync(directory, { recursive: true })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => filePath.endsWith(suffix))
    .filter(filePath => fs.statSync(filePath).isFile())
    .map(filePath => ({ filePath, text: fs.readFileSync(filePath, 'utf8') }));
}

module.exports = { readFiles };
