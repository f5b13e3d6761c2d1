const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro prefers a package's `react-native` field, and lets React Native's subpaths bypass its `exports`.
function applyMetroPackageRules(manifest) {
  return {
    ...manifest,
    main: typeof manifest['react-native'] === 'string' ? manifest['react-native'] : manifest.main,
    exports: manifest.name === 'react-native' ? undefined : manifest.exports,
  };
}

module.exports = (request, options) => resolveWorklets(request, { ...options, packageFilter: applyMetroPackageRules });
