import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../refusal';

/** Whoever is this near the front after `PATIENCE_MS` is served, however long that takes. */
const PLACES = 20;
const PATIENCE_MS = 2000;
/** A failure keeps its turn this long, so that failures never take more than a part of one core. */
const FAILURE_MS = 100;

/**
 * Lets sign-ins in one at a time. Checking a password is slow on purpose, and runs on the few
 * threads that photos and files need too. The excess is refused only after a wait: that gives
 * everyone the same chance, and a client that asks again at once cannot keep the server busy.
 */
export class SignInLine {
  private readonly waiting: (() => void)[] = [];
  private isBusy = false;

  async inTurn<Result>(signIn: () => Promise<Result>): Promise<Result> {
    if (this.isBusy) await this.wait();
    this.isBusy = true;
    const started = performance.now();
    try {
      const result = await signIn();
      this.callNext();
      return result;
    } catch (error) {
      void sleep(Math.max(0, started + FAILURE_MS - performance.now())).then(() => this.callNext());
      throw error;
    }
  }

  private wait(): Promise<void> {
    return new Promise((enter, refuse) => {
      this.waiting.push(enter);
      setTimeout(() => {
        const place = this.waiting.indexOf(enter);
        if (place < PLACES) return;
        this.waiting.splice(place, 1);
        refuse(
          new Refusal('too_many_sign_ins', 'Too many sign-ins at once. Try again in a moment.'),
        );
      }, PATIENCE_MS).unref();
    });
  }

  private callNext(): void {
    const enter = this.waiting.shift();
    this.isBusy = enter !== undefined;
    enter?.();
  }
}
