import { once } from 'node:events';
import { connect } from 'node:net';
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
    const finish = new AbortController();
    let begun = 0;
    async function signIn() {
      begun += 1;
      if (!finish.signal.aborted) await once(finish.signal, 'abort');
      return 'in';
    }
    const all = Array.from({ length: 30 }, () => line.inTurn(signIn).catch((error) => error));
    expect(begun).toBe(1);
    expect(await Promise.all(all.slice(25))).toMatchObject(
      Array(5).fill({ status: 429, code: 'too_many_sign_ins' }),
    );
    // The first, which is held up, has let the second pass.
    expect(begun).toBeGreaterThan(1);
    finish.abort();
    expect(await Promise.all(all.slice(0, 21))).toEqual(Array(21).fill('in'));
  });
});
