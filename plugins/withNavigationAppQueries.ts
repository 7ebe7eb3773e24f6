import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const IOS_SCHEMES = ['maps', 'comgooglemaps', 'waze', 'citymapper'];
const ANDROID_SCHEMES = ['google.navigation', 'waze', 'citymapper'];

function createViewIntent(scheme: string) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

const withIosQueries: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const declaredSchemes = modConfig.modResults.LSApplicationQueriesSchemes ?? [];
    modConfig.modResults.LSApplicationQueriesSchemes = [
      ...new Set([...declaredSchemes, ...IOS_SCHEMES]),
    ];
    return modConfig;
  });

const withAndroidQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries;
    const intents = queries.intent ?? [];
    const declaredSchemes = intents.map((intent) => intent.data?.[0]?.$['android:scheme']);
    const missingSchemes = ANDROID_SCHEMES.filter((scheme) => !declaredSchemes.includes(scheme));
    manifest.queries = [
      { ...queries, intent: [...intents, ...missingSchemes.map(createViewIntent)] },
      ...otherQueries,
    ];
    return modConfig;
  });

/** `Linking.canOpenURL` reports an installed app only if its URL scheme is declared. */
export const withNavigationAppQueries: ConfigPlugin = (config) =>
  withAndroidQueries(withIosQueries(config));
