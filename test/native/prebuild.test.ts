import { execSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
// Gradle downloads these artifacts, so their manifests are not in node_modules.
import mavenPermissions from './mavenPermissions.json';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'modules', 'src/assets'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Tidemark/Info.plist';

let outputDirectory;

function runCommand(command) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1' };
  return execSync(command, { cwd: outputDirectory, env, encoding: 'utf8', stdio: 'pipe' });
}

function readText(filePath) {
  return fs.readFileSync(path.resolve(outputDirectory, filePath), 'utf8');
}

async function readPermissions(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.resolve(outputDirectory, manifestPath),
  );
  const elements = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
    (tag) => manifest[tag] ?? [],
  );
  return elements.map(({ $ }) => $);
}

function listLibraryManifests() {
  const { dependencies } = JSON.parse(
    runCommand('npx expo-modules-autolinking react-native-config -p android --json'),
  );
  const expoModules = JSON.parse(
    runCommand('npx expo-modules-autolinking search -p android --json'),
  );
  const packageDirectories = [
    ...Object.values(dependencies).map(({ root }) => root),
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
  ];
  return packageDirectories
    .flatMap((directory) =>
      [
        'main/AndroidManifest.xml',
        'main/AndroidManifestNew.xml',
        'release/AndroidManifest.xml',
      ].map((manifest) => path.join(directory, 'android/src', manifest)),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/** Applies the rule of Gradle's manifest merger: every declaration, less every removal. */
async function listMergedPermissions(appManifests) {
  const manifests = [...appManifests, ...listLibraryManifests()];
  const permissions = (await Promise.all(manifests.map(readPermissions))).flat();
  const names = new Set([
    ...permissions.map((permission) => permission['android:name']),
    ...Object.values(mavenPermissions).flat(),
  ]);
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }
  return [...names].sort();
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(tmpdir(), 'tidemark-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runCommand('npx expo prebuild --no-install');
}, 180_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('Android', () => {
  test('a release build has only the permissions that alarms need', async () => {
    expect(await listMergedPermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('mavenPermissions.json lists the artifacts that expo-notifications brings in', () => {
    const buildScripts = ['expo-notifications', 'expo-application']
      .map((name) => readText(`node_modules/${name}/android/build.gradle`))
      .join('\n');
    const artifacts = [...buildScripts.matchAll(/^\s*(?:implementation|api)\W+([\w.:@-]+)/gm)]
      .map(([, artifact]) => artifact)
      .filter((artifact) => !/^(androidx|org\.jetbrains)\./.test(artifact));
    expect(artifacts.sort()).toEqual(Object.keys(mavenPermissions));
  });

  test('a development build keeps INTERNET', async () => {
    const manifests = [MAIN_MANIFEST, 'android/app/src/debug/AndroidManifest.xml'];
    expect(await listMergedPermissions(manifests)).toContain('android.permission.INTERNET');
  });

  test('SCHEDULE_EXACT_ALARM applies up to Android 12 only', async () => {
    expect(await readPermissions(MAIN_MANIFEST)).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
    });
  });

  test('cloud backup is off', () => {
    expect(readText(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('the tidemark scheme opens the app', () => {
    expect(readText(MAIN_MANIFEST)).toContain('<data android:scheme="tidemark"/>');
  });

  test.each(['splashscreen_background', 'activityBackground'])(
    '%s is dark in dark mode',
    (name) => {
      expect(readText(`${RESOURCE_DIRECTORY}/values-night/colors.xml`)).toContain(
        `"${name}">#070B0C<`,
      );
    },
  );

  test('system dialogs use the accent colour', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/values/styles.xml`)).toContain(
      '"colorAccent">@color/colorPrimary<',
    );
  });

  test('the launcher icon has a monochrome layer', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome',
    );
  });

  test('notifications have their own icon', () => {
    expect(readText(MAIN_MANIFEST)).toContain('@drawable/notification_icon');
  });
});

describe('iOS', () => {
  test('there is no push entitlement, nor any other', () => {
    expect(readText('ios/Tidemark/Tidemark.entitlements')).not.toContain('<key>');
  });

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('Info.plist has no %s', (key) => {
    expect(readText(INFO_PLIST)).not.toContain(key);
  });

  test("the only usage description is the development launcher's", () => {
    const descriptions = [
      ...readText(INFO_PLIST).matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g),
    ];
    expect(descriptions.map((match) => match.slice(1))).toEqual([
      ['NSLocalNetworkUsageDescription', expect.stringContaining('Expo Dev Launcher')],
    ]);
  });

  test("a build phase removes the development launcher's description from a release", () => {
    expect(readText('ios/Tidemark.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('the backup exclusion module is linked', () => {
    const { modules } = JSON.parse(
      runCommand('npx expo-modules-autolinking resolve -p apple --json'),
    );
    expect(modules.map(({ packageName }) => packageName)).toContain('backup-exclusion');
  });

  test('the tidemark scheme opens the app', () => {
    expect(readText(INFO_PLIST)).toContain('<string>tidemark</string>');
  });

  test('the splash screen has a dark background in dark mode', () => {
    const { colors } = JSON.parse(
      readText('ios/Tidemark/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    const { color } = colors.find(({ appearances }) => appearances?.[0].value === 'dark');
    const { red, green, blue } = color.components;
    expect([red, green, blue].map((component) => Math.round(component * 255))).toEqual([7, 11, 12]);
  });
});
