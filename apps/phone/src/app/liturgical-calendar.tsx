export { LiturgicalCalendarScreen as default } from '../features/liturgy/liturgical-calendar-screen';
