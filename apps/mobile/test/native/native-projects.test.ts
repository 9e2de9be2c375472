import { languages } from '@lovage/content';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { voiceLanguages } from '@/lib/voice/voice-languages';

const app = join(import.meta.dirname, '../..');
const widgets = ['WaterWidget', 'SupplementsWidget', 'PlanWidget'];
const commands = [
  'logWater',
  'markSupplementsTaken',
  'startWorkout',
  'daySummary',
];
let root;

function runTool(cwd, tool, ...args) {
  return execFileSync(join(app, '../../node_modules/.bin', tool), args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const read = (path) => readFileSync(join(root, path), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  root = mkdtempSync(join(tmpdir(), 'lovage-native-'));
  for (const file of ['package.json', 'app.config.ts'])
    copyFileSync(join(app, file), join(root, file));
  for (const folder of [
    'assets',
    'config-plugins',
    'src',
    '../../node_modules',
  ])
    symlinkSync(join(app, folder), join(root, basename(folder)));

  runTool(root, 'expo', 'prebuild', '--no-install');
}, 180_000);

afterAll(() => rmSync(root, { recursive: true }));

describe('the iOS project', () => {
  /** The paths of the files that a target compiles or copies. */
  function filesBuiltBy(targetName) {
    const project = IOSConfig.XcodeUtils.getPbxproj(root);
    const [target] = IOSConfig.Target.findNativeTargetByName(
      project,
      targetName,
    );

    return [
      project.pbxSourcesBuildPhaseObj(target),
      project.pbxResourcesBuildPhaseObj(target),
    ]
      .flatMap((phase) => phase.files)
      .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
      .map((reference) =>
        IOSConfig.XcodeUtils.unquote(
          project.pbxFileReferenceSection()[reference].path,
        ),
      );
  }

  it('builds the three widgets', () => {
    expect(filesBuiltBy('ExpoWidgetsTarget')).toEqual(
      expect.arrayContaining(widgets.map((name) => `${name}.swift`)),
    );
  });

  it('builds an intent for each command', () => {
    expect(filesBuiltBy('Lovage')).toContain('Lovage/AppIntents.swift');
    expect(
      captures(read('ios/Lovage/AppIntents.swift'), /queueCommand\("(\w+)"/g),
    ).toEqual(commands);
  });

  it.each([
    ['AppShortcuts', /phrases: \["(.+)"\]/g],
    ['Localizable', /LocalizedStringResource = "(.+)"/g],
    ['Localizable', /shortTitle: "(.+)"/g],
  ])('keys %s.strings by the texts that Swift has at %s', (table, pattern) => {
    const swift = read('ios/Lovage/AppIntents.swift').replaceAll(
      '\\(.applicationName)',
      '${applicationName}',
    );
    const strings = read(`ios/Translations/Lovage/cs.lproj/${table}.strings`);

    expect(captures(strings, /^"(.+)" =/gm)).toEqual(captures(swift, pattern));
  });

  it.each([
    ['Lovage', 'AppShortcuts', voiceLanguages],
    ['Lovage', 'Localizable', voiceLanguages],
    ['Lovage', 'InfoPlist', languages],
    ['ExpoWidgetsTarget', 'Localizable', languages],
  ])('gives %s its %s.strings in every language', (target, table, expected) => {
    const pattern = new RegExp(`(\\w+)\\.lproj/${table}\\.strings`, 'g');

    expect(captures(filesBuiltBy(target).join('\n'), pattern)).toEqual(
      expected,
    );
  });

  it.each(voiceLanguages)(
    'names the app in every Siri phrase in %s',
    (language) => {
      const strings = read(
        `ios/Translations/Lovage/${language}.lproj/AppShortcuts.strings`,
      );

      expect(strings.match(/= ".*\$\{applicationName\}/g)).toHaveLength(4);
    },
  );

  it.each(['Lovage', 'ExpoWidgetsTarget'])(
    'entitles %s to the app group and nothing else',
    (target) => {
      const entitlements = read(`ios/${target}/${target}.entitlements`);

      expect(captures(entitlements, /<(?:key|string)>(.+)</g)).toEqual([
        'com.apple.security.application-groups',
        'group.app.lovage',
      ]);
    },
  );

  it('runs in the background only for audio', () => {
    expect(read('ios/Lovage/Info.plist')).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
  });

  it('asks only for the permissions that the app uses', () => {
    expect(
      captures(read('ios/Lovage/Info.plist'), /NS(\w+)UsageDescription/g),
    ).toEqual([
      'Camera',
      // For the development client, which removes it from release builds.
      'LocalNetwork',
      'Microphone',
      'SpeechRecognition',
    ]);
  });

  it('has a speech library patched to fail rather than send audio to Apple', () => {
    expect(
      read(
        'node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift',
      ),
    ).toMatch(
      /if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition \{[^}]+return\s+\}\s+do \{\s+let request/,
    );
  });
});

describe('the Android project', () => {
  const resource = (path) => read(`android/app/src/main/res/${path}`);
  const nameOf = ({ $ }) => $['android:name'];
  let manifest;
  let application;

  async function readManifest(path) {
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(path))
      .manifest;
  }

  function linkedLibraryManifests() {
    const autolink = (command) =>
      JSON.parse(
        runTool(
          app,
          'expo-modules-autolinking',
          command,
          '-p',
          'android',
          '--json',
        ),
      );
    const expoModules = autolink('resolve').modules.flatMap(
      ({ projects }) => projects,
    );
    const others = Object.values(
      autolink('react-native-config').dependencies,
    ).map(({ platforms }) => platforms.android);
    const paths = [...expoModules, ...others].map(({ sourceDir }) =>
      join(sourceDir, 'src/main/AndroidManifest.xml'),
    );

    return Promise.all(paths.filter(existsSync).map(readManifest));
  }

  beforeAll(async () => {
    manifest = await readManifest(
      join(root, 'android/app/src/main/AndroidManifest.xml'),
    );
    [application] = manifest.application;
  });

  it('declares the three widgets', () => {
    expect(application.receiver.map(nameOf)).toEqual(
      widgets.map((name) => `.widget.${name}`),
    );
  });

  it.each(widgets)('redraws %s every half hour', (name) => {
    expect(resource(`xml/widgetprovider_${name.toLowerCase()}.xml`)).toContain(
      'updatePeriodMillis="1800000"',
    );
  });

  it('declares its shortcuts on the launcher activity', () => {
    expect(application.activity[0]['meta-data']).toEqual([
      {
        $: {
          'android:name': 'android.app.shortcuts',
          'android:resource': '@xml/shortcuts',
        },
      },
    ]);
  });

  it.each([
    ['a shortcut', /android:data="lovage:\/\/command\?kind=(\w+)"/g],
    [
      'an App Action',
      /url-template android:value="lovage:\/\/command\?kind=(\w+)"/g,
    ],
  ])('has %s for each command', (_, pattern) => {
    expect(captures(resource('xml/shortcuts.xml'), pattern)).toEqual(commands);
  });

  it('keeps the shortcuts of a language that only voice has', () => {
    expect(resource('values-cs/translations.xml')).toContain(
      '<string name="logWater_title">Zapiš vodu</string>',
    );
    expect(read('android/app/build.gradle')).toMatch(
      /resourceConfigurations.*"cs"/,
    );
  });

  it('has the service that plays audio in the background', () => {
    expect(
      application.service.map(({ $ }) => $['android:foregroundServiceType']),
    ).toContain('mediaPlayback');
  });

  it('removes the service through which the barcode reader reports to Google', () => {
    expect(application.service.map(({ $ }) => $)).toContainEqual({
      'android:name':
        'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    });
  });

  it('stays out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('asks, with its libraries, only for the permissions that the app uses', async () => {
    const entries = [manifest, ...(await linkedLibraryManifests())].flatMap(
      (each) => each['uses-permission'] ?? [],
    );
    const blocked = entries
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(nameOf);
    const merged = new Set(
      entries.map(nameOf).filter((name) => !blocked.includes(name)),
    );

    expect(
      [...merged].map((name) => name.replace('android.permission.', '')).sort(),
    ).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('asks for storage only up to Android 9, where the camera needs it', () => {
    const storage = manifest['uses-permission'].find((entry) =>
      nameOf(entry).endsWith('WRITE_EXTERNAL_STORAGE'),
    );

    expect(storage.$['android:maxSdkVersion']).toBe('28');
  });

  it('has a widget library patched to give its images names that other apps can’t guess', () => {
    expect(
      read(
        'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
      ),
    ).toContain('fileName = prefix + java.util.UUID.randomUUID()');
  });
});
