import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import * as z from 'zod';
import type { Project } from './project';

const objectSchema = z.object({
  isa: z.string(),
  path: z.string().default(''),
  children: z.string().array().default([]),
  files: z.string().array().default([]),
  fileRef: z.string().default(''),
  knownRegions: z.string().array().default([]),
  shellScript: z.string().default(''),
  buildSettings: z.record(z.string(), z.unknown()).default({}),
});

/** What the Xcode project builds. Paths start at the repository's root. */
export function readXcodeProject(project: Project) {
  const parsed = parse(project.text('ios/SofaJury.xcodeproj/project.pbxproj'));
  const objects = z.record(z.string(), objectSchema).parse(parsed.objects);
  const ofKind = (isa: string) => Object.values(objects).filter(object => object.isa === isa);

  function byId(id: string) {
    const object = objects[id];
    assert(object, `The Xcode project refers to a missing object, ${id}`);
    return object;
  }

  function pathOf(id: string): string {
    const parent = Object.keys(objects).find(key => byId(key).children.includes(id));
    return posix.join(parent ? pathOf(parent) : 'ios', byId(id).path);
  }

  function filesOf(phase: string) {
    return ofKind(phase).flatMap(({ files }) => files.map(id => pathOf(byId(id).fileRef)));
  }

  return {
    sources: filesOf('PBXSourcesBuildPhase'),
    resources: filesOf('PBXResourcesBuildPhase'),
    frameworks: filesOf('PBXFrameworksBuildPhase').map(path => posix.basename(path)),
    scripts: ofKind('PBXShellScriptBuildPhase').map(phase => phase.shellScript),
    regions: ofKind('PBXProject').flatMap(root => root.knownRegions),
    /** The app target's settings, for Debug and for Release. */
    configurations: ofKind('XCBuildConfiguration')
      .map(configuration => configuration.buildSettings)
      .filter(settings => 'INFOPLIST_FILE' in settings),
  };
}
