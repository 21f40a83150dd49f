export { default } from '@/screens/compare';
