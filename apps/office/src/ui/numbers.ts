/** 20000 as "20,000". */
export const formatCount = new Intl.NumberFormat('en-US').format;
