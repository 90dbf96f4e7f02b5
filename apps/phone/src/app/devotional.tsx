export { DevotionalScreen as default } from '../features/devotional/devotional-screen';
