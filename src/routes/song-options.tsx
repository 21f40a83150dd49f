export { default } from '@/screens/song-options';
