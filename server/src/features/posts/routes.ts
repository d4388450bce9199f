import type { Routes } from '../../http/api';

export const postRoutes: Routes = () => {};
