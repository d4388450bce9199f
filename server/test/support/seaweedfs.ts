import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort } from './ports.ts';

const weed = [...process.env.PATH.split(delimiter), '/opt/seaweedfs/bin']
  .map((folder) => join(folder, 'weed'))
  .find((path) => existsSync(path));
if (!weed && process.env.CI) throw new Error('CI must have SeaweedFS: run .ci/install-seaweedfs');

/** For `describe.runIf`. */
export const hasSeaweedFs = Boolean(weed);

const PARTS = ['master', 'volume', 'filer', 's3'];

/** Everything the SDK would otherwise look for in the home folder or on the network. */
const AWS_ENV = {
  AWS_ACCESS_KEY_ID: 'genba-test',
  AWS_SECRET_ACCESS_KEY: 'genba-test-secret',
  AWS_SESSION_TOKEN: '',
  AWS_PROFILE: '',
  AWS_REGION: 'us-east-1',
  AWS_EC2_METADATA_DISABLED: 'true',
  AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
};

/** Starts a throwaway S3 store on loopback, and points this process's AWS settings at its key. */
export async function startSeaweedFs() {
  Object.assign(process.env, AWS_ENV);
  const folder = mkdtempSync(join(tmpdir(), 'genba-s3-'));
  const { AWS_ACCESS_KEY_ID: accessKey, AWS_SECRET_ACCESS_KEY: secretKey } = AWS_ENV;
  const actions = ['Admin', 'Read', 'List', 'Write'];
  const identities = [{ name: 'genba', credentials: [{ accessKey, secretKey }], actions }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = {};
  for (const part of PARTS) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const flags = Object.entries({
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 200,
    'volume.minFreeSpace': '64MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.iam': false,
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
  }).map(([name, value]) => `-${name}=${value}`);

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({
    endpoint,
    region: AWS_ENV.AWS_REGION,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const child = spawn(weed, [`-logdir=${folder}`, 'server', ...flags], {
    cwd: folder,
    env: { ...process.env, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' },
    stdio: 'ignore',
  });
  const ended = once(child, 'close');

  async function onceReady(command) {
    for (let tries = 0; ; tries++) {
      try {
        return await client.send(command);
      } catch (error) {
        if (tries === 400 || child.exitCode !== null) throw error;
        await sleep(100);
      }
    }
  }

  return {
    endpoint,
    pid: child.pid,
    /** An empty bucket: `env` points the command at it, and `media` is for a `Storage`. */
    async addBucket() {
      const bucket = `test-${randomUUID()}`;
      await onceReady(new CreateBucketCommand({ Bucket: bucket }));
      // A new cluster takes one write, then holds the next until it is 15 seconds old. That is
      // longer than the server waits for a store, so both are made here.
      for (const Body of ['first', 'second']) {
        await onceReady(new PutObjectCommand({ Bucket: bucket, Key: 'ready', Body }));
      }
      return {
        env: { ...AWS_ENV, S3_BUCKET: bucket, S3_ENDPOINT: endpoint },
        media: { kind: 's3', bucket, endpoint },
      };
    },
    async remove() {
      child.kill('SIGKILL');
      await ended;
      // SeaweedFS has no setting for where these go.
      for (const part of PARTS) {
        rmSync(`/tmp/seaweedfs-${part}-grpc-${ports[`${part}.port.grpc`]}.sock`, { force: true });
      }
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
