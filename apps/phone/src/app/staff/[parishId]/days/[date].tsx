export { SheetScreen as default } from '../../../../features/staff/special-days/sheet-screen';
