export * from './generators';
export * from './scoring';
export * from './transforms';
