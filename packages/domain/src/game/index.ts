export * from './game-rules';
export * from './game-text';
export * from './reminders';
