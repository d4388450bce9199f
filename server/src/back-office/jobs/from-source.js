// A worker does not inherit the loader by which tests and benchmarks run TypeScript.
import { register } from 'tsx/esm/api';

register();
await import('./jobs.worker.ts');
