export { ProfilePicker as default } from '@/components/profiles/ProfilePicker';
