import { reportKinds, type PropertyPack } from '@genba/contract';
import { ApiError } from '@/services/api/errors';
import type { Cache } from '@/services/cache/cache';
import { wholeSource } from '@/services/cache/sources';

/** Packs come in order of need, so these are of the user's scheduled and own properties. */
const MOST_REPORTS = 100;

/** The photos of last time's problems, which the next report shows beside its items. */
export class ProblemPhotos {
  private readonly wanted = new Map<string, string[]>();

  constructor(
    private readonly cache: Cache,
    private readonly keepPicture: (url: string) => Promise<unknown>,
  ) {}

  lookIn({ latestReports }: PropertyPack): void {
    for (const kind of reportKinds) {
      const report = latestReports.find((one) => one.kind === kind);
      const problems = report?.checklist.filter((item) => item.result === 'problem') ?? [];
      const photoIds = problems.flatMap((item) => item.photoIds);
      if (report && photoIds.length > 0 && this.wanted.size < MOST_REPORTS) {
        this.wanted.set(report.id, photoIds);
      }
    }
  }

  /** Rejects when the signal goes. The next call takes up what is left. */
  async fetch(): Promise<void> {
    for (const [reportId, photoIds] of this.wanted) {
      await this.fetchOf(reportId, photoIds).catch((error: unknown) => {
        if (error instanceof ApiError && error.unreachable) throw error;
      });
      this.wanted.delete(reportId);
    }
  }

  private async fetchOf(parentId: string, photoIds: string[]): Promise<void> {
    const source = wholeSource('photos', { parentType: 'report', parentId });
    const thumbnails = async (): Promise<string[]> =>
      ((await this.cache.peek(source))?.value.items ?? [])
        .filter((photo) => photoIds.includes(photo.id))
        .map((photo) => photo.thumbnailUrl);
    if ((await thumbnails()).length < photoIds.length) await this.cache.fetchAhead(source);
    await Promise.all((await thumbnails()).map(this.keepPicture));
  }
}
