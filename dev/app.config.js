const { getConfig } = require('expo/config');

// Metro serves this project to a development build that was made from the root project. Config plugins
// and asset paths are relative to the root project, and only affect the native build.
const { name, slug, version, orientation, userInterfaceStyle } = getConfig(`${__dirname}/..`, {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
