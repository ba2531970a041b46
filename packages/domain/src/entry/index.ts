export * from './actions';
export * from './money';
export * from './pass';
export * from './types';
export * from './upi';
