import type { Lesson, Weekdays } from '../table-types';

export const yearTwoLessons: Weekdays<Lesson> = {
  1: {
    monday: {
      first: '1 Sm 1:1-8',
      psalm: { citation: 'Ps 116:12-13, 14-17, 18-19', response: 'Ps 116:17a' },
    },
    tuesday: {
      first: '1 Sm 1:9-20',
      psalm: { citation: '1 Sm 2:1, 4-5, 6-7, 8abcd', response: 'cf. 1 Sm 2:1' },
    },
    wednesday: {
      first: '1 Sm 3:1-10, 19-20',
      psalm: { citation: 'Ps 40:2, 5, 7-8a, 8b-9, 10', response: 'Ps 40:8a, 9a' },
    },
    thursday: {
      first: '1 Sm 4:1-11',
      psalm: { citation: 'Ps 44:10-11, 14-15, 24-25', response: 'Ps 44:27b' },
    },
    friday: {
      first: '1 Sm 8:4-7, 10-22a',
      psalm: { citation: 'Ps 89:16-17, 18-19', response: 'Ps 89:2' },
    },
    saturday: {
      first: '1 Sm 9:1-4, 17-19; 10:1',
      psalm: { citation: 'Ps 21:2-3, 4-5, 6-7', response: 'Ps 21:2a' },
    },
  },
  2: {
    monday: {
      first: '1 Sm 15:16-23',
      psalm: { citation: 'Ps 50:8-9, 16bc-17, 21, 23', response: 'Ps 50:23b' },
    },
    tuesday: {
      first: '1 Sm 16:1-13',
      psalm: { citation: 'Ps 89:20, 21-22, 27-28', response: 'Ps 89:21a' },
    },
    wednesday: {
      first: '1 Sm 17:32-33, 37, 40-51',
      psalm: { citation: 'Ps 144:1b, 2, 9-10', response: 'Ps 144:1' },
    },
    thursday: {
      first: '1 Sm 18:6-9; 19:1-7',
      psalm: { citation: 'Ps 56:2-3, 9-10a, 10b-11, 12-13', response: 'Ps 56:5b' },
    },
    friday: {
      first: '1 Sm 24:3-21',
      psalm: { citation: 'Ps 57:2, 3-4, 6, 11', response: 'Ps 57:2a' },
    },
    saturday: {
      first: '2 Sm 1:1-4, 11-12, 19, 23-27',
      psalm: { citation: 'Ps 80:2-3, 5-7', response: 'Ps 80:4b' },
    },
  },
  3: {
    monday: {
      first: '2 Sm 5:1-7, 10',
      psalm: { citation: 'Ps 89:20, 21-22, 25-26', response: 'Ps 89:25a' },
    },
    tuesday: {
      first: '2 Sm 6:12b-15, 17-19',
      psalm: { citation: 'Ps 24:7, 8, 9, 10', response: 'Ps 24:8' },
    },
    wednesday: {
      first: '2 Sm 7:4-17',
      psalm: { citation: 'Ps 89:4-5, 27-28, 29-30', response: 'Ps 89:29a' },
    },
    thursday: {
      first: '2 Sm 7:18-19, 24-29',
      psalm: { citation: 'Ps 132:1-2, 3-5, 11, 12, 13-14', response: 'Lk 1:32b' },
    },
    friday: {
      first: '2 Sm 11:1-4a, 5-10a, 13-17',
      psalm: { citation: 'Ps 51:3-4, 5-6a, 6bcd-7, 10-11', response: 'cf. Ps 51:3a' },
    },
    saturday: {
      first: '2 Sm 12:1-7a, 10-17',
      psalm: { citation: 'Ps 51:12-13, 14-15, 16-17', response: 'Ps 51:12a' },
    },
  },
  4: {
    monday: {
      first: '2 Sm 15:13-14, 30; 16:5-13',
      psalm: { citation: 'Ps 3:2-3, 4-5, 6-7', response: 'Ps 3:8a' },
    },
    tuesday: {
      first: '2 Sm 18:9-10, 14b, 24-25a, 30-19:3',
      psalm: { citation: 'Ps 86:1-2, 3-4, 5-6', response: 'Ps 86:1a' },
    },
    wednesday: {
      first: '2 Sm 24:2, 9-17',
      psalm: { citation: 'Ps 32:1-2, 5, 6, 7', response: 'cf. Ps 32:5c' },
    },
    thursday: {
      first: '1 Kgs 2:1-4, 10-12',
      psalm: { citation: '1 Chr 29:10bcd, 11ab, 11d-12a, 12bcd', response: '1 Chr 29:12b' },
    },
    friday: {
      first: 'Sir 47:2-11',
      psalm: { citation: 'Ps 18:31, 47, 50, 51', response: 'cf. Ps 18:47b' },
    },
    saturday: {
      first: '1 Kgs 3:4-13',
      psalm: { citation: 'Ps 119:9, 10, 11, 12, 13, 14', response: 'Ps 119:12b' },
    },
  },
  5: {
    monday: {
      first: '1 Kgs 8:1-7, 9-13',
      psalm: { citation: 'Ps 132:6-7, 8-10', response: 'Ps 132:8a' },
    },
    tuesday: {
      first: '1 Kgs 8:22-23, 27-30',
      psalm: { citation: 'Ps 84:3, 4, 5, 10, 11', response: 'Ps 84:2' },
    },
    wednesday: {
      first: '1 Kgs 10:1-10',
      psalm: { citation: 'Ps 37:5-6, 30-31, 39-40', response: 'Ps 37:30a' },
    },
    thursday: {
      first: '1 Kgs 11:4-13',
      psalm: { citation: 'Ps 106:3-4, 35-36, 37, 40', response: 'Ps 106:4a' },
    },
    friday: {
      first: '1 Kgs 11:29-32; 12:19',
      psalm: { citation: 'Ps 81:10-11ab, 12-13, 14-15', response: 'Ps 81:11a, 9a' },
    },
    saturday: {
      first: '1 Kgs 12:26-32; 13:33-34',
      psalm: { citation: 'Ps 106:6-7ab, 19-20, 21-22', response: 'Ps 106:4a' },
    },
  },
  6: {
    monday: {
      first: 'Jas 1:1-11',
      psalm: { citation: 'Ps 119:67, 68, 71, 72, 75, 76', response: 'Ps 119:77a' },
    },
    tuesday: {
      first: 'Jas 1:12-18',
      psalm: { citation: 'Ps 94:12-13a, 14-15, 18-19', response: 'Ps 94:12a' },
    },
    wednesday: {
      first: 'Jas 1:19-27',
      psalm: { citation: 'Ps 15:2-3a, 3bc-4ab, 5', response: 'Ps 15:1b' },
    },
    thursday: {
      first: 'Jas 2:1-9',
      psalm: { citation: 'Ps 34:2-3, 4-5, 6-7', response: 'Ps 34:7a' },
    },
    friday: {
      first: 'Jas 2:14-24, 26',
      psalm: { citation: 'Ps 112:1-2, 3-4, 5-6', response: 'cf. Ps 112:1' },
    },
    saturday: {
      first: 'Jas 3:1-10',
      psalm: { citation: 'Ps 12:2-3, 4-5, 7-8', response: 'Ps 12:8a' },
    },
  },
  7: {
    monday: {
      first: 'Jas 3:13-18',
      psalm: { citation: 'Ps 19:8, 9, 10, 15', response: 'Ps 19:9a' },
    },
    tuesday: {
      first: 'Jas 4:1-10',
      psalm: { citation: 'Ps 55:7-8, 9-10a, 10b-11a, 23', response: 'Ps 55:23a' },
    },
    wednesday: {
      first: 'Jas 4:13-17',
      psalm: { citation: 'Ps 49:2-3, 6-7, 8-10, 11', response: 'Mt 5:3' },
    },
    thursday: {
      first: 'Jas 5:1-6',
      psalm: { citation: 'Ps 49:14-15ab, 15cd-16, 17-18, 19-20', response: 'Mt 5:3' },
    },
    friday: {
      first: 'Jas 5:9-12',
      psalm: { citation: 'Ps 103:1-2, 3-4, 8-9, 11-12', response: 'Ps 103:8a' },
    },
    saturday: {
      first: 'Jas 5:13-20',
      psalm: { citation: 'Ps 141:1-2, 3, 8', response: 'Ps 141:2a' },
    },
  },
  8: {
    monday: {
      first: '1 Pt 1:3-9',
      psalm: { citation: 'Ps 111:1-2, 5-6, 9, 10c', response: 'Ps 111:5' },
    },
    tuesday: {
      first: '1 Pt 1:10-16',
      psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4', response: 'Ps 98:2a' },
    },
    wednesday: {
      first: '1 Pt 1:18-25',
      psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Ps 147:12a' },
    },
    thursday: {
      first: '1 Pt 2:2-5, 9-12',
      psalm: { citation: 'Ps 100:2, 3, 4, 5', response: 'Ps 100:2c' },
    },
    friday: {
      first: '1 Pt 4:7-13',
      psalm: { citation: 'Ps 96:10, 11-12, 13', response: 'Ps 96:13b' },
    },
    saturday: {
      first: 'Jude 17, 20b-25',
      psalm: { citation: 'Ps 63:2, 3-4, 5-6', response: 'Ps 63:2b' },
    },
  },
  9: {
    monday: {
      first: '2 Pt 1:2-7',
      psalm: { citation: 'Ps 91:1-2, 14-15ab, 15c-16', response: 'cf. Ps 91:2b' },
    },
    tuesday: {
      first: '2 Pt 3:12-15a, 17-18',
      psalm: { citation: 'Ps 90:2, 3-4, 10, 14, 16', response: 'Ps 90:1' },
    },
    wednesday: {
      first: '2 Tm 1:1-3, 6-12',
      psalm: { citation: 'Ps 123:1b-2ab, 2cdef', response: 'Ps 123:1b' },
    },
    thursday: {
      first: '2 Tm 2:8-15',
      psalm: { citation: 'Ps 25:4-5ab, 8-9, 10, 14', response: 'Ps 25:4' },
    },
    friday: {
      first: '2 Tm 3:10-17',
      psalm: { citation: 'Ps 119:157, 160, 161, 165, 166, 168', response: 'Ps 119:165a' },
    },
    saturday: {
      first: '2 Tm 4:1-8',
      psalm: { citation: 'Ps 71:8-9, 14-15ab, 16-17, 22', response: 'cf. Ps 71:15ab' },
    },
  },
  10: {
    monday: {
      first: '1 Kgs 17:1-6',
      psalm: { citation: 'Ps 121:1bc-2, 3-4, 5-6, 7-8', response: 'cf. Ps 121:2' },
    },
    tuesday: {
      first: '1 Kgs 17:7-16',
      psalm: { citation: 'Ps 4:2-3, 4-5, 7b-8', response: 'Ps 4:7a' },
    },
    wednesday: {
      first: '1 Kgs 18:20-39',
      psalm: { citation: 'Ps 16:1-2ab, 4, 5ab, 8, 11', response: 'Ps 16:1b' },
    },
    thursday: {
      first: '1 Kgs 18:41-46',
      psalm: { citation: 'Ps 65:10, 11, 12-13', response: 'Ps 65:2a' },
    },
    friday: {
      first: '1 Kgs 19:9a, 11-16',
      psalm: { citation: 'Ps 27:7-8a, 8b-9abc, 13-14', response: 'Ps 27:8b' },
    },
    saturday: {
      first: '1 Kgs 19:19-21',
      psalm: { citation: 'Ps 16:1b-2a, 5, 7-8, 9-10', response: 'cf. Ps 16:5a' },
    },
  },
  11: {
    monday: {
      first: '1 Kgs 21:1-16',
      psalm: { citation: 'Ps 5:2-3ab, 4b-6a, 6b-7', response: 'Ps 5:2b' },
    },
    tuesday: {
      first: '1 Kgs 21:17-29',
      psalm: { citation: 'Ps 51:3-4, 5-6ab, 11, 16', response: 'cf. Ps 51:3a' },
    },
    wednesday: {
      first: '2 Kgs 2:1, 6-14',
      psalm: { citation: 'Ps 31:20, 21, 24', response: 'Ps 31:25' },
    },
    thursday: {
      first: 'Sir 48:1-14',
      psalm: { citation: 'Ps 97:1-2, 3-4, 5-6, 7', response: 'Ps 97:12a' },
    },
    friday: {
      first: '2 Kgs 11:1-4, 9-18, 20',
      psalm: { citation: 'Ps 132:11, 12, 13-14, 17-18', response: 'Ps 132:13' },
    },
    saturday: {
      first: '2 Chr 24:17-25',
      psalm: { citation: 'Ps 89:4-5, 29-30, 31-32, 33-34', response: 'Ps 89:29a' },
    },
  },
  12: {
    monday: {
      first: '2 Kgs 17:5-8, 13-15a, 18',
      psalm: { citation: 'Ps 60:3, 4-5, 12-13', response: 'Ps 60:7b' },
    },
    tuesday: {
      first: '2 Kgs 19:9b-11, 14-21, 31-35a, 36',
      psalm: { citation: 'Ps 48:2-3ab, 3cd-4, 10-11', response: 'cf. Ps 48:9d' },
    },
    wednesday: {
      first: '2 Kgs 22:8-13; 23:1-3',
      psalm: { citation: 'Ps 119:33, 34, 35, 36, 37, 40', response: 'Ps 119:33a' },
    },
    thursday: {
      first: '2 Kgs 24:8-17',
      psalm: { citation: 'Ps 79:1b-2, 3-5, 8, 9', response: 'Ps 79:9' },
    },
    friday: {
      first: '2 Kgs 25:1-12',
      psalm: { citation: 'Ps 137:1-2, 3, 4-5, 6', response: 'Ps 137:6ab' },
    },
    saturday: {
      first: 'Lam 2:2, 10-14, 18-19',
      psalm: { citation: 'Ps 74:1b-2, 3-5, 6-7, 20-21', response: 'Ps 74:19b' },
    },
  },
  13: {
    monday: {
      first: 'Am 2:6-10, 13-16',
      psalm: { citation: 'Ps 50:16bc-17, 18-19, 20-21, 22-23', response: 'Ps 50:22a' },
    },
    tuesday: {
      first: 'Am 3:1-8; 4:11-12',
      psalm: { citation: 'Ps 5:4b-6a, 6b-7, 8', response: 'Ps 5:9a' },
    },
    wednesday: {
      first: 'Am 5:14-15, 21-24',
      psalm: { citation: 'Ps 50:7, 8-9, 10-11, 12-13, 16bc-17', response: 'Ps 50:23b' },
    },
    thursday: {
      first: 'Am 7:10-17',
      psalm: { citation: 'Ps 19:8, 9, 10, 11', response: 'Ps 19:10cd' },
    },
    friday: {
      first: 'Am 8:4-6, 9-12',
      psalm: { citation: 'Ps 119:2, 10, 20, 30, 40, 131', response: 'Mt 4:4' },
    },
    saturday: {
      first: 'Am 9:11-15',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'cf. Ps 85:9b' },
    },
  },
  14: {
    monday: {
      first: 'Hos 2:16, 17c-18, 21-22',
      psalm: { citation: 'Ps 145:2-3, 4-5, 6-7, 8-9', response: 'Ps 145:8a' },
    },
    tuesday: {
      first: 'Hos 8:4-7, 11-13',
      psalm: { citation: 'Ps 115:3-4, 5-6, 7ab, 8, 9-10', response: 'Ps 115:9a' },
    },
    wednesday: {
      first: 'Hos 10:1-3, 7-8, 12',
      psalm: { citation: 'Ps 105:2-3, 4-5, 6-7', response: 'Ps 105:4b' },
    },
    thursday: {
      first: 'Hos 11:1-4, 8e-9',
      psalm: { citation: 'Ps 80:2ac, 3b, 15-16', response: 'Ps 80:4b' },
    },
    friday: {
      first: 'Hos 14:2-10',
      psalm: { citation: 'Ps 51:3-4, 8-9, 12-13, 14, 17', response: 'Ps 51:17b' },
    },
    saturday: {
      first: 'Is 6:1-8',
      psalm: { citation: 'Ps 93:1ab, 1cd-2, 5', response: 'Ps 93:1a' },
    },
  },
  15: {
    monday: {
      first: 'Is 1:10-17',
      psalm: { citation: 'Ps 50:8-9, 16bc-17, 21, 23', response: 'Ps 50:23b' },
    },
    tuesday: {
      first: 'Is 7:1-9',
      psalm: { citation: 'Ps 48:2-3a, 3b-4, 5-6, 7-8', response: 'cf. Ps 48:9d' },
    },
    wednesday: {
      first: 'Is 10:5-7, 13b-16',
      psalm: { citation: 'Ps 94:5-6, 7-8, 9-10, 14-15', response: 'Ps 94:14a' },
    },
    thursday: {
      first: 'Is 26:7-9, 12, 16-19',
      psalm: { citation: 'Ps 102:13-14ab, 15, 16-18, 19-21', response: 'Ps 102:20b' },
    },
    friday: {
      first: 'Is 38:1-6, 21-22, 7-8',
      psalm: { citation: 'Is 38:10, 11, 12abcd, 16', response: 'cf. Is 38:17b' },
    },
    saturday: {
      first: 'Mi 2:1-5',
      psalm: { citation: 'Ps 10:1-2, 3-4, 7-8, 14', response: 'Ps 10:12b' },
    },
  },
  16: {
    monday: {
      first: 'Mi 6:1-4, 6-8',
      psalm: { citation: 'Ps 50:5-6, 8-9, 16bc-17, 21, 23', response: 'Ps 50:23b' },
    },
    tuesday: {
      first: 'Mi 7:14-15, 18-20',
      psalm: { citation: 'Ps 85:2-4, 5-6, 7-8', response: 'Ps 85:8a' },
    },
    wednesday: {
      first: 'Jer 1:1, 4-10',
      psalm: { citation: 'Ps 71:1-2, 3-4a, 5-6ab, 15, 17', response: 'cf. Ps 71:15ab' },
    },
    thursday: {
      first: 'Jer 2:1-3, 7-8, 12-13',
      psalm: { citation: 'Ps 36:6-7ab, 8-9, 10-11', response: 'Ps 36:10a' },
    },
    friday: {
      first: 'Jer 3:14-17',
      psalm: { citation: 'Jer 31:10, 11-12abcd, 13', response: 'cf. Jer 31:10d' },
    },
    saturday: {
      first: 'Jer 7:1-11',
      psalm: { citation: 'Ps 84:3, 4, 5-6a, 8a, 11', response: 'Ps 84:2' },
    },
  },
  17: {
    monday: {
      first: 'Jer 13:1-11',
      psalm: { citation: 'Dt 32:18-19, 20, 21', response: 'cf. Dt 32:18a' },
    },
    tuesday: {
      first: 'Jer 14:17-22',
      psalm: { citation: 'Ps 79:8, 9, 11, 13', response: 'Ps 79:9' },
    },
    wednesday: {
      first: 'Jer 15:10, 16-21',
      psalm: { citation: 'Ps 59:2-3, 4, 10-11, 17, 18', response: 'Ps 59:17d' },
    },
    thursday: {
      first: 'Jer 18:1-6',
      psalm: { citation: 'Ps 146:1b-2, 3-4, 5-6ab', response: 'Ps 146:5a' },
    },
    friday: {
      first: 'Jer 26:1-9',
      psalm: { citation: 'Ps 69:5, 8-10, 14', response: 'Ps 69:14c' },
    },
    saturday: {
      first: 'Jer 26:11-16, 24',
      psalm: { citation: 'Ps 69:15-16, 30-31, 33-34', response: 'Ps 69:14c' },
    },
  },
  18: {
    monday: {
      first: 'Jer 28:1-17',
      psalm: { citation: 'Ps 119:29, 43, 79, 80, 95, 102', response: 'Ps 119:68b' },
    },
    tuesday: {
      first: 'Jer 30:1-2, 12-15, 18-22',
      psalm: { citation: 'Ps 102:16-18, 19-21, 29, 22-23', response: 'Ps 102:17' },
    },
    wednesday: {
      first: 'Jer 31:1-7',
      psalm: { citation: 'Jer 31:10, 11-12ab, 13', response: 'cf. Jer 31:10d' },
    },
    thursday: {
      first: 'Jer 31:31-34',
      psalm: { citation: 'Ps 51:12-13, 14-15, 18-19', response: 'Ps 51:12a' },
    },
    friday: {
      first: 'Na 2:1, 3; 3:1-3, 6-7',
      psalm: { citation: 'Dt 32:35cd-36ab, 39abcd, 41', response: 'Dt 32:39c' },
    },
    saturday: {
      first: 'Hb 1:12-2:4',
      psalm: { citation: 'Ps 9:8-9, 10-11, 12-13', response: 'Ps 9:11b' },
    },
  },
  19: {
    monday: {
      first: 'Ez 1:2-5, 24-28c',
      psalm: { citation: 'Ps 148:1-2, 11-12, 13, 14', response: 'Pleni sunt caeli et terra' },
    },
    tuesday: {
      first: 'Ez 2:8-3:4',
      psalm: { citation: 'Ps 119:14, 24, 72, 103, 111, 131', response: 'Ps 119:103a' },
    },
    wednesday: {
      first: 'Ez 9:1-7; 10:18-22',
      psalm: { citation: 'Ps 113:1-2, 3-4, 5-6', response: 'Ps 113:4b' },
    },
    thursday: {
      first: 'Ez 12:1-12',
      psalm: { citation: 'Ps 78:56-57, 58-59, 61-62', response: 'cf. Ps 78:7b' },
    },
    friday: {
      first: ['Ez 16:1-15, 60, 63', { citation: 'Ez 16:59-63', shorterForm: true }],
      psalm: { citation: 'Is 12:2-3, 4bcd, 5-6', response: 'Is 12:1c' },
    },
    saturday: {
      first: 'Ez 18:1-10, 13b, 30-32',
      psalm: { citation: 'Ps 51:12-13, 14-15, 18-19', response: 'Ps 51:12a' },
    },
  },
  20: {
    monday: {
      first: 'Ez 24:15-23',
      psalm: { citation: 'Dt 32:18-19, 20, 21', response: 'cf. Dt 32:18a' },
    },
    tuesday: {
      first: 'Ez 28:1-10',
      psalm: { citation: 'Dt 32:26-27ab, 27cd-28, 30, 35cd-36ab', response: 'Dt 32:39c' },
    },
    wednesday: {
      first: 'Ez 34:1-11',
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:1' },
    },
    thursday: {
      first: 'Ez 36:23-28',
      psalm: { citation: 'Ps 51:12-13, 14-15, 18-19', response: 'Ez 36:25' },
    },
    friday: {
      first: 'Ez 37:1-14',
      psalm: { citation: 'Ps 107:2-3, 4-5, 6-7, 8-9', response: 'Ps 107:1' },
    },
    saturday: {
      first: 'Ez 43:1-7ab',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'cf. Ps 85:10b' },
    },
  },
  21: {
    monday: {
      first: '2 Thes 1:1-5, 11-12',
      psalm: { citation: 'Ps 96:1-2a, 2b-3, 4-5', response: 'Ps 96:3' },
    },
    tuesday: {
      first: '2 Thes 2:1-3a, 14-17',
      psalm: { citation: 'Ps 96:10, 11-12, 13', response: 'Ps 96:13b' },
    },
    wednesday: {
      first: '2 Thes 3:6-10, 16-18',
      psalm: { citation: 'Ps 128:1-2, 4-5', response: 'Ps 128:1' },
    },
    thursday: {
      first: '1 Cor 1:1-9',
      psalm: { citation: 'Ps 145:2-3, 4-5, 6-7', response: 'Ps 145:1' },
    },
    friday: {
      first: '1 Cor 1:17-25',
      psalm: { citation: 'Ps 33:1-2, 4-5, 10-11', response: 'Ps 33:5' },
    },
    saturday: {
      first: '1 Cor 1:26-31',
      psalm: { citation: 'Ps 33:12-13, 18-19, 20-21', response: 'Ps 33:12' },
    },
  },
  22: {
    monday: {
      first: '1 Cor 2:1-5',
      psalm: { citation: 'Ps 119:97, 98, 99, 100, 101, 102', response: 'Ps 119:97' },
    },
    tuesday: {
      first: '1 Cor 2:10b-16',
      psalm: { citation: 'Ps 145:8-9, 10-11, 12-13ab, 13cd-14', response: 'Ps 145:17' },
    },
    wednesday: {
      first: '1 Cor 3:1-9',
      psalm: { citation: 'Ps 33:12-13, 14-15, 20-21', response: 'Ps 33:12' },
    },
    thursday: {
      first: '1 Cor 3:18-23',
      psalm: { citation: 'Ps 24:1bc-2, 3-4ab, 5-6', response: 'Ps 24:1' },
    },
    friday: {
      first: '1 Cor 4:1-5',
      psalm: { citation: 'Ps 37:3-4, 5-6, 27-28, 39-40', response: 'Ps 37:39a' },
    },
    saturday: {
      first: '1 Cor 4:6b-15',
      psalm: { citation: 'Ps 145:17-18, 19-20, 21', response: 'Ps 145:18' },
    },
  },
  23: {
    monday: {
      first: '1 Cor 5:1-8',
      psalm: { citation: 'Ps 5:5-6, 7, 12', response: 'Ps 5:9a' },
    },
    tuesday: {
      first: '1 Cor 6:1-11',
      psalm: { citation: 'Ps 149:1b-2, 3-4, 5-6a, 9b', response: 'cf. Ps 149:4' },
    },
    wednesday: {
      first: '1 Cor 7:25-31',
      psalm: { citation: 'Ps 45:11-12, 14-15, 16-17', response: 'Ps 45:11' },
    },
    thursday: {
      first: '1 Cor 8:1b-7, 11-13',
      psalm: { citation: 'Ps 139:1b-3, 13-14ab, 23-24', response: 'Ps 139:24b' },
    },
    friday: {
      first: '1 Cor 9:16-19, 22b-27',
      psalm: { citation: 'Ps 84:3, 4, 5-6, 12', response: 'Ps 84:2' },
    },
    saturday: {
      first: '1 Cor 10:14-22',
      psalm: { citation: 'Ps 116:12-13, 17-18', response: 'Ps 116:17' },
    },
  },
  24: {
    monday: {
      first: '1 Cor 11:17-26, 33',
      psalm: { citation: 'Ps 40:7-8a, 8b-9, 10, 17', response: '1 Cor 11:26b' },
    },
    tuesday: {
      first: '1 Cor 12:12-14, 27-31a',
      psalm: { citation: 'Ps 100:1b-2, 3, 4, 5', response: 'Ps 100:3' },
    },
    wednesday: {
      first: '1 Cor 12:31-13:13',
      psalm: { citation: 'Ps 33:2-3, 4-5, 12, 22', response: 'Ps 33:12' },
    },
    thursday: {
      first: '1 Cor 15:1-11',
      psalm: { citation: 'Ps 118:1b-2, 16ab, 17, 28', response: 'Ps 118:1' },
    },
    friday: {
      first: '1 Cor 15:12-20',
      psalm: { citation: 'Ps 17:1bcd, 6-7, 8b, 15', response: 'Ps 17:15b' },
    },
    saturday: {
      first: '1 Cor 15:35-37, 42-49',
      psalm: { citation: 'Ps 56:10c-12, 13-14', response: 'Ps 56:14' },
    },
  },
  25: {
    monday: {
      first: 'Prv 3:27-34',
      psalm: { citation: 'Ps 15:2-3a, 3bc-4ab, 5', response: 'Ps 15:1' },
    },
    tuesday: {
      first: 'Prv 21:1-6, 10-13',
      psalm: { citation: 'Ps 119:1, 27, 30, 34, 35, 44', response: 'Ps 119:35' },
    },
    wednesday: {
      first: 'Prv 30:5-9',
      psalm: { citation: 'Ps 119:29, 72, 89, 101, 104, 163', response: 'Ps 119:105' },
    },
    thursday: {
      first: 'Eccl 1:2-11',
      psalm: { citation: 'Ps 90:3-4, 5-6, 12-13, 14, 17bc', response: 'Ps 90:1' },
    },
    friday: {
      first: 'Eccl 3:1-11',
      psalm: { citation: 'Ps 144:1b, 2abc, 3-4', response: 'Ps 144:1' },
    },
    saturday: {
      first: 'Eccl 11:9-12:8',
      psalm: { citation: 'Ps 90:3-4, 5-6, 12-13, 14, 17', response: 'Ps 90:1' },
    },
  },
  26: {
    monday: {
      first: 'Jb 1:6-22',
      psalm: { citation: 'Ps 17:1bcd, 2-3, 6-7', response: 'Ps 17:6' },
    },
    tuesday: {
      first: 'Jb 3:1-3, 11-17, 20-23',
      psalm: { citation: 'Ps 88:2-3, 4-5, 6, 7-8', response: 'Ps 88:3' },
    },
    wednesday: {
      first: 'Jb 9:1-12, 14-16',
      psalm: { citation: 'Ps 88:10bc-11, 12-13, 14-15', response: 'Ps 88:3' },
    },
    thursday: {
      first: 'Jb 19:21-27',
      psalm: { citation: 'Ps 27:7-8a, 8b-9abc, 13-14', response: 'Ps 27:13' },
    },
    friday: {
      first: 'Jb 38:1, 12-21; 40:3-5',
      psalm: { citation: 'Ps 139:1-3, 7-8, 9-10, 13-14ab', response: 'Ps 139:24b' },
    },
    saturday: {
      first: 'Jb 42:1-3, 5-6, 12-17',
      psalm: { citation: 'Ps 119:66, 71, 75, 91, 125, 130', response: 'Ps 119:135' },
    },
  },
  27: {
    monday: {
      first: 'Gal 1:6-12',
      psalm: { citation: 'Ps 111:1b-2, 7-8, 9, 10c', response: 'Ps 111:5' },
    },
    tuesday: {
      first: 'Gal 1:13-24',
      psalm: { citation: 'Ps 139:1b-3, 13-14ab, 14c-15', response: 'Ps 139:24b' },
    },
    wednesday: {
      first: 'Gal 2:1-2, 7-14',
      psalm: { citation: 'Ps 117:1bc, 2', response: 'Mk 16:15' },
    },
    thursday: {
      first: 'Gal 3:1-5',
      psalm: { citation: 'Lk 1:69-70, 71-72, 73-75', response: 'Lk 1:68' },
    },
    friday: {
      first: 'Gal 3:7-14',
      psalm: { citation: 'Ps 111:1b-2, 3-4, 5-6', response: 'Ps 111:5' },
    },
    saturday: {
      first: 'Gal 3:22-29',
      psalm: { citation: 'Ps 105:2-3, 4-5, 6-7', response: 'Ps 105:8a' },
    },
  },
  28: {
    monday: {
      first: 'Gal 4:22-24, 26-27, 31-5:1',
      psalm: { citation: 'Ps 113:1b-2, 3-4, 5a, 6-7', response: 'cf. Ps 113:2' },
    },
    tuesday: {
      first: 'Gal 5:1-6',
      psalm: { citation: 'Ps 119:41, 43, 44, 45, 47, 48', response: 'Ps 119:41a' },
    },
    wednesday: {
      first: 'Gal 5:18-25',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'cf. Jn 8:12' },
    },
    thursday: {
      first: 'Eph 1:1-10',
      psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4, 5-6', response: 'Ps 98:2a' },
    },
    friday: {
      first: 'Eph 1:11-14',
      psalm: { citation: 'Ps 33:1-2, 4-5, 12-13', response: 'Ps 33:12' },
    },
    saturday: {
      first: 'Eph 1:15-23',
      psalm: { citation: 'Ps 8:2-3ab, 4-5, 6-7', response: 'Ps 8:7' },
    },
  },
  29: {
    monday: {
      first: 'Eph 2:1-10',
      psalm: { citation: 'Ps 100:1b-2, 3, 4ab, 4c-5', response: 'Ps 100:3b' },
    },
    tuesday: {
      first: 'Eph 2:12-22',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'cf. Ps 85:9' },
    },
    wednesday: {
      first: 'Eph 3:2-12',
      psalm: { citation: 'Is 12:2-3, 4bcd, 5-6', response: 'cf. Is 12:3' },
    },
    thursday: {
      first: 'Eph 3:14-21',
      psalm: { citation: 'Ps 33:1-2, 4-5, 11-12, 18-19', response: 'Ps 33:5b' },
    },
    friday: {
      first: 'Eph 4:1-6',
      psalm: { citation: 'Ps 24:1-2, 3-4ab, 5-6', response: 'cf. Ps 24:6' },
    },
    saturday: {
      first: 'Eph 4:7-16',
      psalm: { citation: 'Ps 122:1-2, 3-4ab, 4cd-5', response: 'Ps 122:1' },
    },
  },
  30: {
    monday: {
      first: 'Eph 4:32-5:8',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'cf. Eph 5:1' },
    },
    tuesday: {
      first: 'Eph 5:21-33',
      psalm: { citation: 'Ps 128:1-2, 3, 4-5', response: 'Ps 128:1a' },
    },
    wednesday: {
      first: 'Eph 6:1-9',
      psalm: { citation: 'Ps 145:10-11, 12-13ab, 13cd-14', response: 'Ps 145:13c' },
    },
    thursday: {
      first: 'Eph 6:10-20',
      psalm: { citation: 'Ps 144:1b, 2, 9-10', response: 'Ps 144:1b' },
    },
    friday: {
      first: 'Phil 1:1-11',
      psalm: { citation: 'Ps 111:1-2, 3-4, 5-6', response: 'Ps 111:2' },
    },
    saturday: {
      first: 'Phil 1:18b-26',
      psalm: { citation: 'Ps 42:2, 3, 5cdef', response: 'cf. Ps 42:3a' },
    },
  },
  31: {
    monday: {
      first: 'Phil 2:1-4',
      psalm: { citation: 'Ps 131:1bcde, 2, 3', response: 'Custodi animam meam' },
    },
    tuesday: {
      first: 'Phil 2:5-11',
      psalm: { citation: 'Ps 22:26b-27, 28-30ab, 30e, 31-32', response: 'Ps 22:26a' },
    },
    wednesday: {
      first: 'Phil 2:12-18',
      psalm: { citation: 'Ps 27:1, 4, 13-14', response: 'Ps 27:1a' },
    },
    thursday: {
      first: 'Phil 3:3-8a',
      psalm: { citation: 'Ps 105:2-3, 4-5, 6-7', response: 'Ps 105:3b' },
    },
    friday: {
      first: 'Phil 3:17-4:1',
      psalm: { citation: 'Ps 122:1-2, 3-4ab, 4cd-5', response: 'Ps 122:1' },
    },
    saturday: {
      first: 'Phil 4:10-19',
      psalm: { citation: 'Ps 112:1b-2, 5-6, 8a, 9', response: 'Ps 112:1b' },
    },
  },
  32: {
    monday: {
      first: 'Ti 1:1-9',
      psalm: { citation: 'Ps 24:1b-2, 3-4ab, 5-6', response: 'cf. Ps 24:6' },
    },
    tuesday: {
      first: 'Ti 2:1-8, 11-14',
      psalm: { citation: 'Ps 37:3-4, 18, 23, 27, 29', response: 'Ps 37:39a' },
    },
    wednesday: {
      first: 'Ti 3:1-7',
      psalm: { citation: 'Ps 23:1b-3a, 3bc-4, 5, 6', response: 'Ps 23:1' },
    },
    thursday: {
      first: 'Phlm 7-20',
      psalm: { citation: 'Ps 146:7, 8-9a, 9bc-10', response: 'Ps 146:5a' },
    },
    friday: {
      first: '2 Jn 4-9',
      psalm: { citation: 'Ps 119:1, 2, 10, 11, 17, 18', response: 'Ps 119:1b' },
    },
    saturday: {
      first: '3 Jn 5-8',
      psalm: { citation: 'Ps 112:1-2, 3-4, 5-6', response: 'Ps 112:1b' },
    },
  },
  33: {
    monday: {
      first: 'Rv 1:1-4; 2:1-5',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Rv 2:17' },
    },
    tuesday: {
      first: 'Rv 3:1-6, 14-22',
      psalm: { citation: 'Ps 15:2-3a, 3bc-4ab, 5', response: 'Rv 3:21' },
    },
    wednesday: {
      first: 'Rv 4:1-11',
      psalm: { citation: 'Ps 150:1b-2, 3-4, 5-6', response: 'Ps 150:1b' },
    },
    thursday: {
      first: 'Rv 5:1-10',
      psalm: { citation: 'Ps 149:1b-2, 3-4, 5-6a, 9b', response: 'Rv 5:10' },
    },
    friday: {
      first: 'Rv 10:8-11',
      psalm: { citation: 'Ps 119:14, 24, 72, 103, 111, 131', response: 'Ps 119:103a' },
    },
    saturday: {
      first: 'Rv 11:4-12',
      psalm: { citation: 'Ps 144:1, 2, 9-10', response: 'Ps 144:1b' },
    },
  },
  34: {
    monday: {
      first: 'Rv 14:1-3, 4b-5',
      psalm: { citation: 'Ps 24:1bc-2, 3-4ab, 5-6', response: 'cf. Ps 24:6' },
    },
    tuesday: {
      first: 'Rv 14:14-19',
      psalm: { citation: 'Ps 96:10, 11-12, 13', response: 'Ps 96:13b' },
    },
    wednesday: {
      first: 'Rv 15:1-4',
      psalm: { citation: 'Ps 98:1, 2-3ab, 7-8, 9', response: 'Rv 15:3b' },
    },
    thursday: {
      first: 'Rv 18:1-2, 21-23; 19:1-3, 9a',
      psalm: { citation: 'Ps 100:1b-2, 3, 4, 5', response: 'Rv 19:9a' },
    },
    friday: {
      first: 'Rv 20:1-4, 11-21:2',
      psalm: { citation: 'Ps 84:3, 4, 5-6a, 8a', response: 'Rv 21:3b' },
    },
    saturday: {
      first: 'Rv 22:1-7',
      psalm: { citation: 'Ps 95:1-2, 3-5, 6-7ab', response: 'Marana tha' },
    },
  },
};
