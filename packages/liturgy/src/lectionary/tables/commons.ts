import type { Readings } from '../table-types';

const blessedAreThey = { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Ps 40:5a' };
const listenDaughter = { citation: 'Ps 45:11-12, 14-15, 16-17', response: 'Ps 45:11' };
const tellTheNations = { citation: 'Ps 96:1-2a, 2b-3, 7-8a, 10', response: 'Ps 96:3' };

/**
 * Celebrations for which the Lectionary refers to a Common. A Common lists dozens of passages, so
 * each has a few that suit the saint's life. The choice is a model's.
 */
export const fromTheCommons: Record<string, Readings> = {
  elizabeth_ann_seton_religious: {
    common: 'holy-men-and-women',
    first: ['1 Jn 4:7-16', 'Prv 31:10-13, 19-20, 30-31'],
    psalm: { citation: 'Ps 23:1-3a, 4, 5, 6', response: 'Ps 23:1' },
    acclamation: 'cf. Mt 11:25',
    gospel: ['Mk 10:13-16', 'Mt 13:44-46'],
  },
  john_nepomucene_neumann_bishop: {
    common: 'pastors',
    first: ['1 Cor 9:16-19, 22-23', 'Is 52:7-10'],
    psalm: tellTheNations,
    acclamation: 'Jn 10:14',
    gospel: ['Jn 10:11-16', 'Mt 9:35-38'],
  },
  andre_bessette_religious: {
    common: 'holy-men-and-women',
    first: ['1 Cor 1:26-31', '1 Pt 4:7b-11'],
    psalm: { citation: 'Ps 34:2-3, 4-5, 6-7, 8-9, 10-11', response: 'Ps 34:2' },
    acclamation: 'cf. Mt 11:25',
    gospel: ['Mt 11:25-30', 'Lk 12:35-40'],
  },
  marianne_cope_virgin: {
    common: 'holy-men-and-women',
    first: ['Is 58:6-11', '1 Jn 3:14-18'],
    psalm: { citation: 'Ps 112:1-2, 3-4, 5-6, 7-8, 9', response: 'Ps 112:1' },
    acclamation: 'Jn 13:34',
    gospel: ['Mt 25:31-40', 'Mt 22:34-40'],
  },
  katharine_drexel_virgin: {
    common: 'virgins',
    first: ['Sg 8:6-7', '2 Cor 10:17-11:2'],
    psalm: listenDaughter,
    acclamation: 'Jn 14:23',
    gospel: ['Lk 10:38-42', 'Mt 25:1-13'],
  },
  // May 10 is always in Easter Time, and May 15 nearly always, when the Old Testament is not read.
  damien_de_veuster_priest: {
    common: 'pastors',
    first: ['Acts 20:17-18a, 28-32, 36', '1 Cor 9:16-19, 22-23'],
    psalm: { citation: 'Ps 40:2, 4ab, 7-8a, 8b-9, 10', response: 'Ps 40:8a, 9a' },
    acclamation: 'Jn 10:14',
    gospel: ['Jn 10:11-16', 'Jn 15:9-17'],
  },
  isidore_the_farmer: {
    common: 'holy-men-and-women',
    first: ['Acts 4:32-35', '1 Cor 1:26-31'],
    psalm: blessedAreThey,
    acclamation: 'Jn 15:4a, 5b',
    gospel: ['Jn 15:1-8', 'Mt 11:25-30'],
  },
  junipero_serra_priest: {
    common: 'pastors',
    first: ['Is 52:7-10', '1 Cor 9:16-19, 22-23'],
    psalm: tellTheNations,
    acclamation: 'Mt 28:19a, 20b',
    gospel: ['Mt 28:16-20', 'Lk 10:1-9'],
  },
  kateri_tekakwitha_virgin: {
    common: 'virgins',
    first: ['Hos 2:16b, 17b, 21-22', 'Sg 8:6-7'],
    psalm: listenDaughter,
    acclamation: 'Jn 14:23',
    gospel: ['Mt 25:1-13', 'Lk 10:38-42'],
  },
  francis_xavier_seelos_priest: {
    common: 'pastors',
    first: ['2 Cor 5:14-20', 'Is 52:7-10'],
    psalm: tellTheNations,
    acclamation: '2 Cor 5:19',
    gospel: ['Mt 9:35-38', 'Jn 15:9-17'],
  },
  marie_rose_durocher_virgin: {
    common: 'virgins',
    first: ['Sg 8:6-7', 'Hos 2:16b, 17b, 21-22'],
    psalm: listenDaughter,
    acclamation: 'Jn 14:23',
    gospel: ['Mt 25:1-13', 'Lk 10:38-42'],
  },
  frances_xavier_cabrini_virgin: {
    common: 'virgins',
    first: ['Sg 8:6-7', '2 Cor 10:17-11:2'],
    psalm: listenDaughter,
    acclamation: 'Jn 14:23',
    gospel: ['Mt 25:1-13', 'Lk 10:38-42'],
  },
  rose_philippine_duchesne_virgin: {
    common: 'virgins',
    first: ['Hos 2:16b, 17b, 21-22', '2 Cor 10:17-11:2'],
    psalm: listenDaughter,
    acclamation: 'Jn 14:23',
    gospel: ['Lk 10:38-42', 'Mt 25:1-13'],
  },
  miguel_agustin_pro_priest: {
    common: 'martyrs',
    first: ['Wis 3:1-9', '2 Cor 6:4-10'],
    psalm: { citation: 'Ps 31:3cd-4, 6, 8ab, 16bc, 17', response: 'Ps 31:6' },
    acclamation: 'Mt 5:10',
    gospel: ['Mt 10:28-33', 'Jn 12:24-26'],
  },
  saturday_memorial_of_mary: {
    common: 'mary',
    first: ['Gal 4:4-7', 'Is 61:9-11'],
    psalm: { citation: 'Lk 1:46-47, 48-49, 50-51, 52-53, 54-55', response: 'Lk 1:49' },
    acclamation: 'cf. Lk 1:45',
    gospel: ['Lk 1:39-47', 'Lk 11:27-28', 'Jn 19:25-27'],
  },
};
