export { default } from '@/screens/practice';
