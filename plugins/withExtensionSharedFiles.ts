import { writeFileSync } from 'node:fs';

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build as serializeProject } from '@bacons/xcode/json';
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const TARGET_NAME = 'WordlightPhotoEditing';
const GROUP_NAME = 'Shared with the extension';

// Paths are relative to the project root.
const SOURCE_PATHS = [
  'modules/index-storage/ios/IndexLocation.swift',
  'modules/text-recognition/ios/EncodedImage.swift',
  'modules/text-recognition/ios/VisionTextReader.swift',
];
const FONT_PATHS = ['400Regular', '700Bold', '900Black'].map(
  (weight) => `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

function addSharedFiles(project: XcodeProject): void {
  const { mainGroup, targets } = project.rootObject.props;
  if (mainGroup.getChildGroups().some((group) => group.props.name === GROUP_NAME)) return;

  const target = targets.find((candidate) => candidate.props.name === TARGET_NAME);
  if (!(target instanceof PBXNativeTarget)) {
    throw new Error(`The Xcode project has no native target named "${TARGET_NAME}"`);
  }
  const group = mainGroup.createGroup({ name: GROUP_NAME, path: '..', sourceTree: '<group>' });
  for (const path of [...SOURCE_PATHS, ...FONT_PATHS]) {
    const buildPhase = path.endsWith('.swift')
      ? target.getSourcesBuildPhase()
      : target.getResourcesBuildPhase();
    buildPhase.createFile({ fileRef: group.createFile({ path, sourceTree: '<group>' }) });
  }
}

/**
 * Adds files from outside targets/ to the photo-editing extension, by reference.
 * A finalized mod runs last, after @bacons/apple-targets has created the target.
 */
const withExtensionSharedFiles: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      addSharedFiles(project);
      writeFileSync(projectPath, serializeProject(project.toJSON()));
      return modConfig;
    },
  ]);

export default withExtensionSharedFiles;
