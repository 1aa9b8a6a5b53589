const fs = require('node:fs');
const path = require('node:path');
const { parse } = require('@bacons/xcode/json');
const plist = require('plist');

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

function resolvePath(...segments) {
  return path.join(IOS_DIRECTORY, ...segments);
}

function readText(filePath) {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

const projectSource = readText('Dinnerwheel.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectSource);

/**
 * Returns `[id, path]` for each file under the group or file reference `id`,
 * relative to ios/. Omits SDK frameworks, build products and CocoaPods output.
 */
function listFileEntries(id, parentPath) {
  const { children, path: ownPath = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>' || ownPath === 'Pods') {
    return [];
  }
  const fullPath = path.join(parentPath, ownPath);
  return children
    ? children.flatMap(childId => listFileEntries(childId, fullPath))
    : [[id, fullPath]];
}

const filePathsById = new Map(
  listFileEntries(objects[rootObject].mainGroup, ''),
);

function readTarget(id) {
  const target = objects[id];
  const phases = target.buildPhases.map(phaseId => objects[phaseId]);
  const listPhasePaths = isa =>
    phases
      .find(phase => phase.isa === isa)
      .files.map(fileId => filePathsById.get(objects[fileId].fileRef));

  return {
    ...target,
    id,
    phases,
    sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
    configurations: objects[
      target.buildConfigurationList
    ].buildConfigurations.map(configurationId => objects[configurationId]),
  };
}

module.exports = {
  filePaths: [...filePathsById.values()],
  objects,
  projectSource,
  readPlist,
  readText,
  resolvePath,
  targets: objects[rootObject].targets.map(readTarget),
};
