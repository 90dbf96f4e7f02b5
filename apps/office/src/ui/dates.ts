import { formatWallTime, type DateStyle } from '@parish/presentation';

const inEnglish = (style: DateStyle) => (time: string) => formatWallTime(time, style, 'en-US');

export const monthName = inEnglish('month');
export const weekdayName = inEnglish('shortWeekday');
export const dayName = inEnglish('day');
export const shortDay = inEnglish('shortDay');
export const shortDate = inEnglish('shortMonthAndDay');
export const dateWithYear = inEnglish('shortDate');
export const fullDate = inEnglish('full');
export const clockTime = inEnglish('time');

export const dateAndTime = (time: string) => `${fullDate(time)} at ${clockTime(time)}`;
