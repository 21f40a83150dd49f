export { findCorrections } from './find-corrections';
export * from './types';
export { isCleanComparison } from './weak-moments';
