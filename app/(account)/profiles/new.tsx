export { ProfileEditor as default } from '@/components/profiles/ProfileEditor';
