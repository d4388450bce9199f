import { homeSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readHome } from './queries';

export const homeRoutes: Routes = (api) => {
  api.get('/home', { schema: { tags: ['home'], response: { 200: homeSchema } } }, ({ scope }) =>
    readHome(scope),
  );
};
