export * from './bounds';
export * from './interior';
export * from './polygon';
export * from './polygon-problem';
export * from './vector';
