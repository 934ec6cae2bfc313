import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

import { type Language, LANGUAGES } from '../src/lib/languages';
import { SYSTEM_TEXTS } from './system-texts';

/** The name of the target, group and directory that expo-widgets generates. */
const WIDGET_TARGET = 'ExpoWidgetsTarget';

/** SwiftUI uses the English string literal in the generated source as the localization key. */
function writeStringsFile(filePath: string, language: Language): void {
  const { widget } = SYSTEM_TEXTS;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${JSON.stringify(widget.en)} = ${JSON.stringify(widget[language])};\n`);
}

/** Translates the widget's description in the iOS gallery. Expo's `locales` setting covers only the app target. */
const withWidgetTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    for (const language of LANGUAGES) {
      const filepath = `${language}.lproj/Localizable.strings`;
      const groupName = `${WIDGET_TARGET}/${language}.lproj`;
      writeStringsFile(path.join(mod.modRequest.platformProjectRoot, WIDGET_TARGET, filepath), language);
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({ project, filepath, groupName, targetUuid, isBuildFile: true });
    }
    return mod;
  });

export default withWidgetTranslations;
