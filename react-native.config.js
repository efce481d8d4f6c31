module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
  platforms: {
    // The browser is an out-of-tree platform with no native project to link.
    web: {
      npmPackageName: 'react-native-web',
      projectConfig: () => null,
      dependencyConfig: () => null,
    },
  },
};
