/** Sets the colour of Android's time picker, text cursor and selection handles. */
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name, value: colors.light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name, value: colors.dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
