export { LabReportScreen as default } from '@/components/labs/lab-report-screen';
