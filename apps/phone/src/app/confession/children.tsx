export { ChildrensExaminationScreen as default } from '../../features/confession/examination-screen';
