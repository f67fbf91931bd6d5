export { buildReleaseServer as setup } from './releaseServer';
