export * from './boards';
export * from './points';
