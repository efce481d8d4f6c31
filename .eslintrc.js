// Top to bottom. A folder imports from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'providers'],
  ['store'],
  ['capture', 'export'],
  ['glitchEngine'],
  ['ambient', 'permissions'],
  ['native'],
  ['device', 'theme', 'assets'],
];

const forbid = folders => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: folders.map(folder => ({
        group: [`./**/${folder}`, `../**/${folder}`],
        message: `This layer may not import ${folder}/. See docs/architecture.md.`,
      })),
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/'],
  overrides: [
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
      },
    },
    {files: ['./index.js'], rules: forbid(['dev'])},
    {files: ['./App.tsx'], rules: forbid(['dev', 'native'])},
    ...LAYERS.flatMap((row, depth) =>
      row.map(folder => ({
        files: [`src/${folder}/**`],
        rules: forbid(
          [
            ...new Set(['dev', 'native', ...LAYERS.slice(0, depth).flat()]),
          ].filter(other => other !== folder),
        ),
      })),
    ),
    {
      files: ['__tests__/**', 'e2e/**', 'bench/**', 'dev/**', 'scripts/**'],
      env: {browser: true, es2022: true, node: true},
    },
  ],
};
