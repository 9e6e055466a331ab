export { GetInvolved as default } from '@/components/getInvolved/GetInvolved';
