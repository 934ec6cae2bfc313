export { launch as start } from './launch';
