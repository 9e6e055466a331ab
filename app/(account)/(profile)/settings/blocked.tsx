export { BlockedMembers as default } from '@/components/community/BlockedMembers';
