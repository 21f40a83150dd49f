export { default } from '@/screens/storage';
