/** Raises AsyncStorage's limit on Android from 6 MB, which a daily journal fills in two years. */
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const withAndroidStorageLimit: ConfigPlugin<{ sizeInMB: number }> = (config, { sizeInMB }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMB),
    );
    return modConfig;
  });

export default withAndroidStorageLimit;
