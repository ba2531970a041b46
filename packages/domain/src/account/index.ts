export * from './credentials';
export * from './visibility';
