export { ReportScreen as default } from '../../../features/parishes/report/report-screen';
