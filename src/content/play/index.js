export * from './backdrops';
export * from './mouthShapes';
export * from './sprites';
