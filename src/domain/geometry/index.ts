export { type Bounds, boundsOf, containsPoint, labelPoint, polygonArea } from './polygon';
