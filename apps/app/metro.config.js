const { getDefaultConfig } = require('expo/metro-config');

// Expo's defaults find the workspace's packages and the hoisted node_modules.
module.exports = getDefaultConfig(__dirname);
