module.exports = {
  dependencies: {
    // The library is iOS-only. Its Android module does not implement its own spec and cannot compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
