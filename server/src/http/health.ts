import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Routes } from './api';

export const healthRoutes: Routes = (api, runtime) => {
  const response = { 200: z.object({ status: z.literal('ok') }) };
  api.get('/health', { schema: { tags: ['server'], response } }, async () => {
    try {
      await runtime.database.reader.selectFrom('companies').select('id').limit(1).execute();
    } catch {
      throw new Refusal('unavailable', 'The database cannot be reached');
    }
    return { status: 'ok' as const };
  });
};
