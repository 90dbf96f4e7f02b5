export const wording = {
  en: {
    sheets: { christmas: 'Christmas', triduum: 'Holy Thursday to Easter' },
    christmasEve: 'Christmas Eve',
    titles: {
      holyDay: 'Holy Day Mass',
      ashWednesday: 'Ash Wednesday Mass',
      christmasEve: 'Christmas Eve Mass',
      christmas: 'Christmas Mass',
      lordsSupper: 'Mass of the Lord’s Supper',
      passion: 'Celebration of the Lord’s Passion',
      easterVigil: 'Easter Vigil',
    },
  },
  es: {
    sheets: { christmas: 'Navidad', triduum: 'Del Jueves Santo a la Pascua' },
    christmasEve: 'Nochebuena',
    titles: {
      holyDay: 'Misa de precepto',
      ashWednesday: 'Misa del Miércoles de Ceniza',
      christmasEve: 'Misa de Nochebuena',
      christmas: 'Misa de Navidad',
      lordsSupper: 'Misa de la Cena del Señor',
      passion: 'Celebración de la Pasión del Señor',
      easterVigil: 'Vigilia Pascual',
    },
  },
};
