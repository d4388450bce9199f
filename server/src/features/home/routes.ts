import { homeSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { Remembered } from '../../scope/remembered';
import { readHome } from './queries';

const REMEMBERED_COUNTS = 5000;

export const homeRoutes: Routes = (api) => {
  const counts = new Remembered<number>(REMEMBERED_COUNTS);
  api.get('/home', { schema: { tags: ['home'], response: { 200: homeSchema } } }, ({ scope }) =>
    readHome(scope, counts),
  );
};
