import {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface ThemeOptions {
  darkAccentColor: string;
  darkBackgroundColor: string;
}

const { Colors, Styles } = AndroidConfig;

/**
 * Adds dark values for `primaryColor` and `android.backgroundColor`, and makes the former the
 * accent of system dialogs. The date picker's own plugin would force a light dialog.
 */
const withAndroidTheme: ConfigPlugin<ThemeOptions> = (config, options) => {
  const configWithColors = withAndroidColorsNight(config, (modConfig) => {
    const colors = [
      { name: 'colorPrimary', value: options.darkAccentColor },
      { name: 'activityBackground', value: options.darkBackgroundColor },
    ];
    for (const color of colors) {
      modConfig.modResults = Colors.assignColorValue(modConfig.modResults, color);
    }
    return modConfig;
  });
  return withAndroidStyles(configWithColors, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};

export default withAndroidTheme;
