import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** From Android 16, a tablet keeps the landscape lock only for a game. */
const withGameCategory: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:appCategory'] = 'game';
    return mod;
  });

export default withGameCategory;
