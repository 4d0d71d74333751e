import Constants from 'expo-constants';

/** Returns the LAN address from which the phone loaded the bundle. The dev server runs on the same host. */
export function getDevHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set: start the app with `npm run dev`');
  return new URL(`http://${hostUri}`).hostname;
}
