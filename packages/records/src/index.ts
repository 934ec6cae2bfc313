export * from './entities.ts';
export * from './envelope.ts';
export * from './limits.ts';
export * from './wire.ts';
