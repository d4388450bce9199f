import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const LAUNCHER = fileURLToPath(new URL('../../bin/genba.js', import.meta.url));

/** Starts the built command. `env` is a world's, or a fresh storage's. */
export function spawnGenba(env, args) {
  const cleared = {
    DATABASE_URL: '',
    S3_BUCKET: '',
    HOST: '',
    GENBA_BACKUP_DIR: 'off',
    LC_ALL: 'en_US.UTF-8',
  };
  return spawn(process.execPath, [LAUNCHER, ...args], {
    env: { ...process.env, ...cleared, ...env },
  });
}

export async function runGenba(env, args, input = '') {
  const child = spawnGenba(env, args);
  child.stdin.on('error', () => {}).end(input);
  const [bytes, stderr, [code]] = await Promise.all([
    buffer(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, stdout: bytes.toString(), bytes, stderr };
}

/** Runs `genba serve` on a free port until `stop`. */
export async function serveGenba(env, flags = [], readyWhen = /running at/) {
  const child = spawnGenba({ PORT: '0', ...env }, ['serve', ...flags]);
  const output = { stdout: '', stderr: '' };
  const closed = once(child, 'close');
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => readyWhen.test((output.stdout += chunk)) && resolve());
    void closed.then(() => reject(new Error(`genba serve ended: ${output.stderr}`)));
  });
  return {
    url: /http:\/\/[^/\s]+/.exec(output.stdout)[0],
    output,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
