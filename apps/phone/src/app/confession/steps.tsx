export { StepsScreen as default } from '../../features/confession/steps-screen';
