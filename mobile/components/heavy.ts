// Everything that uses the gesture, animation and drawing libraries. Load it only with `import()`.
// It must stay one module: what two such modules share, the web build puts into the first load.
export { ZoomedImage } from './documents/ZoomedImage';
export { Marks } from './photos/Marks';
export { PhotoViewer } from './photos/PhotoViewer';
export { default as EventSheetFrame } from './schedule/EventSheetFrame';
