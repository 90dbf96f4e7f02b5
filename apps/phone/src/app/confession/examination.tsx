export { AdultsExaminationScreen as default } from '../../features/confession/examination-screen';
