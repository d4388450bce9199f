// The full build imports Node's modules by a computed name, which Metro refuses.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr';
}
