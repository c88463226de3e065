const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = {
  ...getDefaultConfig(__dirname),
  // The app's source and packages lie outside this Expo project.
  watchFolders: [path.resolve(__dirname, "..")],
};
