// Only tables are exported from here: change tracking and the export file cover whatever this lists.
export * from './kitchen';
export * from './logs';
export * from './notebook';
export * from './routines';
export * from './settings';
export * from './workouts';
