module.exports = {
  dependencies: {
    // Its Android module is a stub that does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
