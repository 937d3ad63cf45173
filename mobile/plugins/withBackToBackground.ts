import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const METHOD_START = 'override fun invokeDefaultOnBackPressed() {';
const STATEMENT = 'if (moveTaskToBack(true)) return';

export function addMoveTaskToBack(mainActivitySource: string): string {
  if (mainActivitySource.includes(STATEMENT)) return mainActivitySource;
  if (!mainActivitySource.includes(METHOD_START)) {
    throw new Error(`mainActivitySource must contain "${METHOD_START}"`);
  }
  return mainActivitySource.replace(METHOD_START, `${METHOD_START}\n      ${STATEMENT}`);
}

/**
 * Makes Back on the first screen keep the activity. Android 12 and later finish one that a share, a
 * reminder or a quick action started, which unmounts the app and ends a recording.
 */
const withBackToBackground: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addMoveTaskToBack(modConfig.modResults.contents);
    return modConfig;
  });

export default withBackToBackground;
