import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const STATEMENTS = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

export function addIntentReset(mainActivitySource: string): string {
  return CodeGenerator.mergeContents({
    src: mainActivitySource,
    newSrc: STATEMENTS,
    anchor: /override fun onCreate\(savedInstanceState: Bundle\?\) \{/,
    offset: 1,
    tag: 'intent-reset',
    comment: '//',
  }).contents;
}

/**
 * Android restores an activity with the intent that first started it, which would repeat a share or
 * a quick action. A module cannot detect that: MainActivity does not pass `savedInstanceState` on.
 */
const withoutIntentReplay: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addIntentReset(modConfig.modResults.contents);
    return modConfig;
  });

export default withoutIntentReplay;
