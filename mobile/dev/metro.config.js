const { getDefaultConfig } = require('expo/metro-config');

// Without this file, Metro would find the phone's configuration in the parent directory.
module.exports = getDefaultConfig(__dirname);
