export { default } from '@/screens/sync';
