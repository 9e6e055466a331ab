export { ViewPhrase as default } from '@/components/settings/ViewPhrase';
