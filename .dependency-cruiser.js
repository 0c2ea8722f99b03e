// Each layer may import only the layers after it.
const LAYERS = [
  'routes',
  'components/screens',
  'components/common',
  'hooks',
  'monitoring',
  'networking|store|i18n|theme',
  'types|utils|assets',
];

const NATIVE_ONLY_LIBRARIES = [
  'react-native-(mmkv|sensitive-info|linear-gradient|localize|background-fetch)',
  '@notifee',
  '@react-native-clipboard',
  '@react-native-community',
].join('|');

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        'layer-order',
        { path: `^src/(${layer})/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid('networking-without-store', { path: '^src/networking/' }, { path: '^src/store/' }),
    forbid('store-without-networking', { path: '^src/store/' }, { path: '^src/networking/' }),
    forbid('source-without-dev', { path: '^src/' }, { path: '^(dev|test|e2e|bench|scripts)/' }),
    forbid(
      'entry-with-notifier-only',
      { path: '^(index.js|dev/notifier/)' },
      { path: '^dev/', pathNot: '^dev/notifier/' },
    ),
    forbid(
      'native-behind-device',
      { path: '^src/', pathNot: '^src/native/' },
      { path: `^src/native/|node_modules/(${NATIVE_ONLY_LIBRARIES})` },
    ),
    forbid(
      'check-without-react',
      { path: '^src/(monitoring|networking|store|i18n)/' },
      { path: 'node_modules/(react|react-native|react-i18next|@tanstack)/' },
    ),
    forbid(
      'transport-inside-networking',
      { path: '^src/', pathNot: '^src/networking/' },
      { path: 'node_modules/(axios|graphql-ws)/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
