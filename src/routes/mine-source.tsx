export { default } from '@/screens/mine-source';
