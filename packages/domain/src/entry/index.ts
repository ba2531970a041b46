export * from './types';
export * from './upi';
