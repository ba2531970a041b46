export * from './rounds';
export * from './types';
