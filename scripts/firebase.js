const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** One file without the other is a mistake, which would otherwise ship with no crash reports. */
function hasFirebase() {
  const missing = Object.values(FIREBASE_FILES).filter((file) => !existsSync(join(__dirname, '..', file)));
  if (missing.length === 1)
    throw new Error(`Crash reports need both Firebase files. ${missing[0]} is missing.`);
  return missing.length === 0;
}

module.exports = { FIREBASE_FILES, hasFirebase };
