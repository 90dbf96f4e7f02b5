import { wordFor } from './wording';
import type { DayInSeason, Wording } from './wording';

const weekdays = {
  sunday: 'Domingo',
  monday: 'Lunes',
  tuesday: 'Martes',
  wednesday: 'Miércoles',
  thursday: 'Jueves',
  friday: 'Viernes',
  saturday: 'Sábado',
};

const seasons = {
  advent: 'de Adviento',
  lent: 'de Cuaresma',
  easter_time: 'de Pascua',
  ordinary_time: 'del Tiempo Ordinario',
};

const romanUnits = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

export const spanish: Wording = {
  dayInSeason,
  afterEpiphany: (weekday) => `${wordFor(weekdays, weekday)} después de la Epifanía`,
  afterAshWednesday: (weekday) => `${wordFor(weekdays, weekday)} después de Ceniza`,
  inEasterOctave: (weekday) => `${wordFor(weekdays, weekday)} de la Octava de Pascua`,
  lateAdventWeekday: (day) => `Feria de Adviento, ${day} de diciembre`,
  christmasWeekday: (day) => `Feria de Navidad, ${day} de enero`,
  titles: {
    nativity_of_the_lord: 'La Natividad del Señor (Navidad)',
    holy_family_of_jesus_mary_and_joseph: 'La Sagrada Familia de Jesús, María y José',
    christmas_octave_day_5: 'Día V de la Octava de Navidad',
    christmas_octave_day_6: 'Día VI de la Octava de Navidad',
    christmas_octave_day_7: 'Día VII de la Octava de Navidad',
    mary_mother_of_god: 'Santa María, Madre de Dios',
    second_sunday_after_christmas: 'II Domingo después de Navidad',
    epiphany_of_the_lord: 'La Epifanía del Señor',
    baptism_of_the_lord: 'El Bautismo del Señor',
    sunday_of_the_word_of_god: 'III Domingo del Tiempo Ordinario',
    palm_sunday_of_the_passion_of_the_lord: 'Domingo de Ramos de la Pasión del Señor',
    holy_monday: 'Lunes Santo',
    holy_tuesday: 'Martes Santo',
    holy_wednesday: 'Miércoles Santo',
    thursday_of_the_lords_supper: 'Jueves Santo de la Cena del Señor',
    friday_of_the_passion_of_the_lord: 'Viernes Santo de la Pasión del Señor',
    easter_sunday: 'Domingo de Pascua de la Resurrección del Señor',
    divine_mercy_sunday: 'II Domingo de Pascua (Domingo de la Divina Misericordia)',
    ascension_of_the_lord: 'La Ascensión del Señor',
    pentecost_sunday: 'Domingo de Pentecostés',
    most_holy_trinity: 'La Santísima Trinidad',
    most_holy_body_and_blood_of_christ: 'El Santísimo Cuerpo y Sangre de Cristo (Corpus Christi)',
    most_sacred_heart_of_jesus: 'El Sagrado Corazón de Jesús',
    our_lord_jesus_christ_king_of_the_universe: 'Nuestro Señor Jesucristo, Rey del Universo',
    saturday_memorial_of_mary: 'Santa María en Sábado',

    elizabeth_ann_seton_religious: 'Santa Isabel Ana Seton, religiosa',
    john_nepomucene_neumann_bishop: 'San Juan Neumann, obispo',
    andre_bessette_religious: 'San Andrés Bessette, religioso',
    anthony_of_egypt_abbot: 'San Antonio, abad',
    fabian_i_pope: 'San Fabián, papa y mártir',
    day_of_prayer_for_the_unborn: 'Día de Oración por la Protección Legal de los Niños No Nacidos',
    marianne_cope_virgin: 'Santa Mariana Cope, virgen',
    thomas_aquinas_priest: 'Santo Tomás de Aquino, presbítero y doctor de la Iglesia',
    presentation_of_the_lord: 'La Presentación del Señor',
    ansgar_of_hamburg_bishop: 'San Óscar, obispo',
    blaise_of_sebaste_bishop: 'San Blas, obispo y mártir',
    gregory_of_narek_abbot: 'San Gregorio de Narek, abad y doctor de la Iglesia',
    katharine_drexel_virgin: 'Santa Catalina Drexel, virgen',
    cyril_of_jerusalem_bishop: 'San Cirilo de Jerusalén, obispo y doctor de la Iglesia',
    joseph_spouse_of_mary: 'San José, esposo de la Santísima Virgen María',
    annunciation_of_the_lord: 'La Anunciación del Señor',
    damien_de_veuster_priest: 'San Damián de Veuster, presbítero',
    christopher_magallanes_priest_and_companions_martyrs:
      'San Cristóbal Magallanes, presbítero, y compañeros, mártires',
    rita_of_cascia_religious: 'Santa Rita de Casia, religiosa',
    ephrem_the_syrian_deacon: 'San Efrén, diácono y doctor de la Iglesia',
    romuald_of_ravenna_abbot: 'San Romualdo, abad',
    nativity_of_john_the_baptist: 'La Natividad de San Juan Bautista',
    cyril_of_alexandria_bishop: 'San Cirilo de Alejandría, obispo y doctor de la Iglesia',
    independence_day: 'Día de la Independencia',
    kateri_tekakwitha_virgin: 'Santa Kateri Tekakwitha, virgen',
    our_lady_of_mount_carmel: 'Nuestra Señora del Carmen',
    sharbel_makhluf_priest: 'San Chárbel Makhluf, presbítero',
    transfiguration_of_the_lord: 'La Transfiguración del Señor',
    pontian_i_pope_and_hippolytus_of_rome_priest:
      'Santos Ponciano, papa, e Hipólito, presbítero, mártires',
    queenship_of_the_blessed_virgin_mary: 'Santísima Virgen María, Reina',
    our_lady_of_sorrows: 'Nuestra Señora de los Dolores',
    cornelius_i_pope_and_cyprian_of_carthage_bishop_martyrs:
      'Santos Cornelio, papa, y Cipriano, obispo, mártires',
    hildegard_of_bingen_abbess: 'Santa Hildegarda de Bingen, virgen y doctora de la Iglesia',
    robert_bellarmine_bishop: 'San Roberto Belarmino, obispo y doctor de la Iglesia',
    lawrence_ruiz_and_companions_martyrs: 'San Lorenzo Ruiz y compañeros, mártires',
    francis_xavier_seelos_priest: 'Beato Francisco Javier Seelos, presbítero',
    marie_rose_durocher_virgin: 'Beata María Rosa Durocher, virgen',
    our_lady_of_the_rosary: 'Nuestra Señora del Rosario',
    john_henry_newman_priest: 'San Juan Enrique Newman, presbítero y doctor de la Iglesia',
    john_xxiii_pope: 'San Juan XXIII, papa',
    margaret_mary_alacoque_virgin: 'Santa Margarita María Alacoque, virgen',
    john_paul_ii_pope: 'San Juan Pablo II, papa',
    commemoration_of_all_the_faithful_departed: 'Conmemoración de Todos los Fieles Difuntos',
    dedication_of_the_lateran_basilica: 'Dedicación de la Basílica de Letrán',
    frances_xavier_cabrini_virgin: 'Santa Francisca Javier Cabrini, virgen',
    rose_philippine_duchesne_virgin: 'Santa Rosa Filipina Duchesne, virgen',
    columban_of_luxeuil_abbot: 'San Columbano, abad',
    catherine_of_alexandria_virgin: 'Santa Catalina de Alejandría, virgen y mártir',
    thanksgiving_day: 'Día de Acción de Gracias',
    immaculate_conception_of_the_blessed_virgin_mary:
      'La Inmaculada Concepción de la Santísima Virgen María',
    our_lady_of_guadalupe: 'Nuestra Señora de Guadalupe',
    john_of_kanty_priest: 'San Juan de Kety, presbítero',
    stephen_the_first_martyr: 'San Esteban, protomártir',
  },
};

function dayInSeason({ season, week, weekday }: DayInSeason): string {
  const numeral = 'X'.repeat(Math.floor(week / 10)) + (romanUnits[week % 10] ?? '');
  const name = wordFor(weekdays, weekday);
  const ofSeason = wordFor(seasons, season);

  return weekday === 'sunday'
    ? `${numeral} ${name} ${ofSeason}`
    : `${name} de la ${numeral} Semana ${ofSeason}`;
}
