import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager declares the "fetch" mode, and the App Store rejects a mode that is not used. */
export const withNoBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (project) => {
    const plist = project.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return project;
  });
