import { homeSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { Remembered } from '../../scope/remembered';
import { readHome } from './queries';

const REMEMBERED_PARTS = 400;

export const homeRoutes: Routes = (api) => {
  const remembered = new Remembered<Promise<unknown>>(REMEMBERED_PARTS);
  api.get('/home', { schema: { tags: ['home'], response: { 200: homeSchema } } }, ({ scope }) =>
    readHome(scope, remembered),
  );
};
