/** The top-level directories, each of which may import only the ones after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'database',
  'theme',
  'domain',
];

const LUCIDE_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/NAME: the barrel adds 2.3 MB of bytecode.',
};

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/benchmarks/**'],
  message: 'Production code must not import development code.',
};

const ADAPTER_IMPORTS = {
  group: ['**/specs/*', '**/services/*', '!**/services/types'],
  message: 'Only an entry point imports adapters. Use AppServices.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Hermes lacks most of Intl.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [LUCIDE_BARREL], patterns: [TOOLING_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, index) {
  const upperLayerImports = {
    group: ['**/App', ...LAYERS.slice(0, index).map(name => `../**/${name}/*`)],
    allowTypeImports: layer === 'screens',
    message: `${layer}/ must not import a layer above it.`,
  };
  return restrictImports(
    [`${layer}/**`],
    layer === 'services'
      ? [upperLayerImports]
      : [upperLayerImports, ADAPTER_IMPORTS],
  );
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  ignorePatterns: ['build/', 'coverage/', '!.ci', '!.*.js'],
  rules: {
    curly: 'error',
    // A hint is for controls whose label does not state the result.
    'react-native-a11y/has-accessibility-hint': 'off',
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[property.name=/^(toSorted|groupBy|localeCompare)$/]',
        message:
          'Hermes lacks toSorted and groupBy, and its localeCompare is slow.',
      },
    ],
  },
  overrides: [
    restrictImports(['index.js'], []),
    restrictImports(['App.tsx'], [ADAPTER_IMPORTS]),
    ...LAYERS.map(restrictLayer),
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['.ci/**', 'benchmarks/**', 'test/**', '*.config.*'],
      env: { node: true },
    },
  ],
};
