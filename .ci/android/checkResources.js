// Checks that the manifest, resources and Kotlin sources refer only to resources
// and classes that exist, and that layouts use only views that RemoteViews allows.
const path = require('node:path');
const { readFiles } = require('./readFiles');

const MAIN_DIRECTORY = 'android/app/src/main';
const LIBRARY_STYLE_PATTERN =
  /^(android:|Theme\.AppCompat\.|Theme\.BootSplash$)/;
const REMOTE_VIEWS = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView'];

const resourceFiles = readFiles(`${MAIN_DIRECTORY}/res`);
const xmlFiles = readFiles(MAIN_DIRECTORY, '.xml');
const kotlinFiles = readFiles(`${MAIN_DIRECTORY}/java`, '.kt');

function findMatches(text, pattern, formatMatch) {
  return Array.from(text.matchAll(pattern), ([, ...groups]) =>
    formatMatch(...groups),
  );
}

function formatSymbol(type, name) {
  return `${type}/${name}`;
}

/** Skips qualified directories: a resource needs a default to resolve on every device. */
function listResourceDefinitions({ filePath, text }) {
  const directoryName = path.basename(path.dirname(filePath));
  if (directoryName === 'values') {
    return findMatches(text, /<(?!item)(\w+) name="([\w.]+)"/g, formatSymbol);
  }
  const type = directoryName.replace(/-(no|m|x*h)dpi$/, '');
  return [
    formatSymbol(type, path.parse(filePath).name),
    ...findMatches(text, /@\+(id)\/(\w+)/g, formatSymbol),
  ];
}

function listClassDefinitions({ text }) {
  const [, packageName] = text.match(/^package (.+)/m);
  return findMatches(text, /^class (\w+)/gm, name =>
    formatSymbol('class', `${packageName}.${name}`),
  );
}

function listXmlReferences({ text }) {
  const parentStyles = [
    ...findMatches(text, /parent="([^"]+)"/g, name => name),
    ...findMatches(text, /<style name="([\w.]+)\.\w+">/g, name => name),
  ];
  return [
    ...findMatches(text, /@(\w+)\/([\w.]+)/g, formatSymbol),
    ...findMatches(text, /android:name="(\.[\w.]+)"/g, name =>
      formatSymbol('class', `app.dinnerwheel${name}`),
    ),
    ...parentStyles
      .filter(name => !LIBRARY_STYLE_PATTERN.test(name))
      .map(name => formatSymbol('style', name)),
  ];
}

function listKotlinReferences({ text }) {
  return findMatches(text, /(?<!android\.)\bR\.(\w+)\.(\w+)/g, formatSymbol);
}

const definitions = new Set([
  ...resourceFiles.flatMap(listResourceDefinitions),
  ...kotlinFiles.flatMap(listClassDefinitions),
]);

function findUndefinedSymbols(files, listReferences) {
  return files.flatMap(file =>
    listReferences(file)
      .filter(symbol => !definitions.has(symbol))
      .map(symbol => `${file.filePath}: ${symbol} is not defined.`),
  );
}

function findUnsupportedViews({ filePath, text }) {
  return findMatches(text, /<(\w[\w.]*)/g, view => view)
    .filter(view => !REMOTE_VIEWS.includes(view))
    .map(view => `${filePath}: ${view} is not in REMOTE_VIEWS.`);
}

const errors = [
  ...findUndefinedSymbols(xmlFiles, listXmlReferences),
  ...findUndefinedSymbols(kotlinFiles, listKotlinReferences),
  ...readFiles(`${MAIN_DIRECTORY}/res/layout`).flatMap(findUnsupportedViews),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
