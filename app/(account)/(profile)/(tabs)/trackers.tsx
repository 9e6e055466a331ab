export { TrackerList as default } from '@/components/trackers/TrackerList';
