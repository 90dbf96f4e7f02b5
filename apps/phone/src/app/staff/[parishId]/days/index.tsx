export { SpecialDaysScreen as default } from '../../../../features/staff/special-days/special-days-screen';
