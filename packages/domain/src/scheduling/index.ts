export * from './match-state';
export * from './plan';
export * from './play-start';
export { findCallBlocker, findInvalidCalls } from './players';
export { pinMatchAt } from './priority';
export { estimateTournamentMinutes } from './tournament-length';
export * from './types';
