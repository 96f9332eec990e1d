import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Without these, Android delivers a notification up to an hour late. USE_EXACT_ALARM replaces
// SCHEDULE_EXACT_ALARM from API level 33, and the user cannot revoke it.
const PERMISSION_ATTRIBUTES = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSION_ATTRIBUTES.map((attributes) => attributes['android:name']);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...PERMISSION_ATTRIBUTES.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
