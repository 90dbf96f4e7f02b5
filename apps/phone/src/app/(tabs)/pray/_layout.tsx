export { TabStack as default } from '../../../navigation/tab-stack';
