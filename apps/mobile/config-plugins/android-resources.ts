import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

/** Writes XML files, by their path under res/. */
export const withAndroidResources: ConfigPlugin<
  Record<string, XML.XMLObject>
> = (config, files) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      for (const [path, xml] of Object.entries(files))
        await XML.writeXMLAsync({ path: join(folder, path), xml });
      return mod;
    },
  ]);

export function stringArray(name: string, items: string[]): XML.XMLObject {
  return { $: { name }, item: items.map(XML.escapeAndroidString) };
}
