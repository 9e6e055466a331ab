export { ExportData as default } from '@/components/settings/data/ExportData';
