export { FeedbackForm as default } from '@/components/getInvolved/FeedbackForm';
