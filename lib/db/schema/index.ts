export * from './billing';
export * from './clients';
export * from './inventory';
export * from './journal';
export { expenses, projects, tasks, timeEntries } from './projects';
export * from './shop';
export * from './system';
