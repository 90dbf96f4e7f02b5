export { ClaimScreen as default } from '../../../features/corrections/claim-screen';
