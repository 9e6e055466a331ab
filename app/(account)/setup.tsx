export { FirstSetup as default } from '@/components/profiles/FirstSetup';
