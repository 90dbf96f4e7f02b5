export const feastsOfTheLord = {
  nativity_of_the_lord: {
    en: 'In Bethlehem, Mary gave birth to her son and laid him in a manger, because there was no room for them at the inn. Angels brought the news first to shepherds: a Savior is born, who is Christ the Lord. The eternal Word has become flesh and lives among us, and the Church keeps the feast for eight days.',
    es: 'En Belén, María dio a luz a su hijo y lo acostó en un pesebre, porque no había lugar para ellos en la posada. Los ángeles dieron la noticia primero a unos pastores: ha nacido el Salvador, que es Cristo, el Señor. El Verbo eterno se hizo carne y habita entre nosotros, y la Iglesia lo celebra durante ocho días.',
  },
  holy_family_of_jesus_mary_and_joseph: {
    en: 'The Son of God chose to grow up in a family, obedient to Mary and Joseph. They knew poverty, exile and worry, and long ordinary years of work and prayer at Nazareth. Today the Church asks that every home may share their patience and their love.',
    es: 'El Hijo de Dios quiso crecer en una familia, obediente a María y a José. Conocieron la pobreza, el exilio y la angustia, y largos años sencillos de trabajo y oración en Nazaret. Hoy la Iglesia pide que todos los hogares participen de su paciencia y de su amor.',
  },
  most_holy_name_of_jesus: {
    en: 'The name Jesus, given by the angel before his birth, means “The Lord saves.” Saint Paul calls it the name above every name, and Saint Bernardine of Siena and the Franciscans spread devotion to it. To say it with love is the shortest of prayers.',
    es: 'El nombre de Jesús, dado por el ángel antes de su nacimiento, significa «El Señor salva». San Pablo lo llama el nombre sobre todo nombre, y san Bernardino de Siena y los franciscanos difundieron su devoción. Pronunciarlo con amor es la más breve de las oraciones.',
  },
  epiphany_of_the_lord: {
    en: 'Magi from the East followed a star to Bethlehem, knelt before the child and offered him gold, frankincense and myrrh. Epiphany means “manifestation,” for in them Christ is shown as the light of every nation. Tradition counts them as three kings, and names them Caspar, Melchior and Balthasar.',
    es: 'Unos magos de Oriente siguieron una estrella hasta Belén, se postraron ante el niño y le ofrecieron oro, incienso y mirra. Epifanía significa «manifestación», porque en ellos Cristo se muestra como luz de todos los pueblos. La tradición habla de tres reyes y los llama Melchor, Gaspar y Baltasar.',
  },
  baptism_of_the_lord: {
    en: 'Jesus, who had no sin, went down into the Jordan among sinners to be baptized by John. The Spirit came upon him like a dove, and the Father’s voice called him his beloved Son. This feast closes Christmas Time, and recalls the baptism in which we too became God’s children.',
    es: 'Jesús, que no tenía pecado, bajó al Jordán entre los pecadores para ser bautizado por Juan. El Espíritu descendió sobre él como una paloma, y la voz del Padre lo llamó su Hijo amado. Esta fiesta cierra el tiempo de Navidad y nos recuerda el bautismo que nos hizo también hijos de Dios.',
  },
  presentation_of_the_lord: {
    en: 'Forty days after his birth, Mary and Joseph brought Jesus to the Temple with the offering of the poor. Old Simeon took him in his arms and called him a light for the nations, and the prophetess Anna spoke of him to all who were waiting. Candles are blessed and carried today, which gives the feast its name of Candlemas.',
    es: 'Cuarenta días después de su nacimiento, María y José llevaron a Jesús al Templo con la ofrenda de los pobres. El anciano Simeón lo tomó en brazos y lo llamó luz de las naciones, y la profetisa Ana hablaba de él a cuantos lo esperaban. Hoy se bendicen las candelas, que dan a la fiesta el nombre de la Candelaria.',
  },
  annunciation_of_the_lord: {
    en: 'The angel Gabriel was sent to Nazareth to tell Mary that she would bear the Son of the Most High. She answered that she was the handmaid of the Lord, and by the Holy Spirit the Word became flesh in her womb. The feast’s own date, March 25, is nine months before Christmas.',
    es: 'El ángel Gabriel fue enviado a Nazaret para anunciar a María que sería la madre del Hijo del Altísimo. Ella respondió que era la esclava del Señor y, por obra del Espíritu Santo, el Verbo se hizo carne en su seno. La fecha propia de la fiesta, el 25 de marzo, cae nueve meses antes de la Navidad.',
  },
  ascension_of_the_lord: {
    en: 'Forty days after Easter, Jesus blessed his disciples and was taken up into heaven, to the right hand of the Father. He has carried our human nature into glory, and goes to prepare a place for us. He sends his Church to all nations, and promises to be with her always.',
    es: 'Cuarenta días después de la Pascua, Jesús bendijo a sus discípulos y subió al cielo, a la derecha del Padre. Ha llevado nuestra humanidad a la gloria y va a prepararnos un lugar. Envía a su Iglesia a todas las naciones y promete estar con ella todos los días.',
  },
  pentecost_sunday: {
    en: 'On the fiftieth day of Easter, the Holy Spirit came upon the disciples with a rushing wind and tongues of fire. They went out to proclaim Christ, people of every nation heard them in their own language, and about three thousand were baptized. Easter Time ends today, with the prayer that the same Spirit will renew us.',
    es: 'A los cincuenta días de la Pascua, el Espíritu Santo descendió sobre los discípulos con un viento impetuoso y lenguas de fuego. Salieron a anunciar a Cristo, gente de todas las naciones los oyó en su propia lengua y unos tres mil se bautizaron. Hoy termina el tiempo pascual, con la súplica de que el mismo Espíritu nos renueve.',
  },
  most_holy_trinity: {
    en: 'There is one God in three Persons: the Father, the Son and the Holy Spirit. This is the central mystery of our faith, that God is in himself an eternal communion of love and invites us to share it. We were baptized in that name, and profess it whenever we make the Sign of the Cross.',
    es: 'Hay un solo Dios en tres Personas: el Padre, el Hijo y el Espíritu Santo. Es el misterio central de nuestra fe: Dios es en sí mismo una eterna comunión de amor y nos invita a participar de ella. En ese nombre fuimos bautizados, y lo profesamos cada vez que hacemos la señal de la cruz.',
  },
  most_holy_body_and_blood_of_christ: {
    en: 'Today the Church gives thanks for the Eucharist, in which Jesus is truly present, Body and Blood, soul and divinity. Pope Urban IV extended the feast to the whole Church in 1264, and its hymns are attributed to Saint Thomas Aquinas. In many places the Blessed Sacrament is carried through the streets.',
    es: 'Hoy la Iglesia da gracias por la Eucaristía, en la que Jesús está realmente presente con su Cuerpo, su Sangre, su alma y su divinidad. El papa Urbano IV extendió la fiesta a toda la Iglesia en 1264, y sus himnos se atribuyen a santo Tomás de Aquino. En muchos lugares el Santísimo recorre las calles en procesión.',
  },
  most_sacred_heart_of_jesus: {
    en: 'The Heart of Jesus, pierced on the cross, is the sign of God’s love for us, a love both divine and human. Devotion to it spread widely through Saint Margaret Mary, and in 1856 the feast was given to the whole Church. Meek and humble of heart, he calls all who are weary to come to him and rest.',
    es: 'El Corazón de Jesús, traspasado en la cruz, es el signo del amor de Dios por nosotros, un amor divino y humano a la vez. Su devoción se difundió mucho gracias a santa Margarita María, y en 1856 la fiesta se extendió a toda la Iglesia. Manso y humilde de corazón, él llama a los cansados a acudir a él y descansar.',
  },
  transfiguration_of_the_lord: {
    en: 'Jesus took Peter, James and John up a high mountain, where his face shone like the sun and Moses and Elijah spoke with him. From the cloud the Father called him his beloved Son, and told them to listen to him. This glimpse of his glory prepared them for the cross, and shows what we are called to share.',
    es: 'Jesús llevó a Pedro, a Santiago y a Juan a un monte alto, donde su rostro brilló como el sol y Moisés y Elías conversaron con él. Desde la nube, el Padre lo llamó su Hijo amado y les mandó escucharlo. Aquel destello de su gloria los preparó para la cruz, y muestra lo que estamos llamados a compartir.',
  },
  exaltation_of_the_holy_cross: {
    en: 'This feast goes back to the dedication, in 335, of the church built in Jerusalem over Calvary and the Lord’s tomb. Tradition says that Saint Helena had found the wood of the cross there. The Church lifts it high today, because by Christ’s love an instrument of death has become the tree of life.',
    es: 'Esta fiesta se remonta a la dedicación, en el año 335, de la iglesia levantada en Jerusalén sobre el Calvario y el sepulcro del Señor. Según la tradición, santa Elena había hallado allí el madero de la cruz. La Iglesia la levanta hoy en alto porque, por el amor de Cristo, un instrumento de muerte se ha vuelto árbol de vida.',
  },
  our_lord_jesus_christ_king_of_the_universe: {
    en: 'On the last Sunday of her year, the Church acclaims Christ as King of all creation. Pope Pius XI established the feast in 1925, to remind the world that no earthly power has the last word. This King reigns from a cross, and will know us by what we did for the least of his brothers and sisters.',
    es: 'En el último domingo de su año, la Iglesia aclama a Cristo como Rey de toda la creación. El papa Pío XI instituyó la fiesta en 1925, para recordar al mundo que ningún poder terreno tiene la última palabra. Este Rey reina desde una cruz, y nos reconocerá por lo que hayamos hecho por sus hermanos más pequeños.',
  },
};
