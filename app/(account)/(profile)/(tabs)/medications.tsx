export { MedicationList as default } from '@/components/medications/MedicationList';
