export { PrivacyOverview as default } from '@/components/settings/PrivacyOverview';
