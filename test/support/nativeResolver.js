const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro loads these packages from source. Their CommonJS builds make Reanimated log warnings.
const SOURCE_PACKAGES = /^@gorhom\/|\/ReanimatedSwipeable$/;

function preferSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    SOURCE_PACKAGES.test(request) ? { ...options, packageFilter: preferSourceEntry } : options,
  );
