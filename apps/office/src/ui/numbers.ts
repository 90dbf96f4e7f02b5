/** 20000 as "20,000". */
export const figure = new Intl.NumberFormat('en-US').format;
