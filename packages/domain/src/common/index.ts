export * from './collections';
export * from './india-time';
export * from './levels';
export * from './money';
export * from './names';
export * from './states';
export * from './time-format';
export * from './uploads';
