export const liturgyTitles = {
  en: {
    holyDay: 'Holy Day Mass',
    ashWednesday: 'Ash Wednesday Mass',
    christmas: 'Christmas Mass',
    lordsSupper: 'Mass of the Lord’s Supper',
    passion: 'Celebration of the Lord’s Passion',
    easterVigil: 'Easter Vigil',
  },
  es: {
    holyDay: 'Misa de precepto',
    ashWednesday: 'Misa del Miércoles de Ceniza',
    christmas: 'Misa de Navidad',
    lordsSupper: 'Misa de la Cena del Señor',
    passion: 'Celebración de la Pasión del Señor',
    easterVigil: 'Vigilia Pascual',
  },
};
