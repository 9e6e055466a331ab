export { ImportData as default } from '@/components/settings/data/ImportData';
