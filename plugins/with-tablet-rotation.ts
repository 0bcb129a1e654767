import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const UNLOCK_ORIENTATION_SOURCE = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/** Allows every orientation from `smallestScreenWidthDp` 600, which the manifest cannot express. */
const withTabletRotation: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: UNLOCK_ORIENTATION_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'tablet-rotation',
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withTabletRotation;
