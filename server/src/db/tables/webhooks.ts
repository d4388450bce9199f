import type { Generated } from 'kysely';
import type { CompanyRow } from './columns';

export interface WebhookTables {
  webhooks: CompanyRow & {
    url: string;
    /** Kept as it is, since signing needs it. */
    secret: string;
    /** The last feed position that the receiver accepted. */
    position: number;
    /** Nobody sends before this: it is the end of a backoff, or of the holder's lease. */
    notBefore: string;
    /** The sender that holds the lease. */
    holder: string | null;
    failures: Generated<number>;
    lastError: string | null;
    createdAt: string;
  };
}
