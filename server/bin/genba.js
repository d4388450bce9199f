#!/usr/bin/env node
// npm links a workspace's command only if its file exists at install time, before any build.
import { existsSync } from 'node:fs';

const built = new URL('../dist/main.js', import.meta.url);
if (existsSync(built)) {
  await import(built.href);
} else {
  process.stderr.write('genba is not built yet: run "npm run build"\n');
  process.exitCode = 1;
}
