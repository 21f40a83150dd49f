export * from './generators';
export * from './transforms';
