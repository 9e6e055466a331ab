export { AppearanceSettings as default } from '@/components/settings/AppearanceSettings';
