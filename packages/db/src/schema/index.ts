export * from './auth';
export * from './journal';
export * from './upkeep';
