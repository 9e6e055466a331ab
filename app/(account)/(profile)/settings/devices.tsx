export { DeviceList as default } from '@/components/settings/DeviceList';
