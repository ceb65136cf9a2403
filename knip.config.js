const mobilePackage = require('./mobile/package.json');

/** The dev entry, the tests and the root scripts use the app's own packages at the app's versions. */
const appPackages = Object.keys({
  ...mobilePackage.dependencies,
  ...mobilePackage.devDependencies,
});

/** Expo and Jest install these in the versions that they require. */
const toolchainPackages = ['babel-jest', 'babel-preset-expo', 'jest-environment-node'];

module.exports = {
  ignore: ['**/*.generated.ts'],
  ignoreBinaries: ['expo'],
  ignoreDependencies: toolchainPackages,
  workspaces: {
    '.': {
      playwright: { entry: ['e2e/**/*.spec.ts'] },
      ignoreDependencies: appPackages,
    },
    mobile: {
      entry: ['src/app/**/*.tsx', '**/*.test.{ts,tsx}'],
      // markdown-it requires it, and React Native has no Node built-ins.
      ignoreDependencies: ['punycode'],
    },
    dev: {
      // Depending on the app links its native modules into the dev entry.
      ignoreDependencies: ['@pennant/mobile', ...appPackages],
    },
  },
};
