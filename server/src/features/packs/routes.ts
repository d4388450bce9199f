import { pageOf, propertyPackQuery, propertyPackSchema } from '@genba/contract';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../../http/api';
import { Remembered } from '../../scope/remembered';
import { packsAsJson, type EncodedPack } from './answer';

/** About 2,000 buildings of 20 units. */
const REMEMBERED_BYTES = 32 * 1024 * 1024;

export const packRoutes: Routes = (api) => {
  const remembered = new Remembered<EncodedPack>(REMEMBERED_BYTES);
  const description =
    'What a phone keeps of up to 200 properties for work without signal. Unknown ids are left out.';
  const response = { 200: pageOf(propertyPackSchema) };
  api.get(
    '/property-packs',
    { schema: { tags: ['sync'], description, querystring: propertyPackQuery, response } },
    async ({ scope, query }, reply) => {
      const json = await packsAsJson(scope, remembered, query.ids);
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(json);
    },
  );
};
