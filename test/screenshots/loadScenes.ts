import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

interface SceneGroup {
  /** The scene file's name without its extension. */
  name: string;
  scenes: Scene[];
}

function loadSceneFile(fileName: string): SceneGroup {
  const { scenes } = createRequire(__filename)(path.join(SCENES_DIRECTORY, fileName));
  if (!Array.isArray(scenes)) {
    throw new Error(`scenes/${fileName} must export an array named "scenes"`);
  }
  return { name: path.basename(fileName, '.ts'), scenes };
}

function assertUniqueNames(groups: SceneGroup[]): void {
  const names = groups.flatMap((group) => group.scenes.map((scene) => scene.name));
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) {
    throw new Error(`More than one scene is named "${duplicateName}"`);
  }
}

/** Returns the scenes whose name or file name contains one of `filters`, or all scenes when `filters` is empty. */
export function loadScenes(filters: string[]): SceneGroup[] {
  const groups = readdirSync(SCENES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map(loadSceneFile);
  assertUniqueNames(groups);

  const matchesFilters = (name: string) =>
    filters.length === 0 || filters.some((filter) => name.includes(filter));
  const matchingGroups = groups
    .map(({ name, scenes }) => ({
      name,
      scenes: scenes.filter((scene) => matchesFilters(name) || matchesFilters(scene.name)),
    }))
    .filter((group) => group.scenes.length > 0);
  if (matchingGroups.length === 0) {
    throw new Error(`No scene matches the filters ${JSON.stringify(filters)}`);
  }
  return matchingGroups;
}
