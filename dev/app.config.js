// The fields that Expo CLI needs to open the development build. The root config's image and
// plugin paths do not resolve from this directory.
const createAppConfig = require('../app.config');

const {name, slug, scheme, version, platforms, orientation, userInterfaceStyle, ios, android} =
  createAppConfig();

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  ios: {bundleIdentifier: ios.bundleIdentifier},
  android: {package: android.package},
  extra: {
    hasAndroidMapKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
    hasIosMapKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
  },
};
