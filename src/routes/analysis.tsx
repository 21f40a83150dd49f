export { default } from '@/screens/analysis';
