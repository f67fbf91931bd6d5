// Metro cannot bundle exifr's default build, which has dynamic imports of Node modules.
declare module 'exifr/dist/lite.umd.js' {
  export { parse } from 'exifr';
}
