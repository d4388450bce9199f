import type { Socket } from 'node:net';
import type { User } from '@genba/contract';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import type { Selectable } from 'kysely';
import type { CompanyTables } from '../db/tables';
import { fromJson } from '../db/tables/columns';
import { authenticateSession } from '../features/accounts/sessions';
import { mayKnow } from '../features/sync/service';
import { gatherWrites } from '../gather-writes';
import type { Runtime } from '../runtime';
import { scopeToCompany } from '../scope/company-filter';
import { closeFor, sendFrame } from './connection';
import { oneAtATime } from './one-at-a-time';

const CHANGES_PER_READ = 200;

type ChangeRow = Omit<Selectable<CompanyTables['changes']>, 'companyId'>;

interface Subscriber {
  socket: WebSocket;
  /** What `socket` writes to. */
  wire: Socket;
  token: string;
  user: User;
  /** The last change considered for it. It starts where its session was checked, so no revocation falls between. */
  position: number;
}

interface Room {
  subscribers: Set<Subscriber>;
  catchUp(): Promise<void>;
}

function frameOf({ type, recordId, data }: ChangeRow): string {
  // An import's summary is for the office, and can be long. Phones ask `/sync` what it touched.
  const shown = type === 'import.completed' ? null : fromJson(data);
  return JSON.stringify({ type, id: recordId, data: shown });
}

/** Whether a session may have ended, or a role changed. */
function touchesAccess(change: ChangeRow): boolean {
  return change.type === 'session.ended' || fromJson(change.stale).includes('members');
}

/** Sends each company's committed changes, in order, to the sockets that may know them. */
export class SocketHub {
  private readonly rooms = new Map<string, Room>();

  constructor(
    private readonly runtime: Runtime,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Rejects with a refusal unless the token is a live session's. */
  async admit(socket: WebSocket, wire: Socket, token: string): Promise<void> {
    const { company, user } = await authenticateSession(this.runtime, token);
    if (socket.readyState !== socket.OPEN) return;
    const room = this.rooms.get(company.id) ?? this.openRoom(company.id);
    const subscriber = { socket, wire, token, user, position: company.lastChange };
    room.subscribers.add(subscriber);
    socket.once('close', () => room.subscribers.delete(subscriber));
    sendFrame(socket, '{"type":"ready"}');
    await room.catchUp();
  }

  advance(companyId: string): void {
    void this.rooms.get(companyId)?.catchUp();
  }

  private openRoom(companyId: string): Room {
    const subscribers = new Set<Subscriber>();
    const catchUp = oneAtATime(() =>
      this.forwardChanges(companyId, subscribers).catch((error: unknown) => {
        this.log.error({ err: error }, 'sockets could not be served');
        for (const { socket } of subscribers) closeFor(socket, error);
        subscribers.clear();
      }),
    );
    const room = { subscribers, catchUp };
    this.rooms.set(companyId, room);
    return room;
  }

  private async forwardChanges(companyId: string, subscribers: Set<Subscriber>): Promise<void> {
    const db = scopeToCompany(this.runtime.database.reader, companyId);
    while (subscribers.size > 0) {
      // Whoever joins during this read may be further back, and waits for the next one.
      const present = [...subscribers];
      const from = present.reduce((least, { position }) => Math.min(least, position), Infinity);
      const changes = await db
        .selectFrom('changes')
        .selectAll()
        .where('position', '>', from)
        .orderBy('position')
        .limit(CHANGES_PER_READ)
        .execute();
      for (const change of changes) await this.forward(change, present);
      if (changes.length < CHANGES_PER_READ) return;
    }
  }

  private async forward(change: ChangeRow, present: Subscriber[]): Promise<void> {
    const due = present.filter(({ position }) => position < change.position);
    for (const subscriber of due) subscriber.position = change.position;
    const audience = due.filter(({ user }) => mayKnow(user, change));
    if (audience.length === 0) return;
    if (touchesAccess(change)) await Promise.all(audience.map((one) => this.checkAgain(one)));
    if (change.type === 'session.ended') return;

    const frame = frameOf(change);
    for (const { socket, wire } of audience) {
      gatherWrites(wire);
      if (socket.readyState === socket.OPEN) sendFrame(socket, frame);
    }
  }

  private async checkAgain(subscriber: Subscriber): Promise<void> {
    try {
      subscriber.user = (await authenticateSession(this.runtime, subscriber.token)).user;
    } catch (error) {
      closeFor(subscriber.socket, error);
    }
  }
}
