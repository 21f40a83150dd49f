export { ErrorBoundary } from '@/shell/error-boundary';
export { RootLayout as default } from '@/shell/root-layout';

/** Keeps the tabs under a screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
