export * from './geometry';
export * from './layers';
export * from './layouts';
export * from './palette';
