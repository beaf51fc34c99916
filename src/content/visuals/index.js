export * from './geometry';
export * from './layers';
export * from './layouts';
export * from './palette';
export * from './quantities';
export * from './longObjects';
export * from './positions';
