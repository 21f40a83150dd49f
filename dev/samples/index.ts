export { SAMPLE_VIDEOS } from './catalogue';
export type { SampleVideo } from './sample-video';
