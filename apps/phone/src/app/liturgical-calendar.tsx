export { LiturgicalCalendarScreen as default } from '../features/liturgical-calendar/liturgical-calendar-screen';
