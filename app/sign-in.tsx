export { SignIn as default } from '@/components/onboarding/SignIn';
