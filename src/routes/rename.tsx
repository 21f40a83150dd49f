export { default } from '@/screens/rename';
