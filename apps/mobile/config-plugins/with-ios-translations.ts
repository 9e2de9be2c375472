import { languages } from '@lovage/content';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  voiceLanguages,
  type VoiceLanguage,
} from '../src/lib/voice/voice-languages';
import { widgetNames } from '../src/lib/widgets/snapshot';
import {
  commandKinds,
  commandTitle,
  siriPhrase,
  systemText,
} from './system-text';

/** One .strings file a language. The English texts are the keys, as they are in the Swift source. */
interface StringsTable {
  target: string;
  name: string;
  languages: readonly VoiceLanguage[];
  texts(language: VoiceLanguage): string[];
}

const tables: StringsTable[] = [
  {
    target: 'Lovage',
    name: 'AppShortcuts',
    languages: voiceLanguages,
    texts: (language) => commandKinds.map((kind) => siriPhrase(kind, language)),
  },
  {
    target: 'Lovage',
    name: 'Localizable',
    languages: voiceLanguages,
    texts: (language) =>
      commandKinds.map((kind) => commandTitle(kind, language)),
  },
  {
    target: 'ExpoWidgetsTarget',
    name: 'Localizable',
    languages,
    texts: (language) =>
      widgetNames.flatMap((widget) => {
        const { name, description } = systemText(language).widgets[widget];
        return [name, description];
      }),
  },
];

/** Translates Siri's phrases and the widget gallery, which Expo's `locales` doesn't reach. */
const withIosTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    for (const table of tables)
      addTable(mod.modResults, mod.modRequest.platformProjectRoot, table);
    return mod;
  });

function addTable(
  project: XcodeProject,
  root: string,
  table: StringsTable,
): void {
  const targetUuid = targetWithResources(project, table.target);

  for (const language of table.languages) {
    const folder = `Translations/${table.target}/${language}.lproj`;
    const filepath = `${folder}/${table.name}.strings`;
    mkdirSync(join(root, folder), { recursive: true });
    writeFileSync(join(root, filepath), stringsFile(table, language));

    // Expo finds a group by its name alone, so each needs a name of its own.
    const groupName = `Translations/${table.target}.${language}`;
    project.addKnownRegion(language);
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath,
      groupName,
      isBuildFile: true,
    });
  }
}

/** expo-widgets gives its target no phase that copies resources. */
function targetWithResources(project: XcodeProject, name: string): string {
  const [uuid, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(
    project,
    name,
  );
  if (
    !buildPhases.some(
      (phase: { comment?: string }) => phase.comment === 'Resources',
    )
  )
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', uuid);
  return uuid;
}

function stringsFile({ texts }: StringsTable, language: VoiceLanguage): string {
  const keys = texts('en');
  return texts(language)
    .map(
      (text, index) =>
        `${JSON.stringify(keys[index])} = ${JSON.stringify(text)};\n`,
    )
    .join('');
}

export default withIosTranslations;
