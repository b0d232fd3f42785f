const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// This folder is a second Expo project, and the app that it runs lies one level up.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
