export { ReportScreen as default } from '../../../features/corrections/report-screen';
