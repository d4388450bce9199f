import { setImmediate as settle } from 'node:timers/promises';
import { openWorkspace } from '@/services/session/workspace';
import { Hardware } from './hardware';

/** The app's real workspace on simulated hardware, shared by several users. */
export class SimulatedPhone {
  hardware = new Hardware();
  workspace;
  skewMs = 0;
  private device;
  private turn = 0;

  constructor(readonly sessions) {}

  get user() {
    return this.sessions[this.turn % this.sessions.length].user;
  }

  now = () => new Date(Date.now() + this.skewMs).toISOString();

  async restart() {
    this.device = this.hardware.boot();
    await this.signIn();
  }

  /** The earlier user's session may still be finishing a write, as on a real phone. */
  async switchUser() {
    this.turn += 1;
    await this.signIn();
  }

  private async signIn() {
    void this.workspace?.close();
    const session = { ...this.sessions[this.turn % this.sessions.length], serverUrl: '' };
    const outcome = await this.attempt(async () => {
      this.workspace = await openWorkspace(session, this.device, () => {
        throw new Error('A fault of the network signed the user out');
      });
      // Only the outbox is under test.
      this.workspace.refresher.stop();
    });
    if (outcome === 'killed') await this.restart();
  }

  /** What the user is told of something they do. Nothing but the network takes time here. */
  async attempt(work): Promise<'done' | 'failed' | 'killed'> {
    let outcome = 'killed';
    work(this.workspace).then(
      () => {
        outcome = 'done';
        void this.workspace.sender.wake();
      },
      (error) => (outcome = error.code || error.message === 'The disk is full' ? 'failed' : error),
    );
    await settle();
    if (outcome instanceof Error) throw outcome;
    return outcome;
  }
}
