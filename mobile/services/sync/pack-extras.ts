import { reportKinds, type Photo, type PropertyPack, type Repair } from '@genba/contract';
import { ApiError } from '@/services/api/errors';
import type { Cache } from '@/services/cache/cache';
import { recordSource, wholeSource } from '@/services/cache/sources';
import { fetchSideBySide } from './side-by-side';

/** Packs come in order of need, so these are of the user's scheduled and own properties. */
const MOST_RECORDS = 150;

/**
 * What a visit needs beyond a building's pack: the photos of last time's problems, which the next
 * report shows beside its items, and the photos and comments of the user's own open repairs.
 */
export class PackExtras {
  private readonly wanted = new Map<string, () => Promise<void>>();

  constructor(
    private readonly cache: Cache,
    private readonly userId: string,
    private readonly keepPicture: (url: string) => Promise<unknown>,
  ) {}

  lookIn({ latestReports, openRepairs }: PropertyPack): void {
    for (const repair of openRepairs) {
      if (repair.assigneeId === this.userId) this.want(repair.id, () => this.fetchRepair(repair));
    }
    for (const kind of reportKinds) {
      const report = latestReports.find((one) => one.kind === kind);
      const problems = report?.checklist.filter((item) => item.result === 'problem') ?? [];
      const photoIds = problems.flatMap((item) => item.photoIds);
      if (report && photoIds.length > 0) {
        this.want(report.id, () => this.fetchProblems(report.id, photoIds));
      }
    }
  }

  /** Rejects when the signal goes. The next call takes up what is left. */
  fetch(): Promise<void> {
    return fetchSideBySide([...this.wanted], async ([id, fetchOne]) => {
      await fetchOne().catch((error: unknown) => {
        if (error instanceof ApiError && error.unreachable) throw error;
      });
      this.wanted.delete(id);
    });
  }

  private want(id: string, fetchOne: () => Promise<void>): void {
    if (this.wanted.size < MOST_RECORDS) this.wanted.set(id, fetchOne);
  }

  private async fetchRepair({ id: parentId, thumbnailUrl }: Repair): Promise<void> {
    const parent = { parentType: 'repair', parentId } as const;
    await this.cache.fetchAhead(recordSource('repairs', parentId));
    await this.cache.fetchAhead(wholeSource('comments', parent));
    if (!thumbnailUrl) return;
    const photos = wholeSource('photos', parent);
    await this.cache.fetchAhead(photos);
    await this.keepThumbnails((await this.cache.peek(photos))?.value.items ?? []);
  }

  private async fetchProblems(parentId: string, photoIds: string[]): Promise<void> {
    const source = wholeSource('photos', { parentType: 'report', parentId });
    const kept = async (): Promise<Photo[]> =>
      ((await this.cache.peek(source))?.value.items ?? []).filter(({ id }) =>
        photoIds.includes(id),
      );
    if ((await kept()).length < photoIds.length) await this.cache.fetchAhead(source);
    await this.keepThumbnails(await kept());
  }

  private async keepThumbnails(photos: Photo[]): Promise<void> {
    await Promise.all(photos.map(({ thumbnailUrl }) => this.keepPicture(thumbnailUrl)));
  }
}
