export { default } from '@/screens/recording';
