export * from './label-scan';
export * from './product';
