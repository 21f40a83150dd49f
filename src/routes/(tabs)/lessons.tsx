export { default } from '@/screens/lessons';
