import {
  withAppBuildGradle,
  type ConfigPlugin,
  type XML,
} from 'expo/config-plugins';
import {
  voiceLanguages,
  type VoiceLanguage,
} from '../src/lib/voice/voice-languages';
import { widgetNames } from '../src/lib/widgets/snapshot';
import { stringArray, withAndroidResources } from './android-resources';
import { commandKinds, commandTitle, systemText } from './system-text';

/** Translates the shortcuts and the widget picker. */
const withAndroidTranslations: ConfigPlugin = (config) => {
  const files = voiceLanguages.map((language) => [
    `${language === 'en' ? 'values' : `values-${language}`}/translations.xml`,
    resourcesIn(language),
  ]);
  return withVoiceLanguagesKept(
    withAndroidResources(config, Object.fromEntries(files)),
  );
};

function resourcesIn(language: VoiceLanguage): XML.XMLObject {
  const { widgets } = systemText(language);

  return {
    resources: {
      string: [
        ...widgetNames.flatMap((widget) => [
          { $: { name: `${widget}_name` }, _: widgets[widget].name },
          {
            $: { name: `${widget}_description` },
            _: widgets[widget].description,
          },
        ]),
        ...commandKinds.map((kind) => ({
          $: { name: `${kind}_title` },
          _: commandTitle(kind, language),
        })),
      ],
      'string-array': commandKinds.map((kind) =>
        stringArray(`${kind}_names`, [commandTitle(kind, language)]),
      ),
    },
  };
}

/** expo-localization has the build drop every language but the app's 13. */
const withVoiceLanguagesKept: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const line = `android.defaultConfig.resourceConfigurations.addAll(${JSON.stringify(voiceLanguages)})`;
    if (!mod.modResults.contents.includes(line))
      mod.modResults.contents += `\n${line}\n`;
    return mod;
  });

export default withAndroidTranslations;
