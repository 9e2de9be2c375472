import { IOSConfig, type ConfigPlugin } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const fileName = 'AppIntents.swift';

/** Xcode looks for App Shortcuts in the app's own target, so they can't live in a module. */
const withAppIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: fileName,
    contents: readFileSync(join(__dirname, fileName), 'utf8'),
    overwrite: true,
  });

export default withAppIntents;
