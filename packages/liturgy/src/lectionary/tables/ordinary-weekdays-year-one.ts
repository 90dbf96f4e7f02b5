import type { Lesson, Weekdays } from '../table-types';

export const yearOneLessons: Weekdays<Lesson> = {
  1: {
    monday: {
      first: 'Heb 1:1-6',
      psalm: { citation: 'Ps 97:1, 2b, 6, 7c, 9', response: 'cf. Ps 97:7c' },
    },
    tuesday: {
      first: 'Heb 2:5-12',
      psalm: { citation: 'Ps 8:2ab, 5, 6-7, 8-9', response: 'cf. Ps 8:7' },
    },
    wednesday: {
      first: 'Heb 2:14-18',
      psalm: { citation: 'Ps 105:1-2, 3-4, 6-7, 8-9', response: 'Ps 105:8a' },
    },
    thursday: {
      first: 'Heb 3:7-14',
      psalm: { citation: 'Ps 95:6-7c, 8-9, 10-11', response: 'Ps 95:8' },
    },
    friday: {
      first: 'Heb 4:1-5, 11',
      psalm: { citation: 'Ps 78:3, 4bc, 6c-7, 8', response: 'cf. Ps 78:7b' },
    },
    saturday: {
      first: 'Heb 4:12-16',
      psalm: { citation: 'Ps 19:8, 9, 10, 15', response: 'cf. Jn 6:63c' },
    },
  },
  2: {
    monday: {
      first: 'Heb 5:1-10',
      psalm: { citation: 'Ps 110:1, 2, 3, 4', response: 'Ps 110:4b' },
    },
    tuesday: {
      first: 'Heb 6:10-20',
      psalm: { citation: 'Ps 111:1-2, 4-5, 9, 10c', response: 'Ps 111:5' },
    },
    wednesday: {
      first: 'Heb 7:1-3, 15-17',
      psalm: { citation: 'Ps 110:1, 2, 3, 4', response: 'Ps 110:4b' },
    },
    thursday: {
      first: 'Heb 7:25-8:6',
      psalm: { citation: 'Ps 40:7-8a, 8b-9, 10, 17', response: 'Ps 40:8a, 9a' },
    },
    friday: {
      first: 'Heb 8:6-13',
      psalm: { citation: 'Ps 85:8, 10, 11-12, 13-14', response: 'Ps 85:11a' },
    },
    saturday: {
      first: 'Heb 9:2-3, 11-14',
      psalm: { citation: 'Ps 47:2-3, 6-7, 8-9', response: 'Ps 47:6' },
    },
  },
  3: {
    monday: {
      first: 'Heb 9:15, 24-28',
      psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4, 5-6', response: 'Ps 98:1a' },
    },
    tuesday: {
      first: 'Heb 10:1-10',
      psalm: { citation: 'Ps 40:2, 4ab, 7-8a, 10, 11', response: 'Ps 40:8a, 9a' },
    },
    wednesday: {
      first: 'Heb 10:11-18',
      psalm: { citation: 'Ps 110:1, 2, 3, 4', response: 'Ps 110:4b' },
    },
    thursday: {
      first: 'Heb 10:19-25',
      psalm: { citation: 'Ps 24:1-2, 3-4ab, 5-6', response: 'cf. Ps 24:6' },
    },
    friday: {
      first: 'Heb 10:32-39',
      psalm: { citation: 'Ps 37:3-4, 5-6, 23-24, 39-40', response: 'Ps 37:39a' },
    },
    saturday: {
      first: 'Heb 11:1-2, 8-19',
      psalm: { citation: 'Lk 1:69-70, 71-72, 73-75', response: 'cf. Lk 1:68' },
    },
  },
  4: {
    monday: {
      first: 'Heb 11:32-40',
      psalm: { citation: 'Ps 31:20, 21, 22, 23, 24', response: 'Ps 31:25' },
    },
    tuesday: {
      first: 'Heb 12:1-4',
      psalm: { citation: 'Ps 22:26b-27, 28, 30, 31-32', response: 'cf. Ps 22:27b' },
    },
    wednesday: {
      first: 'Heb 12:4-7, 11-15',
      psalm: { citation: 'Ps 103:1-2, 13-14, 17-18a', response: 'cf. Ps 103:17' },
    },
    thursday: {
      first: 'Heb 12:18-19, 21-24',
      psalm: { citation: 'Ps 48:2-3ab, 3cd-4, 9, 10-11', response: 'cf. Ps 48:10' },
    },
    friday: {
      first: 'Heb 13:1-8',
      psalm: { citation: 'Ps 27:1, 3, 5, 8b-9abc', response: 'Ps 27:1a' },
    },
    saturday: {
      first: 'Heb 13:15-17, 20-21',
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:1' },
    },
  },
  5: {
    monday: {
      first: 'Gn 1:1-19',
      psalm: { citation: 'Ps 104:1-2a, 5-6, 10, 12, 24, 35c', response: 'Ps 104:31b' },
    },
    tuesday: {
      first: 'Gn 1:20-2:4a',
      psalm: { citation: 'Ps 8:4-5, 6-7, 8-9', response: 'Ps 8:2ab' },
    },
    wednesday: {
      first: 'Gn 2:4b-9, 15-17',
      psalm: { citation: 'Ps 104:1-2a, 27-28, 29bc-30', response: 'Ps 104:1a' },
    },
    thursday: {
      first: 'Gn 2:18-25',
      psalm: { citation: 'Ps 128:1-2, 3, 4-5', response: 'cf. Ps 128:1a' },
    },
    friday: {
      first: 'Gn 3:1-8',
      psalm: { citation: 'Ps 32:1-2, 5, 6, 7', response: 'Ps 32:1a' },
    },
    saturday: {
      first: 'Gn 3:9-24',
      psalm: { citation: 'Ps 90:2, 3-4abc, 5-6, 12-13', response: 'Ps 90:1' },
    },
  },
  6: {
    monday: {
      first: 'Gn 4:1-15, 25',
      psalm: { citation: 'Ps 50:1, 8, 16bc-17, 20-21', response: 'Ps 50:14a' },
    },
    tuesday: {
      first: 'Gn 6:5-8; 7:1-5, 10',
      psalm: { citation: 'Ps 29:1a, 2, 3ac-4, 3b, 9c-10', response: 'Ps 29:11b' },
    },
    wednesday: {
      first: 'Gn 8:6-13, 20-22',
      psalm: { citation: 'Ps 116:12-13, 14-15, 18-19', response: 'Ps 116:17a' },
    },
    thursday: {
      first: 'Gn 9:1-13',
      psalm: { citation: 'Ps 102:16-18, 19-21, 29, 22-23', response: 'Ps 102:20b' },
    },
    friday: {
      first: 'Gn 11:1-9',
      psalm: { citation: 'Ps 33:10-11, 12-13, 14-15', response: 'Ps 33:12' },
    },
    saturday: {
      first: 'Heb 11:1-7',
      psalm: { citation: 'Ps 145:2-3, 4-5, 10-11', response: 'cf. Ps 145:1' },
    },
  },
  7: {
    monday: {
      first: 'Sir 1:1-10',
      psalm: { citation: 'Ps 93:1ab, 1cd-2, 5', response: 'Ps 93:1a' },
    },
    tuesday: {
      first: 'Sir 2:1-11',
      psalm: { citation: 'Ps 37:3-4, 18-19, 27-28, 39-40', response: 'cf. Ps 37:5' },
    },
    wednesday: {
      first: 'Sir 4:11-19',
      psalm: { citation: 'Ps 119:165, 168, 171, 172, 174, 175', response: 'Ps 119:165a' },
    },
    thursday: {
      first: 'Sir 5:1-8',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Ps 40:5a' },
    },
    friday: {
      first: 'Sir 6:5-17',
      psalm: { citation: 'Ps 119:12, 16, 18, 27, 34, 35', response: 'Ps 119:35a' },
    },
    saturday: {
      first: 'Sir 17:1-15',
      psalm: { citation: 'Ps 103:13-14, 15-16, 17-18a', response: 'cf. Ps 103:17' },
    },
  },
  8: {
    monday: {
      first: 'Sir 17:20-24',
      psalm: { citation: 'Ps 32:1-2, 5, 6, 7', response: 'Ps 32:11a' },
    },
    tuesday: {
      first: 'Sir 35:1-12',
      psalm: { citation: 'Ps 50:5-6, 7-8, 14, 23', response: 'Ps 50:23b' },
    },
    wednesday: {
      first: 'Sir 36:1, 4-5a, 10-17',
      psalm: { citation: 'Ps 79:8, 9, 11, 13', response: 'Sir 36:1b' },
    },
    thursday: {
      first: 'Sir 42:15-25',
      psalm: { citation: 'Ps 33:2-3, 4-5, 6-7, 8-9', response: 'Ps 33:6a' },
    },
    friday: {
      first: 'Sir 44:1, 9-13',
      psalm: { citation: 'Ps 149:1b-2, 3-4, 5-6a, 9b', response: 'cf. Ps 149:4a' },
    },
    saturday: {
      first: 'Sir 51:12cd-20',
      psalm: { citation: 'Ps 19:8, 9, 10, 11', response: 'Ps 19:9ab' },
    },
  },
  9: {
    monday: {
      first: 'Tb 1:3; 2:1a-8',
      psalm: { citation: 'Ps 112:1b-2, 3b-4, 5-6', response: 'Ps 112:1b' },
    },
    tuesday: {
      first: 'Tb 2:9-14',
      psalm: { citation: 'Ps 112:1-2, 7-8, 9', response: 'cf. Ps 112:7c' },
    },
    wednesday: {
      first: 'Tb 3:1-11a, 16-17a',
      psalm: { citation: 'Ps 25:2-3, 4-5ab, 6, 7bc, 8-9', response: 'Ps 25:1' },
    },
    thursday: {
      first: 'Tb 6:10-11; 7:1bcde, 9-17; 8:4-9a',
      psalm: { citation: 'Ps 128:1-2, 3, 4-5', response: 'cf. Ps 128:1a' },
    },
    friday: {
      first: 'Tb 11:5-17',
      psalm: { citation: 'Ps 146:1b-2, 6c-7, 8-9a, 9bc-10', response: 'Ps 146:1b' },
    },
    saturday: {
      first: 'Tb 12:1, 5-15, 20',
      psalm: { citation: 'Tb 13:2, 6, 7, 10', response: 'Tb 13:1b' },
    },
  },
  10: {
    monday: {
      first: '2 Cor 1:1-7',
      psalm: { citation: 'Ps 34:2-3, 4-5, 6-7, 8-9', response: 'Ps 34:9a' },
    },
    tuesday: {
      first: '2 Cor 1:18-22',
      psalm: { citation: 'Ps 119:129, 130, 131, 132, 133, 135', response: 'Ps 119:135a' },
    },
    wednesday: {
      first: '2 Cor 3:4-11',
      psalm: { citation: 'Ps 99:5, 6, 7, 8, 9', response: 'cf. Ps 99:9c' },
    },
    thursday: {
      first: '2 Cor 3:15-4:1, 3-6',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'cf. Ps 85:10b' },
    },
    friday: {
      first: '2 Cor 4:7-15',
      psalm: { citation: 'Ps 116:10-11, 15-16, 17-18', response: 'Ps 116:17a' },
    },
    saturday: {
      first: '2 Cor 5:14-21',
      psalm: { citation: 'Ps 103:1-2, 3-4, 9-10, 11-12', response: 'Ps 103:8a' },
    },
  },
  11: {
    monday: {
      first: '2 Cor 6:1-10',
      psalm: { citation: 'Ps 98:1, 2b-3ab, 3cd-4', response: 'Ps 98:2a' },
    },
    tuesday: {
      first: '2 Cor 8:1-9',
      psalm: { citation: 'Ps 146:2, 5-6ab, 6c-7, 8-9a', response: 'Ps 146:1b' },
    },
    wednesday: {
      first: '2 Cor 9:6-11',
      psalm: { citation: 'Ps 112:1bc-2, 3-4, 9', response: 'Ps 112:1b' },
    },
    thursday: {
      first: '2 Cor 11:1-11',
      psalm: { citation: 'Ps 111:1b-2, 3-4, 7-8', response: 'Ps 111:7a' },
    },
    friday: {
      first: '2 Cor 11:18, 21-30',
      psalm: { citation: 'Ps 34:2-3, 4-5, 6-7', response: 'cf. Ps 34:18b' },
    },
    saturday: {
      first: '2 Cor 12:1-10',
      psalm: { citation: 'Ps 34:8-9, 10-11, 12-13', response: 'Ps 34:9a' },
    },
  },
  12: {
    monday: {
      first: 'Gn 12:1-9',
      psalm: { citation: 'Ps 33:12-13, 18-19, 20, 22', response: 'Ps 33:12' },
    },
    tuesday: {
      first: 'Gn 13:2, 5-18',
      psalm: { citation: 'Ps 15:2-3a, 3bc-4ab, 5', response: 'Ps 15:1b' },
    },
    wednesday: {
      first: 'Gn 15:1-12, 17-18',
      psalm: { citation: 'Ps 105:1-2, 3-4, 6-7, 8-9', response: 'Ps 105:8a' },
    },
    thursday: {
      first: ['Gn 16:1-12, 15-16', { citation: 'Gn 16:6b-12, 15-16', shorterForm: true }],
      psalm: { citation: 'Ps 106:1b-2, 3-4a, 4b-5', response: 'Ps 106:1b' },
    },
    friday: {
      first: 'Gn 17:1, 9-10, 15-22',
      psalm: { citation: 'Ps 128:1-2, 3, 4-5', response: 'Ps 128:4' },
    },
    saturday: {
      first: 'Gn 18:1-15',
      psalm: { citation: 'Lk 1:46-47, 48-49, 50, 53, 54-55', response: 'cf. Lk 1:54b' },
    },
  },
  13: {
    monday: {
      first: 'Gn 18:16-33',
      psalm: { citation: 'Ps 103:1b-2, 3-4, 8-9, 10-11', response: 'Ps 103:8a' },
    },
    tuesday: {
      first: 'Gn 19:15-29',
      psalm: { citation: 'Ps 26:2-3, 9-10, 11-12', response: 'Ps 26:3a' },
    },
    wednesday: {
      first: 'Gn 21:5, 8-20a',
      psalm: { citation: 'Ps 34:7-8, 10-11, 12-13', response: 'Ps 34:7a' },
    },
    thursday: {
      first: 'Gn 22:1b-19',
      psalm: { citation: 'Ps 115:1-2, 3-4, 5-6, 8-9', response: 'Ps 115:9' },
    },
    friday: {
      first: 'Gn 23:1-4, 19; 24:1-8, 62-67',
      psalm: { citation: 'Ps 106:1b-2, 3-4a, 4b-5', response: 'Ps 106:1b' },
    },
    saturday: {
      first: 'Gn 27:1-5, 15-29',
      psalm: { citation: 'Ps 135:1b-2, 3-4, 5-6', response: 'Ps 135:3a' },
    },
  },
  14: {
    monday: {
      first: 'Gn 28:10-22a',
      psalm: { citation: 'Ps 91:1-2, 3-4, 14-15ab', response: 'cf. Ps 91:2b' },
    },
    tuesday: {
      first: 'Gn 32:23-33',
      psalm: { citation: 'Ps 17:1b, 2-3, 6-7ab, 8b, 15', response: 'Ps 17:15a' },
    },
    wednesday: {
      first: 'Gn 41:55-57; 42:5-7a, 17-24a',
      psalm: { citation: 'Ps 33:2-3, 10-11, 18-19', response: 'Ps 33:22' },
    },
    thursday: {
      first: 'Gn 44:18-21, 23b-29; 45:1-5',
      psalm: { citation: 'Ps 105:16-17, 18-19, 20-21', response: 'Ps 105:5a' },
    },
    friday: {
      first: 'Gn 46:1-7, 28-30',
      psalm: { citation: 'Ps 37:3-4, 18-19, 27-28, 39-40', response: 'Ps 37:39a' },
    },
    saturday: {
      first: 'Gn 49:29-32; 50:15-26a',
      psalm: { citation: 'Ps 105:1-2, 3-4, 6-7', response: 'cf. Ps 69:33' },
    },
  },
  15: {
    monday: {
      first: 'Ex 1:8-14, 22',
      psalm: { citation: 'Ps 124:1b-3, 4-6, 7-8', response: 'Ps 124:8a' },
    },
    tuesday: {
      first: 'Ex 2:1-15a',
      psalm: { citation: 'Ps 69:3, 14, 30-31, 33-34', response: 'cf. Ps 69:33' },
    },
    wednesday: {
      first: 'Ex 3:1-6, 9-12',
      psalm: { citation: 'Ps 103:1b-2, 3-4, 6-7', response: 'Ps 103:8a' },
    },
    thursday: {
      first: 'Ex 3:13-20',
      psalm: { citation: 'Ps 105:1, 5, 8-9, 24-25, 26-27', response: 'Ps 105:8a' },
    },
    friday: {
      first: 'Ex 11:10-12:14',
      psalm: { citation: 'Ps 116:12-13, 15, 16bc, 17-18', response: 'Ps 116:13' },
    },
    saturday: {
      first: 'Ex 12:37-42',
      psalm: { citation: 'Ps 136:1, 23-24, 10-12, 13-15', response: 'Ps 136:1b' },
    },
  },
  16: {
    monday: {
      first: 'Ex 14:5-18',
      psalm: { citation: 'Ex 15:1bc-2, 3-4, 5-6', response: 'Ex 15:1b' },
    },
    tuesday: {
      first: 'Ex 14:21-15:1',
      psalm: { citation: 'Ex 15:8-9, 10, 12, 17', response: 'Ex 15:1b' },
    },
    wednesday: {
      first: 'Ex 16:1-5, 9-15',
      psalm: { citation: 'Ps 78:18-19, 23-24, 25-26, 27-28', response: 'Ps 78:24b' },
    },
    thursday: {
      first: 'Ex 19:1-2, 9-11, 16-20b',
      psalm: { citation: 'Dn 3:52, 53, 54, 55, 56', response: 'Dn 3:52b' },
    },
    friday: {
      first: 'Ex 20:1-17',
      psalm: { citation: 'Ps 19:8, 9, 10, 11', response: 'Jn 6:68c' },
    },
    saturday: {
      first: 'Ex 24:3-8',
      psalm: { citation: 'Ps 50:1b-2, 5-6, 14-15', response: 'Ps 50:14a' },
    },
  },
  17: {
    monday: {
      first: 'Ex 32:15-24, 30-34',
      psalm: { citation: 'Ps 106:19-20, 21-22, 23', response: 'Ps 106:1a' },
    },
    tuesday: {
      first: 'Ex 33:7-11; 34:5b-9, 28',
      psalm: { citation: 'Ps 103:6-7, 8-9, 10-11, 12-13', response: 'Ps 103:8a' },
    },
    wednesday: {
      first: 'Ex 34:29-35',
      psalm: { citation: 'Ps 99:5, 6, 7, 9', response: 'cf. Ps 99:9c' },
    },
    thursday: {
      first: 'Ex 40:16-21, 34-38',
      psalm: { citation: 'Ps 84:3, 4, 5-6a, 8a, 11', response: 'Ps 84:2' },
    },
    friday: {
      first: 'Lv 23:1, 4-11, 15-16, 27, 34b-37',
      psalm: { citation: 'Ps 81:3-4, 5-6ab, 10-11ab', response: 'Ps 81:2a' },
    },
    saturday: {
      first: 'Lv 25:1, 8-17',
      psalm: { citation: 'Ps 67:2-3, 5, 7-8', response: 'Ps 67:4' },
    },
  },
  18: {
    monday: {
      first: 'Nm 11:4b-15',
      psalm: { citation: 'Ps 81:12-13, 14-15, 16-17', response: 'Ps 81:2a' },
    },
    tuesday: {
      first: 'Nm 12:1-13',
      psalm: { citation: 'Ps 51:3-4, 5-6ab, 6cd-7, 12-13', response: 'cf. Ps 51:3a' },
    },
    wednesday: {
      first: 'Nm 13:1-2, 25-14:1, 26a-29a, 34-35',
      psalm: { citation: 'Ps 106:6-7ab, 13-14, 21-22, 23', response: 'Ps 106:4a' },
    },
    thursday: {
      first: 'Nm 20:1-13',
      psalm: { citation: 'Ps 95:1-2, 6-7, 8-9', response: 'Ps 95:8' },
    },
    friday: {
      first: 'Dt 4:32-40',
      psalm: { citation: 'Ps 77:12-13, 14-15, 16, 21', response: 'Ps 77:12a' },
    },
    saturday: {
      first: 'Dt 6:4-13',
      psalm: { citation: 'Ps 18:2-3a, 3bc-4, 47, 51', response: 'Ps 18:2' },
    },
  },
  19: {
    monday: {
      first: 'Dt 10:12-22',
      psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Ps 147:12a' },
    },
    tuesday: {
      first: 'Dt 31:1-8',
      psalm: { citation: 'Dt 32:3-4ab, 7, 8, 9, 12', response: 'Dt 32:9a' },
    },
    wednesday: {
      first: 'Dt 34:1-12',
      psalm: { citation: 'Ps 66:1-3a, 5, 8, 16-17', response: 'cf. Ps 66:20a, 10b' },
    },
    thursday: {
      first: 'Jos 3:7-10a, 11, 13-17',
      psalm: { citation: 'Ps 114:1-2, 3-4, 5-6', response: 'Alleluia' },
    },
    friday: {
      first: 'Jos 24:1-13',
      psalm: { citation: 'Ps 136:1-3, 16-18, 21-22, 24', response: 'Ps 136:1b' },
    },
    saturday: {
      first: 'Jos 24:14-29',
      psalm: { citation: 'Ps 16:1-2a, 5, 7-8, 11', response: 'cf. Ps 16:5a' },
    },
  },
  20: {
    monday: {
      first: 'Jgs 2:11-19',
      psalm: { citation: 'Ps 106:34-35, 36-37, 39-40, 43ab, 44', response: 'Ps 106:4a' },
    },
    tuesday: {
      first: 'Jgs 6:11-24a',
      psalm: { citation: 'Ps 85:9, 11-12, 13-14', response: 'cf. Ps 85:9b' },
    },
    wednesday: {
      first: 'Jgs 9:6-15',
      psalm: { citation: 'Ps 21:2-3, 4-5, 6-7', response: 'Ps 21:2a' },
    },
    thursday: {
      first: 'Jgs 11:29-39a',
      psalm: { citation: 'Ps 40:5, 7-8a, 8b-9, 10', response: 'Ps 40:8a, 9a' },
    },
    friday: {
      first: 'Ru 1:1, 3-6, 14b-16, 22',
      psalm: { citation: 'Ps 146:5-6ab, 6c-7, 8-9a, 9bc-10', response: 'Ps 146:1b' },
    },
    saturday: {
      first: 'Ru 2:1-3, 8-11; 4:13-17',
      psalm: { citation: 'Ps 128:1b-2, 3, 4, 5', response: 'Ps 128:4' },
    },
  },
  21: {
    monday: {
      first: '1 Thes 1:1-5, 8b-10',
      psalm: { citation: 'Ps 149:1b-2, 3-4, 5-6a, 9b', response: 'cf. Ps 149:4a' },
    },
    tuesday: {
      first: '1 Thes 2:1-8',
      psalm: { citation: 'Ps 139:1-3, 4-6', response: 'Ps 139:1' },
    },
    wednesday: {
      first: '1 Thes 2:9-13',
      psalm: { citation: 'Ps 139:7-8, 9-10, 11-12ab', response: 'Ps 139:1' },
    },
    thursday: {
      first: '1 Thes 3:7-13',
      psalm: { citation: 'Ps 90:3-5a, 12-13, 14, 17', response: 'Ps 90:14' },
    },
    friday: {
      first: '1 Thes 4:1-8',
      psalm: { citation: 'Ps 97:1, 2b, 5-6, 10, 11-12', response: 'Ps 97:12a' },
    },
    saturday: {
      first: '1 Thes 4:9-11',
      psalm: { citation: 'Ps 98:1, 7-8, 9', response: 'Ps 98:9' },
    },
  },
  22: {
    monday: {
      first: '1 Thes 4:13-18',
      psalm: { citation: 'Ps 96:1, 3, 4-5, 11-12, 13', response: 'Ps 96:13b' },
    },
    tuesday: {
      first: '1 Thes 5:1-6, 9-11',
      psalm: { citation: 'Ps 27:1, 4, 13-14', response: 'Ps 27:13' },
    },
    wednesday: {
      first: 'Col 1:1-8',
      psalm: { citation: 'Ps 52:10, 11', response: 'Ps 52:10' },
    },
    thursday: {
      first: 'Col 1:9-14',
      psalm: { citation: 'Ps 98:2-3ab, 3cd-4, 5-6', response: 'Ps 98:2' },
    },
    friday: {
      first: 'Col 1:15-20',
      psalm: { citation: 'Ps 100:1b-2, 3, 4, 5', response: 'Ps 100:2b' },
    },
    saturday: {
      first: 'Col 1:21-23',
      psalm: { citation: 'Ps 54:3-4, 6, 8', response: 'Ps 54:6' },
    },
  },
  23: {
    monday: {
      first: 'Col 1:24-2:3',
      psalm: { citation: 'Ps 62:6-7, 9', response: 'Ps 62:8' },
    },
    tuesday: {
      first: 'Col 2:6-15',
      psalm: { citation: 'Ps 145:1b-2, 8-9, 10-11', response: 'Ps 145:9' },
    },
    wednesday: {
      first: 'Col 3:1-11',
      psalm: { citation: 'Ps 145:2-3, 10-11, 12-13ab', response: 'Ps 145:9' },
    },
    thursday: {
      first: 'Col 3:12-17',
      psalm: { citation: 'Ps 150:1b-2, 3-4, 5-6', response: 'Ps 150:6' },
    },
    friday: {
      first: '1 Tm 1:1-2, 12-14',
      psalm: { citation: 'Ps 16:1b-2a, 5, 7-8, 11', response: 'cf. Ps 16:5' },
    },
    saturday: {
      first: '1 Tm 1:15-17',
      psalm: { citation: 'Ps 113:1b-2, 3-4, 5a, 6-7', response: 'Ps 113:2' },
    },
  },
  24: {
    monday: {
      first: '1 Tm 2:1-8',
      psalm: { citation: 'Ps 28:2, 7, 8-9', response: 'Ps 28:6' },
    },
    tuesday: {
      first: '1 Tm 3:1-13',
      psalm: { citation: 'Ps 101:1b-2ab, 2cd-3ab, 5, 6', response: 'Ps 101:2' },
    },
    wednesday: {
      first: '1 Tm 3:14-16',
      psalm: { citation: 'Ps 111:1-2, 3-4, 5-6', response: 'Ps 111:2' },
    },
    thursday: {
      first: '1 Tm 4:12-16',
      psalm: { citation: 'Ps 111:7-8, 9, 10', response: 'Ps 111:2' },
    },
    friday: {
      first: '1 Tm 6:2c-12',
      psalm: { citation: 'Ps 49:6-7, 8-10, 17-18, 19-20', response: 'Mt 5:3' },
    },
    saturday: {
      first: '1 Tm 6:13-16',
      psalm: { citation: 'Ps 100:1b-2, 3, 4, 5', response: 'Ps 100:2' },
    },
  },
  25: {
    monday: {
      first: 'Ezr 1:1-6',
      psalm: { citation: 'Ps 126:1b-2ab, 2cd-3, 4-5, 6', response: 'Ps 126:3' },
    },
    tuesday: {
      first: 'Ezr 6:7-8, 12b, 14-20',
      psalm: { citation: 'Ps 122:1-2, 3-4ab, 4cd-5', response: 'Ps 122:1' },
    },
    wednesday: {
      first: 'Ezr 9:5-9',
      psalm: { citation: 'Tb 13:2, 3-4a, 6, 7, 10', response: 'Tb 13:1b' },
    },
    thursday: {
      first: 'Hg 1:1-8',
      psalm: { citation: 'Ps 149:1b-2, 3-4, 5-6a, 9b', response: 'cf. Ps 149:4a' },
    },
    friday: {
      first: 'Hg 2:1-9',
      psalm: { citation: 'Ps 43:1, 2, 3, 4', response: 'Ps 43:5' },
    },
    saturday: {
      first: 'Zec 2:5-9, 14-15a',
      psalm: { citation: 'Jer 31:10, 11-12ab, 13', response: 'cf. Jer 31:10d' },
    },
  },
  26: {
    monday: {
      first: 'Zec 8:1-8',
      psalm: { citation: 'Ps 102:16-18, 19-21, 29, 22-23', response: 'Ps 102:17' },
    },
    tuesday: {
      first: 'Zec 8:20-23',
      psalm: { citation: 'Ps 87:1b-3, 4-5, 6-7', response: 'Zec 8:23' },
    },
    wednesday: {
      first: 'Neh 2:1-8',
      psalm: { citation: 'Ps 137:1-2, 3, 4-5, 6', response: 'Ps 137:6ab' },
    },
    thursday: {
      first: 'Neh 8:1-4a, 5-6, 7b-12',
      psalm: { citation: 'Ps 19:8, 9, 10, 11', response: 'Ps 19:9ab' },
    },
    friday: {
      first: 'Bar 1:15-22',
      psalm: { citation: 'Ps 79:1b-2, 3-5, 8, 9', response: 'Ps 79:9' },
    },
    saturday: {
      first: 'Bar 4:5-12, 27-29',
      psalm: { citation: 'Ps 69:33-35, 36-37', response: 'Ps 69:34' },
    },
  },
  27: {
    monday: {
      first: 'Jon 1:1-2:2, 11',
      psalm: { citation: 'Jon 2:3, 4, 5, 8', response: 'cf. Jon 2:7' },
    },
    tuesday: {
      first: 'Jon 3:1-10',
      psalm: { citation: 'Ps 130:1b-2, 3-4ab, 7-8', response: 'Ps 130:3' },
    },
    wednesday: {
      first: 'Jon 4:1-11',
      psalm: { citation: 'Ps 86:3-4, 5-6, 9-10', response: 'Ps 86:15' },
    },
    thursday: {
      first: 'Mal 3:13-20b',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Ps 40:5a' },
    },
    friday: {
      first: 'Jl 1:13-15; 2:1-2',
      psalm: { citation: 'Ps 9:2-3, 6, 16, 8-9', response: 'Ps 9:9' },
    },
    saturday: {
      first: 'Jl 4:12-21',
      psalm: { citation: 'Ps 97:1-2, 5-6, 11-12', response: 'Ps 97:12a' },
    },
  },
  28: {
    monday: {
      first: 'Rom 1:1-7',
      psalm: { citation: 'Ps 98:1bcde, 2-3ab, 3cd-4', response: 'Ps 98:2a' },
    },
    tuesday: {
      first: 'Rom 1:16-25',
      psalm: { citation: 'Ps 19:2-3, 4-5', response: 'Ps 19:2a' },
    },
    wednesday: {
      first: 'Rom 2:1-11',
      psalm: { citation: 'Ps 62:2-3, 6-7, 9', response: 'Ps 62:13b' },
    },
    thursday: {
      first: 'Rom 3:21-30',
      psalm: { citation: 'Ps 130:1b-2, 3-4, 5-6ab', response: 'Ps 130:7' },
    },
    friday: {
      first: 'Rom 4:1-8',
      psalm: { citation: 'Ps 32:1b-2, 5, 11', response: 'cf. Ps 32:7' },
    },
    saturday: {
      first: 'Rom 4:13, 16-18',
      psalm: { citation: 'Ps 105:6-7, 8-9, 42-43', response: 'Ps 105:8a' },
    },
  },
  29: {
    monday: {
      first: 'Rom 4:20-25',
      psalm: { citation: 'Lk 1:69-70, 71-72, 73-75', response: 'cf. Lk 1:68' },
    },
    tuesday: {
      first: 'Rom 5:12, 15b, 17-19, 20b-21',
      psalm: { citation: 'Ps 40:7-8a, 8b-9, 10, 17', response: 'Ps 40:8a, 9a' },
    },
    wednesday: {
      first: 'Rom 6:12-18',
      psalm: { citation: 'Ps 124:1b-3, 4-6, 7-8', response: 'Ps 124:8a' },
    },
    thursday: {
      first: 'Rom 6:19-23',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Ps 40:5' },
    },
    friday: {
      first: 'Rom 7:18-25a',
      psalm: { citation: 'Ps 119:66, 68, 76, 77, 93, 94', response: 'Ps 119:68b' },
    },
    saturday: {
      first: 'Rom 8:1-11',
      psalm: { citation: 'Ps 24:1b-2, 3-4ab, 5-6', response: 'cf. Ps 24:6' },
    },
  },
  30: {
    monday: {
      first: 'Rom 8:12-17',
      psalm: { citation: 'Ps 68:2, 4, 6-7ab, 20-21', response: 'Ps 68:21a' },
    },
    tuesday: {
      first: 'Rom 8:18-25',
      psalm: { citation: 'Ps 126:1b-2ab, 2cd-3, 4-5, 6', response: 'Ps 126:3a' },
    },
    wednesday: {
      first: 'Rom 8:26-30',
      psalm: { citation: 'Ps 13:4-5, 6', response: 'Ps 13:6a' },
    },
    thursday: {
      first: 'Rom 8:31b-39',
      psalm: { citation: 'Ps 109:21-22, 26-27, 30-31', response: 'Ps 109:26b' },
    },
    friday: {
      first: 'Rom 9:1-5',
      psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Ps 147:12a' },
    },
    saturday: {
      first: 'Rom 11:1-2a, 11-12, 25-29',
      psalm: { citation: 'Ps 94:12-13a, 14-15, 17-18', response: 'Ps 94:14a' },
    },
  },
  31: {
    monday: {
      first: 'Rom 11:29-36',
      psalm: { citation: 'Ps 69:30-31, 33-34, 36', response: 'Ps 69:14c' },
    },
    tuesday: {
      first: 'Rom 12:5-16ab',
      psalm: { citation: 'Ps 131:1bcde, 2, 3', response: 'Custodi animam meam' },
    },
    wednesday: {
      first: 'Rom 13:8-10',
      psalm: { citation: 'Ps 112:1b-2, 4-5, 9', response: 'Ps 112:5a' },
    },
    thursday: {
      first: 'Rom 14:7-12',
      psalm: { citation: 'Ps 27:1bcde, 4, 13-14', response: 'Ps 27:13' },
    },
    friday: {
      first: 'Rom 15:14-21',
      psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4', response: 'cf. Ps 98:2b' },
    },
    saturday: {
      first: 'Rom 16:3-9, 16, 22-27',
      psalm: { citation: 'Ps 145:2-3, 4-5, 10-11', response: 'Ps 145:1b' },
    },
  },
  32: {
    monday: {
      first: 'Wis 1:1-7',
      psalm: { citation: 'Ps 139:1b-3, 4-6, 7-8, 9-10', response: 'Ps 139:24b' },
    },
    tuesday: {
      first: 'Wis 2:23-3:9',
      psalm: { citation: 'Ps 34:2-3, 16-17, 18-19', response: 'Ps 34:2a' },
    },
    wednesday: {
      first: 'Wis 6:1-11',
      psalm: { citation: 'Ps 82:3-4, 6-7', response: 'Ps 82:8a' },
    },
    thursday: {
      first: 'Wis 7:22b-8:1',
      psalm: { citation: 'Ps 119:89, 90, 91, 130, 135, 175', response: 'Ps 119:89a' },
    },
    friday: {
      first: 'Wis 13:1-9',
      psalm: { citation: 'Ps 19:2-3, 4-5ab', response: 'Ps 19:2a' },
    },
    saturday: {
      first: 'Wis 18:14-16; 19:6-9',
      psalm: { citation: 'Ps 105:2-3, 36-37, 42-43', response: 'Ps 105:5a' },
    },
  },
  33: {
    monday: {
      first: '1 Mc 1:10-15, 41-43, 54-57, 62-63',
      psalm: { citation: 'Ps 119:53, 61, 134, 150, 155, 158', response: 'cf. Ps 119:88' },
    },
    tuesday: {
      first: '2 Mc 6:18-31',
      psalm: { citation: 'Ps 3:2-3, 4-5, 6-7', response: 'Ps 3:6b' },
    },
    wednesday: {
      first: '2 Mc 7:1, 20-31',
      psalm: { citation: 'Ps 17:1bcd, 5-6, 8b, 15', response: 'Ps 17:15b' },
    },
    thursday: {
      first: '1 Mc 2:15-29',
      psalm: { citation: 'Ps 50:1b-2, 5-6, 14-15', response: 'Ps 50:23b' },
    },
    friday: {
      first: '1 Mc 4:36-37, 52-59',
      psalm: { citation: '1 Chr 29:10bcd, 11abc, 11d-12a, 12bcd', response: '1 Chr 29:13b' },
    },
    saturday: {
      first: '1 Mc 6:1-13',
      // The refrain is printed as "cf. 16a", but its words are those that end verse 15.
      psalm: { citation: 'Ps 9:2-3, 4, 6, 16, 19', response: 'cf. Ps 9:15c' },
    },
  },
  34: {
    monday: {
      first: 'Dn 1:1-6, 8-20',
      psalm: { citation: 'Dn 3:52, 53, 54, 55, 56', response: 'Dn 3:52b' },
    },
    tuesday: {
      first: 'Dn 2:31-45',
      psalm: { citation: 'Dn 3:57, 58, 59, 60, 61', response: 'Dn 3:59b' },
    },
    wednesday: {
      first: 'Dn 5:1-6, 13-14, 16-17, 23-28',
      psalm: { citation: 'Dn 3:62, 63, 64, 65, 66, 67', response: 'Dn 3:59b' },
    },
    thursday: {
      first: 'Dn 6:12-28',
      psalm: { citation: 'Dn 3:68, 69, 70, 71, 72, 73, 74', response: 'Dn 3:59b' },
    },
    friday: {
      first: 'Dn 7:2-14',
      psalm: { citation: 'Dn 3:75, 76, 77, 78, 79, 80, 81', response: 'Dn 3:59b' },
    },
    saturday: {
      first: 'Dn 7:15-27',
      psalm: { citation: 'Dn 3:82, 83, 84, 85, 86, 87', response: 'Dn 3:59b' },
    },
  },
};
