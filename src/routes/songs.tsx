export { default } from '@/screens/songs';
