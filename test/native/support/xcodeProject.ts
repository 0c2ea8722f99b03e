import path from 'node:path';
import xcode from 'xcode';

const project = xcode.project('ios/Belfry.xcodeproj/project.pbxproj').parseSync();

export const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));

const target = project.getFirstTarget().firstTarget;

/** The build settings of the app target's configurations. */
export const buildSettings = objectsById[target.buildConfigurationList].buildConfigurations.map(
  ({ value }) => objectsById[value].buildSettings,
);

function listGroupFiles(id, parentDirectory, parentId) {
  const object = objectsById[id];
  // CocoaPods, the SDK and the build provide the other files.
  if (object.sourceTree !== '"<group>"' || object.path === 'Pods') {
    return [];
  }
  const filePath = path.join(parentDirectory, object.path?.replaceAll('"', '') ?? '');
  return object.children
    ? object.children.flatMap(({ value }) => listGroupFiles(value, filePath, id))
    : [{ id, parentId, filePath }];
}

const files = listGroupFiles(project.getFirstProject().firstProject.mainGroup, 'ios');

export const referencedPaths = files.map(({ filePath }) => filePath);

export function listBuildPhasePaths(phaseName) {
  const phase = objectsById[target.buildPhases.find(({ comment }) => comment === phaseName).value];
  const builtIds = phase.files.map(({ value }) => objectsById[value].fileRef);
  // A localized file is built through its variant group.
  return files
    .filter(({ id, parentId }) => builtIds.includes(id) || builtIds.includes(parentId))
    .map(({ filePath }) => filePath);
}
