import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
  type XML,
} from 'expo/config-plugins';
import { stringArray, withAndroidResources } from './android-resources';
import { commandKinds, type CommandKind } from './system-text';

const view = { 'android:action': 'android.intent.action.VIEW' };
const openFeature = 'actions.intent.OPEN_APP_FEATURE';

/** Google Assistant takes custom intents in US English only. */
const customIntents: Record<CommandKind, { name: string; queries: string[] }> =
  {
    logWater: {
      name: 'LOG_WATER',
      queries: ['log water', 'log a glass of water', 'add a glass of water'],
    },
    markSupplementsTaken: {
      name: 'MARK_SUPPLEMENTS_TAKEN',
      queries: ['mark supplements taken', 'I took my supplements'],
    },
    startWorkout: {
      name: 'START_WORKOUT',
      queries: ['start my workout', 'start the workout timer'],
    },
    daySummary: {
      name: 'DAY_SUMMARY',
      queries: ['show my day', 'how is my day going'],
    },
  };

/** Launcher shortcuts and App Actions, which all open a `lovage://command` link. */
const withAndroidShortcuts: ConfigPlugin<string> = (config, packageName) =>
  withAndroidResources(withShortcutsDeclared(config), {
    'xml/shortcuts.xml': {
      shortcuts: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:app': 'http://schemas.android.com/apk/res-auto',
        },
        capability: [
          openFeatureCapability(),
          ...commandKinds.map(customCapability),
        ],
        shortcut: commandKinds.map((kind) => shortcut(kind, packageName)),
      },
    },
    'values/assistant_queries.xml': {
      resources: {
        'string-array': commandKinds.map((kind) =>
          stringArray(`${kind}_queries`, customIntents[kind].queries),
        ),
      },
    },
  });

const withShortcutsDeclared: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(
      AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults),
      {
        'meta-data': [
          {
            $: {
              'android:name': 'android.app.shortcuts',
              'android:resource': '@xml/shortcuts',
            },
          },
        ],
      },
    );
    return mod;
  });

function commandLink(kind: CommandKind): string {
  return `lovage://command?kind=${kind}`;
}

function opening(url: string): XML.XMLObject {
  return { $: view, 'url-template': { $: { 'android:value': url } } };
}

/** Assistant fills in the id of the shortcut whose name it heard. */
function openFeatureCapability(): XML.XMLObject {
  return {
    $: { 'android:name': openFeature },
    intent: {
      ...opening('lovage://command{?kind}'),
      parameter: { $: { 'android:name': 'feature', 'android:key': 'kind' } },
    },
  };
}

function customCapability(kind: CommandKind): XML.XMLObject {
  return {
    $: {
      'android:name': `custom.actions.intent.${customIntents[kind].name}`,
      'app:queryPatterns': `@array/${kind}_queries`,
    },
    intent: opening(commandLink(kind)),
  };
}

function shortcut(kind: CommandKind, packageName: string): XML.XMLObject {
  return {
    $: {
      'android:shortcutId': kind,
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': `@string/${kind}_title`,
    },
    intent: {
      $: {
        ...view,
        'android:data': commandLink(kind),
        'android:targetPackage': packageName,
        'android:targetClass': `${packageName}.MainActivity`,
      },
    },
    'capability-binding': {
      $: { 'android:key': openFeature },
      'parameter-binding': {
        $: {
          'android:key': 'feature',
          'android:value': `@array/${kind}_names`,
        },
      },
    },
  };
}

export default withAndroidShortcuts;
