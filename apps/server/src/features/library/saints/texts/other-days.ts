export const otherDays = {
  advent_1_sunday: {
    en: 'Today the Church begins a new year, and the first candle of the Advent wreath is lit. Advent means “coming”: we prepare to celebrate Christ’s birth, and we watch for his return in glory. It is a season of quiet, of conversion and of hope.',
    es: 'Hoy la Iglesia comienza un nuevo año y se enciende la primera vela de la corona. Adviento significa «venida»: nos preparamos para celebrar el nacimiento de Cristo y aguardamos su regreso glorioso. Es tiempo de recogimiento, de conversión y de esperanza.',
  },
  advent_3_sunday: {
    en: 'This is Gaudete Sunday, named for the first word of its Mass in Latin: “Rejoice.” The reason, Saint Paul says, is that the Lord is near. Rose vestments may be worn, and the rose candle of the wreath is lit.',
    es: 'Este es el domingo Gaudete, llamado así por la primera palabra de su Misa en latín: «Alégrense». El motivo, dice san Pablo, es que el Señor está cerca. Pueden usarse ornamentos de color rosa, y se enciende la vela rosada de la corona.',
  },
  day_of_prayer_for_the_unborn: {
    en: 'The dioceses of the United States keep this day at the anniversary of the Supreme Court’s 1973 decision on abortion. It is a day of prayer that the law may protect every child in the womb, and of penance for offenses against human life. We pray too for mothers and fathers in need, and for all who seek God’s healing and mercy.',
    es: 'Las diócesis de los Estados Unidos observan este día en el aniversario del fallo de la Corte Suprema de 1973 sobre el aborto. Es jornada de oración para que la ley proteja a todo niño por nacer, y de penitencia por las ofensas contra la vida humana. Oramos también por las madres y los padres en dificultad, y por quienes buscan el consuelo y la misericordia de Dios.',
  },
  sunday_of_the_word_of_god: {
    en: 'In 2019 Pope Francis set this Sunday aside as the Sunday of the Word of God. When the Scriptures are read in the Church, it is Christ himself who speaks. It is a good day to open the Bible at home, and to begin reading a little of it daily.',
    es: 'En 2019, el papa Francisco dedicó este domingo a la Palabra de Dios. Cuando se leen las Escrituras en la Iglesia, es Cristo mismo quien habla. Es un buen día para abrir la Biblia en casa y empezar a leer un poco cada día.',
  },
  chair_of_saint_peter_the_apostle: {
    en: 'A bishop’s chair is the sign of his duty to teach and to shepherd. This feast, kept in Rome since the fourth century, gives thanks for the mission that Jesus gave to Peter, the rock on which he builds his Church. It is a day to pray for Peter’s successor, the pope, and for unity in the faith.',
    es: 'La cátedra de un obispo es el signo de su misión de enseñar y apacentar. Esta fiesta, celebrada en Roma desde el siglo IV, da gracias por la misión que Jesús confió a Pedro, la roca sobre la que edifica su Iglesia. Es un día para orar por su sucesor, el papa, y por la unidad en la fe.',
  },
  ash_wednesday: {
    en: 'Lent begins today, forty days of prayer, fasting and almsgiving that lead to Easter. The ashes, by custom made from last year’s palms, remind us that we are dust and call us to repent and believe in the Gospel. God asks us to return to him with our whole heart, for he is gracious and merciful.',
    es: 'Hoy comienza la Cuaresma, cuarenta días de oración, ayuno y limosna que conducen a la Pascua. La ceniza, hecha según la costumbre con los ramos del año anterior, nos recuerda que somos polvo y nos llama a convertirnos y creer en el Evangelio. Dios nos pide volver a él de todo corazón, porque es compasivo y misericordioso.',
  },
  lent_4_sunday: {
    en: 'This is Laetare Sunday, named for the first word of its Mass in Latin, a call to Jerusalem to rejoice. Lent is past its midpoint, and Easter is in sight. Rose vestments may be worn, and flowers may return to the altar for a day.',
    es: 'Este es el domingo Laetare, llamado así por la primera palabra de su Misa en latín, que invita a Jerusalén a alegrarse. Ha pasado la mitad de la Cuaresma y ya se divisa la Pascua. Pueden usarse ornamentos de color rosa, y las flores pueden volver al altar por un día.',
  },
  independence_day: {
    en: 'On July 4, 1776, the Declaration of Independence affirmed that our rights come from the Creator. The Church in the United States has a Mass for this day, to give thanks for the nation’s blessings. We pray for those who govern, and for justice, liberty and peace for all.',
    es: 'El 4 de julio de 1776, la Declaración de Independencia afirmó que nuestros derechos vienen del Creador. La Iglesia en los Estados Unidos tiene una Misa propia para este día, en acción de gracias por los bienes de la nación. Oramos por los gobernantes y por la justicia, la libertad y la paz para todos.',
  },
  holy_guardian_angels: {
    en: 'Jesus said that the angels of the little ones always see the face of his Father. The Church teaches that from its beginning until death, each human life is surrounded by their care and their prayers. Today we thank God for these companions, and ask them to light, guard and guide us.',
    es: 'Jesús dijo que los ángeles de los pequeños ven siempre el rostro de su Padre. La Iglesia enseña que, desde su comienzo hasta la muerte, la vida humana está rodeada de su custodia y de su intercesión. Hoy damos gracias a Dios por esta dulce compañía, y les pedimos que nos iluminen, nos guarden y nos guíen.',
  },
  all_saints: {
    en: 'Today the Church rejoices in all who are with God in heaven, a multitude that no one can count. Most were never canonized: they are parents, neighbors and friends who lived the Beatitudes. They pray for us, and remind us that we too are called to be saints.',
    es: 'Hoy la Iglesia se alegra por todos los que están con Dios en el cielo, una multitud que nadie puede contar. La mayoría nunca fue canonizada: son padres, vecinos y amigos que vivieron las bienaventuranzas. Interceden por nosotros y nos recuerdan que también estamos llamados a ser santos.',
  },
  commemoration_of_all_the_faithful_departed: {
    en: 'Today the Church prays for all who have died in God’s friendship and are being purified to see his face. The custom of this day spread from the abbey of Cluny about a thousand years ago. We offer Mass, visit graves and speak the names of those we love, in the hope of the resurrection.',
    es: 'Hoy la Iglesia ora por todos los que murieron en la amistad de Dios y se purifican para ver su rostro. La costumbre de este día se extendió desde la abadía de Cluny hace unos mil años. Ofrecemos la Misa, visitamos las tumbas y nombramos a nuestros seres queridos, con la esperanza de la resurrección.',
  },
  dedication_of_the_lateran_basilica: {
    en: 'The Lateran Basilica, built by the emperor Constantine in the fourth century, is the pope’s cathedral as bishop of Rome. It is called the mother and head of all churches, and its feast is kept everywhere as a sign of unity with him. It reminds us that we ourselves are God’s temple, built of living stones.',
    es: 'La basílica de Letrán, construida por el emperador Constantino en el siglo IV, es la catedral del papa como obispo de Roma. Se la llama madre y cabeza de todas las iglesias, y su fiesta se celebra en todas partes como signo de unidad con él. Nos recuerda que nosotros mismos somos templo de Dios, hecho de piedras vivas.',
  },
  dedication_of_the_basilicas_of_saints_peter_and_paul_apostles: {
    en: 'In the fourth century, basilicas were raised over the tomb of Peter at the Vatican and that of Paul on the road to Ostia. Both have been rebuilt, and the present churches were consecrated in 1626 and 1854. In remembering them we honor the two apostles on whose witness our faith rests.',
    es: 'En el siglo IV se levantaron basílicas sobre la tumba de Pedro, en el Vaticano, y sobre la de Pablo, en el camino de Ostia. Ambas fueron reconstruidas, y los templos actuales se consagraron en 1626 y en 1854. Al recordarlas honramos a los dos apóstoles en cuyo testimonio se apoya nuestra fe.',
  },
  thanksgiving_day: {
    en: 'On the fourth Thursday of November, the United States pauses to give thanks for the harvest and the blessings of the year. The Church has a Mass for the day, and the very word Eucharist means “thanksgiving.” Gratitude to God, from whom every good gift comes, moves us to share with those who have less.',
    es: 'El cuarto jueves de noviembre, los Estados Unidos se detienen a agradecer la cosecha y los bienes del año. La Iglesia tiene una Misa propia para este día, y la misma palabra Eucaristía significa «acción de gracias». La gratitud a Dios, de quien viene todo don, nos mueve a compartir con quienes tienen menos.',
  },
};
