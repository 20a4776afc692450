const { hasFirebase } = require('./scripts/firebase');

const unlinked = { platforms: { ios: null, android: null } };

// Without its files, Firebase's native code is left out of the app.
module.exports = {
  dependencies: hasFirebase()
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
