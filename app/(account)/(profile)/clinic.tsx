export { Clinic as default } from '@/components/clinic/Clinic';
