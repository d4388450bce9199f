import type { Routes } from '../../http/api';

export const homeRoutes: Routes = () => {};
