import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

type FilesFor = (sourceRoot: string) => Promise<Record<string, string>>;

/** Writes files into the Android project, by their paths under app/src. */
export const withAndroidFiles = (config: ExpoConfig, filesFor: FilesFor) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sourceRoot = join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const [path, text] of Object.entries(await filesFor(sourceRoot))) {
        await mkdir(dirname(join(sourceRoot, path)), { recursive: true });
        await writeFile(join(sourceRoot, path), text);
      }
      return mod;
    },
  ]);
