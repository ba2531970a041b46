export * from './credentials';
export * from './deletion';
export * from './email';
export * from './google';
export * from './visibility';
