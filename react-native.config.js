const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Crashlytics fails a native build that has no Firebase configuration. `null` turns autolinking off.
const unconfiguredPlatforms = Object.entries(FIREBASE_FILES)
  .filter(([, file]) => !fs.existsSync(path.join(__dirname, file)))
  .map(([platform]) => [platform, null]);

module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': { platforms: Object.fromEntries(unconfiguredPlatforms) },
  },
};
