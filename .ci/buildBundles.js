// Builds the release bundle of each platform named on the command line and compiles it with hermesc.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmarks'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function listDevelopmentSources(sourceMapPath) {
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'assets-dest': OUTPUT_DIRECTORY,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',

    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const developmentSources = listDevelopmentSources(`${bundlePath}.map`);
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(
    `${bytecodePath}: ${(fs.statSync(bytecodePath).size / 1e6).toFixed(2)} MB`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
process.argv.slice(2).forEach(buildBundle);
