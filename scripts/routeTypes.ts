// Writes the types of the routes, as `expo start` does, so that tsc checks every link.
import { execFileSync } from 'node:child_process';

execFileSync(process.execPath, ['scripts/expo.mjs', 'customize', 'tsconfig.json']);
