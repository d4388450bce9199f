export type { Loadable } from './selection';
