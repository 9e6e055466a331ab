export { Community as default } from '@/components/community/Community';
