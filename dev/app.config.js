const path = require('node:path');
const { getConfig } = require('expo/config');

const rootDirectory = path.dirname(require.resolve('../package.json'));

// Config plugins and asset paths are left out: they are relative to the root project, which makes the native build.
const { name, slug, version, orientation, userInterfaceStyle } = getConfig(rootDirectory, {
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
