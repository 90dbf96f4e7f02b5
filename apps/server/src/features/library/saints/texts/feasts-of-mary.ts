export const feastsOfMary = {
  mary_mother_of_god: {
    en: 'On the eighth day of Christmas the Church honors Mary by her greatest title. She is the Mother of God, as the Council of Ephesus proclaimed in 431, because the child she bore is truly God. We begin the year with her, who kept all these things in her heart, and we pray for peace.',
    es: 'En el octavo día de la Navidad, la Iglesia honra a María con su título más grande. Es la Madre de Dios, como proclamó el Concilio de Éfeso en el año 431, porque el hijo que dio a luz es verdadero Dios. Empezamos el año con ella, que guardaba todas estas cosas en su corazón, y oramos por la paz.',
  },
  our_lady_of_lourdes: {
    en: 'In 1858 Our Lady appeared eighteen times to Bernadette Soubirous, a poor girl of fourteen, in a grotto at Lourdes in France. She asked for prayer and penance, showed her a spring, and said, “I am the Immaculate Conception.” Millions go there for healing of body and soul, and today is the World Day of the Sick.',
    es: 'En 1858, la Virgen se apareció dieciocho veces a Bernardita Soubirous, una muchacha pobre de catorce años, en una gruta de Lourdes, Francia. Pidió oración y penitencia, le señaló un manantial y le dijo: «Yo soy la Inmaculada Concepción». Millones acuden allí en busca de salud para el cuerpo y el alma, y hoy es la Jornada Mundial del Enfermo.',
  },
  our_lady_of_fatima: {
    en: 'From May to October of 1917, in the midst of war, Our Lady appeared to three shepherd children at Fatima in Portugal. She asked Lúcia, Francisco and Jacinta to pray the Rosary every day for peace, and to offer sacrifices for sinners. Francisco and Jacinta, who died as children, were canonized in 2017.',
    es: 'De mayo a octubre de 1917, en plena guerra, la Virgen se apareció a tres pastorcitos en Fátima, Portugal. Pidió a Lucía, Francisco y Jacinta rezar el Rosario todos los días por la paz y ofrecer sacrificios por los pecadores. Francisco y Jacinta, que murieron siendo niños, fueron canonizados en 2017.',
  },
  visitation_of_mary: {
    en: 'Carrying Jesus in her womb, Mary went in haste to the hill country to visit her kinswoman Elizabeth. At her greeting the unborn John leaped for joy, and Elizabeth called her blessed among women. Mary answered with the Magnificat, which the Church sings every evening.',
    es: 'Con Jesús en su seno, María fue de prisa a la montaña a visitar a su pariente Isabel. Al oír su saludo, Juan saltó de gozo en el vientre, e Isabel la llamó bendita entre las mujeres. María respondió con el Magníficat, que la Iglesia canta cada tarde.',
  },
  mary_mother_of_the_church: {
    en: 'From the cross Jesus gave his mother to the beloved disciple, and in him to us all. She prayed with the apostles as they waited for the Holy Spirit, and she cares for the Church still. Saint Paul VI proclaimed her Mother of the Church in 1964, and since 2018 this memorial has been kept on the day after Pentecost.',
    es: 'Desde la cruz, Jesús entregó su madre al discípulo amado y, en él, a todos nosotros. Ella oró con los apóstoles mientras esperaban al Espíritu Santo, y sigue cuidando de la Iglesia. San Pablo VI la proclamó Madre de la Iglesia en 1964, y desde 2018 esta memoria se celebra al día siguiente de Pentecostés.',
  },
  immaculate_heart_of_mary: {
    en: 'Saint Luke tells us twice that Mary kept in her heart all that happened to her Son. That heart, free from sin and pierced by sorrow, belonged wholly to God. The Church honors it just after the Sacred Heart of Jesus, and asks to learn from her how to listen and to love.',
    es: 'San Lucas dice dos veces que María guardaba en su corazón cuanto le sucedía a su Hijo. Ese corazón, libre de pecado y traspasado de dolor, fue todo de Dios. La Iglesia lo honra justo después del Sagrado Corazón de Jesús, y pide aprender de ella a escuchar y a amar.',
  },
  our_lady_of_mount_carmel: {
    en: 'About the year 1200, hermits settled on Mount Carmel, where Elijah had prayed, and built a chapel to Our Lady. From them came the Carmelites, who look to her as their mother and their model of prayer. Tradition says that she gave the brown scapular to Saint Simon Stock, and many wear it as a sign of her care.',
    es: 'Hacia el año 1200, unos ermitaños se establecieron en el monte Carmelo, donde había orado Elías, y dedicaron una capilla a la Virgen. De ellos nacieron los carmelitas, que la tienen por madre y modelo de oración. Según la tradición, ella entregó el escapulario a san Simón Stock, y muchos lo llevan como signo de su protección.',
  },
  dedication_of_the_basilica_of_saint_mary_major: {
    en: 'Soon after the Council of Ephesus proclaimed Mary the Mother of God in 431, Pope Sixtus III dedicated this Roman basilica to her. Tradition tells that its site had been marked by a fall of snow in August, and so she is called Our Lady of the Snows. It is counted the oldest great church of the West in her honor.',
    es: 'Poco después de que el Concilio de Éfeso proclamara a María Madre de Dios, en el año 431, el papa Sixto III le dedicó esta basílica romana. Cuenta la tradición que una nevada en pleno agosto había señalado el lugar, y de ahí el nombre de Nuestra Señora de las Nieves. Se la tiene por el más antiguo de los grandes templos marianos de Occidente.',
  },
  assumption_of_the_blessed_virgin_mary: {
    en: 'At the end of her earthly life, Mary was taken up body and soul into the glory of heaven. Christians of East and West had kept this feast for many centuries when Pope Pius XII defined the dogma in 1950. She already shares fully in her Son’s Resurrection, as we hope to do.',
    es: 'Al terminar su vida en la tierra, María fue llevada en cuerpo y alma a la gloria del cielo. Los cristianos de Oriente y Occidente llevaban muchos siglos celebrando esta fiesta cuando el papa Pío XII definió el dogma en 1950. Ella participa ya plenamente de la Resurrección de su Hijo, como esperamos hacerlo nosotros.',
  },
  queenship_of_the_blessed_virgin_mary: {
    en: 'Mary is Queen because she is the mother of Christ the King, and the lowly handmaid whom God has lifted up. Pope Pius XII established this feast in 1954, and it is now kept a week after the Assumption. She reigns as her Son does, by serving, and she prays for us as a mother.',
    es: 'María es Reina porque es la madre de Cristo Rey y la humilde esclava a quien Dios enalteció. El papa Pío XII instituyó esta fiesta en 1954, y hoy se celebra una semana después de la Asunción. Ella reina como su Hijo, sirviendo, e intercede por nosotros como madre.',
  },
  nativity_of_the_blessed_virgin_mary: {
    en: 'Scripture does not record Mary’s birth, but Christians have celebrated it since ancient times, first in the East and then in Rome. The feast falls nine months after that of her Immaculate Conception. The Church greets her as the dawn that comes before Christ, the sun of justice.',
    es: 'La Escritura no narra el nacimiento de María, pero los cristianos lo celebran desde antiguo, primero en Oriente y luego en Roma. La fiesta cae nueve meses después de la de su Inmaculada Concepción. La Iglesia la saluda como la aurora que anuncia a Cristo, sol de justicia.',
  },
  most_holy_name_of_mary: {
    en: 'A few days after Mary’s birthday, the Church honors her name. The feast began in Spain, and Pope Innocent XI extended it to the whole Church in thanks for the deliverance of Vienna in 1683. In every storm, Saint Bernard advises, look to the star and call on Mary.',
    es: 'Pocos días después del nacimiento de María, la Iglesia honra su dulce nombre. La fiesta nació en España, y el papa Inocencio XI la extendió a toda la Iglesia en agradecimiento por la liberación de Viena en 1683. En toda tormenta, aconseja san Bernardo, mira a la estrella e invoca a María.',
  },
  our_lady_of_sorrows: {
    en: 'Simeon told Mary that a sword would pierce her soul, and she stood by the cross as her Son died. On the day after the feast of the Holy Cross, the Church remembers her share in his suffering, which devotion counts in seven sorrows. All who grieve have in her a mother who understands.',
    es: 'Simeón anunció a María que una espada le atravesaría el alma, y ella permaneció junto a la cruz mientras moría su Hijo. Al día siguiente de la Exaltación de la Cruz, la Iglesia recuerda su parte en la Pasión, que la piedad resume en siete dolores. Todos los que sufren tienen en ella una madre que comprende.',
  },
  our_lady_of_the_rosary: {
    en: 'Saint Pius V established this feast after the battle of Lepanto in 1571, a deliverance that he credited to Mary’s prayers and the Rosary. In its mysteries we look with her at the life, death and glory of her Son. It is a prayer simple enough for a child and deep enough for a lifetime.',
    es: 'San Pío V instituyó esta fiesta tras la batalla de Lepanto, en 1571, cuyo desenlace atribuyó a la intercesión de María y al Rosario. En sus misterios contemplamos con ella la vida, la muerte y la gloria de su Hijo. Es una oración tan sencilla que la reza un niño, y tan honda que alcanza para toda la vida.',
  },
  presentation_of_the_blessed_virgin_mary: {
    en: 'An ancient tradition tells that Joachim and Anne brought Mary to the Temple as a little girl, to offer her to God. The feast goes back to the dedication of a church in her honor in Jerusalem in 543. It celebrates the gift of her whole self to the Lord, whose living temple she would become.',
    es: 'Cuenta una antigua tradición que Joaquín y Ana llevaron a María, muy niña, al Templo para ofrecerla a Dios. La fiesta se remonta a la dedicación de una iglesia en su honor en Jerusalén, en el año 543. Celebra su entrega total al Señor, de quien llegaría a ser templo vivo.',
  },
  immaculate_conception_of_the_blessed_virgin_mary: {
    en: 'From the first moment of her conception, Mary was kept free from original sin by the grace of Christ, whose mother she would be. Blessed Pius IX defined this long-held belief as dogma in 1854. Under this title she, whom the angel greeted as full of grace, is the patroness of the United States.',
    es: 'Desde el primer instante de su concepción, María fue preservada del pecado original por la gracia de Cristo, de quien iba a ser madre. El beato Pío IX definió como dogma esta antigua creencia en 1854. Con este título, aquella a quien el ángel llamó llena de gracia es patrona de los Estados Unidos.',
  },
  our_lady_of_loreto: {
    en: 'The shrine of Loreto, in Italy, holds the walls of a small house that tradition venerates as Mary’s home in Nazareth. Pilgrims have come for seven centuries to ponder there how the Word became flesh and lived in a family. Because the same tradition says that angels carried the house, Our Lady of Loreto is the patron of those who fly.',
    es: 'El santuario de Loreto, en Italia, guarda los muros de una casita que la tradición venera como el hogar de María en Nazaret. Desde hace siete siglos, los peregrinos meditan allí cómo el Verbo se hizo carne y vivió en una familia. Como la misma tradición dice que los ángeles trasladaron la casa, la Virgen de Loreto es patrona de quienes viajan en avión.',
  },
  our_lady_of_guadalupe: {
    en: 'In December 1531 Our Lady appeared to Saint Juan Diego at Tepeyac, near Mexico City, and spoke to him in his own Nahuatl. The traditional account tells that when he opened his cloak to show the bishop the flowers she had sent, her image was upon it. She is the patroness of the Americas, and still asks, “Am I not here, I who am your mother?”',
    es: 'En diciembre de 1531, la Virgen se apareció a san Juan Diego en el Tepeyac, junto a la Ciudad de México, y le habló en su lengua náhuatl. El relato tradicional cuenta que, al abrir su tilma para mostrar al obispo las flores que ella enviaba, apareció estampada su imagen. Es la patrona de América, y sigue preguntando: «¿No estoy yo aquí, que soy tu madre?».',
  },
  saturday_memorial_of_mary: {
    en: 'Since the early Middle Ages, Saturday has been given to Our Lady. The custom recalls the Saturday when Jesus lay in the tomb and she, as tradition holds, kept faith and waited. Remembering her today prepares us for Sunday, the day of his Resurrection.',
    es: 'Desde la alta Edad Media, el sábado está dedicado a la Virgen. La costumbre recuerda aquel sábado en que Jesús yacía en el sepulcro y ella, según la tradición, mantuvo la fe y esperó. Recordarla hoy nos prepara para el domingo, día de la Resurrección.',
  },
};
