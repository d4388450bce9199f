import type { Resource } from '@genba/contract';

/** What a change altered, as the feed stores it. */
export interface Touched {
  /** By kind, the records' ids, or `all` where they are too many. */
  ids: Partial<Record<Resource, string[] | 'all'>>;
  /** The buildings that phones must download again. */
  buildings: string[];
}
