import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { SignInLine } from '../src/features/accounts/sign-in-line';
import { worldForFile } from './support/suite';

const world = await worldForFile({ strangerWaitMs: 1000 });

/** Sends a request's head, and only the first byte of its body. */
function stall(path, length) {
  const socket = connect(Number(new URL(world.url).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  const headers = ['host: genba', 'content-type: application/json', `content-length: ${length}`];
  socket.write([`POST ${path} HTTP/1.1`, ...headers, '', '{'].join('\r\n'));
  return socket;
}
const answerOn = async (socket) => String((await once(socket, 'data'))[0]);

describe.skipIf(inject('postgresUrl'))('a client without a session', () => {
  it.each(['/auth/sign-in', '/auth/end-session'])(
    'gets little room and time at %s',
    async (path) => {
      expect(await answerOn(stall(path, 900_000))).toMatch(/^HTTP\/1.1 413[^]*at most 32 KB/);
      const stalled = stall(path, 100).resume();
      await new Promise((closed) => stalled.once('close', closed));
      expect(stalled.bytesRead).toBe(0);
    },
  );

  it('is told of an unknown route before its body is read', async () => {
    expect(await answerOn(stall('/nowhere', 900_000))).toMatch(/^HTTP\/1.1 404/);
  });

  it('waits in line to sign in, and gets 429 when the line is too long', async () => {
    const line = new SignInLine();
    let finishFirst;
    let inside = 0;
    const first = line.inTurn(() => new Promise((finish) => (finishFirst = finish)));
    async function signIn() {
      const together = ++inside;
      await sleep(1);
      inside -= 1;
      return together;
    }
    const others = Array.from({ length: 25 }, () => line.inTurn(signIn).catch((error) => error));
    expect(await Promise.all(others.slice(20))).toMatchObject(
      Array(5).fill({ status: 429, code: 'too_many_sign_ins' }),
    );
    finishFirst();
    await first;
    expect(await Promise.all(others.slice(0, 20))).toEqual(Array(20).fill(1));
  });
});
