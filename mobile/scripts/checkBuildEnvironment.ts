// Fails an EAS release build that could not reach its server, instead of shipping it.
const { EAS_BUILD_PROFILE: profile = '', EXPO_PUBLIC_API_URL: serverUrl = '' } = process.env;

if (profile !== 'development' && !serverUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// address for profile "${profile}", got "${serverUrl}"`,
  );
}
