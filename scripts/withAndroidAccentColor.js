const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }),
  });
}

function assignThemeItem(config) {
  const item = {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** A config plugin that colors Android's picker dialogs and text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, assignColor(light)],
    [withAndroidColorsNight, assignColor(dark)],
    [withAndroidStyles, assignThemeItem],
  ]);
};
