export { ClaimScreen as default } from '../../../features/parishes/claim/claim-screen';
