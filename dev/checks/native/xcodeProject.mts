import { existsSync } from 'node:fs';
import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { findAll, listFiles, readText } from './support.mjs';

/** The fields of project.pbxproj objects that this check reads. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  productReference?: string;
  targets?: string[];
}

type ProjectObjects = Record<string, ProjectObject>;

const BUILD_INPUT = /^(.*\.(?:swift|mm|storyboard|xcassets|xcprivacy))\b/gm;

/** Returns the id and repository path of each file under the group `id`. */
function listReferences(
  objects: ProjectObjects,
  id: string,
  parentPath: string,
): [string, string][] {
  const { path = '', children, sourceTree } = objects[id]!;
  const fullPath = posix.join(parentPath, path);
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  return children
    ? children.flatMap(childId => listReferences(objects, childId, fullPath))
    : [[id, fullPath]];
}

function listBuiltFileIds(objects: ProjectObjects, target: ProjectObject) {
  return (target.buildPhases ?? [])
    .flatMap(phaseId => objects[phaseId]!.files ?? [])
    .map(buildFileId => objects[buildFileId]!.fileRef!);
}

/** A target must build its own directory and ios/Shared. */
export function* checkXcodeProject() {
  const project = parse(readText('ios/Coatpeg.xcodeproj/project.pbxproj'));
  const objects = project.objects as ProjectObjects;

  const projectText = listFiles('ios/Coatpeg.xcodeproj').map(readText).join('');
  for (const id of findAll(projectText, /\b([0-9A-F]{24})\b/g)) {
    if (!objects[id]) {
      throw new Error(`The project refers to the undefined object ${id}`);
    }
  }

  const root = objects[project.rootObject!]!;
  const pathsById = new Map(listReferences(objects, root.mainGroup!, 'ios'));
  yield* [...pathsById.values()]
    .filter(path => !existsSync(path))
    .map(path => `The project refers to the missing file ${path}`);

  const targets = root.targets!.map(id => objects[id]!);
  for (const target of targets) {
    const builtPaths = listBuiltFileIds(objects, target).map(id =>
      pathsById.get(id),
    );
    const fileList = listFiles(`ios/${target.name}`, 'ios/Shared').join('\n');
    yield* [...new Set(findAll(fileList, BUILD_INPUT))]
      .filter(path => !builtPaths.includes(path))
      .map(path => `${path} is not in the target ${target.name}`);
  }

  const [app, ...extensions] = targets;
  for (const { name, productReference } of extensions) {
    if (!listBuiltFileIds(objects, app!).includes(productReference!)) {
      yield `The app does not embed ${name}`;
    }
  }
}
