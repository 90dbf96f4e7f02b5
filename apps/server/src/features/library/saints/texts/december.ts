export const december = {
  francis_xavier_priest: {
    en: 'Francis Xavier, an ambitious student from Navarre, was won for Christ in Paris by his roommate, Ignatius of Loyola. In ten years he carried the Gospel to India, the islands of Southeast Asia and Japan, calling children to catechism with a little bell. He died in 1552 on an island off the coast of China, and is a patron of the missions.',
    es: 'Francisco Javier, ambicioso estudiante navarro, fue ganado para Cristo en París por su compañero de cuarto, Ignacio de Loyola. En diez años llevó el Evangelio a la India, a las islas del sudeste asiático y al Japón, llamando a los niños al catecismo con una campanilla. Murió en 1552 en una isla frente a las costas de China, y es patrono de las misiones.',
  },
  john_damascene_priest: {
    en: 'John, born to a Christian family that served the caliph in Damascus, left public life to become a monk and priest near Jerusalem. He defended holy images on the ground that the invisible God has made himself visible in Christ, and he summed up the teaching of the Greek Fathers. He died about 749, and his hymns are still sung at Easter.',
    es: 'Juan, nacido en una familia cristiana al servicio del califa de Damasco, dejó la vida pública para ser monje y sacerdote cerca de Jerusalén. Defendió las imágenes sagradas porque el Dios invisible se ha hecho visible en Cristo, y resumió la enseñanza de los Padres griegos. Murió hacia el año 749, y sus himnos se siguen cantando en Pascua.',
  },
  nicholas_of_myra_bishop: {
    en: 'Nicholas was bishop of Myra, in what is now Turkey, in the fourth century. Tradition tells that he saved three poor sisters by secretly leaving gold for their dowries, and that he rescued sailors and men unjustly condemned. Loved in East and West as the patron of children, he stands behind the custom of giving gifts in secret.',
    es: 'Nicolás fue obispo de Mira, en la actual Turquía, en el siglo IV. Cuenta la tradición que salvó a tres hermanas pobres dejándoles a escondidas el oro de su dote, y que socorrió a marineros y a condenados inocentes. Querido en Oriente y Occidente como patrono de los niños, de él viene la costumbre de dejar regalos en secreto.',
  },
  ambrose_of_milan_bishop: {
    en: 'Ambrose was a Roman governor, not yet baptized, when the people of Milan acclaimed him as their bishop in 374. He gave his wealth to the poor, taught his people to sing hymns, and called the emperor Theodosius to public penance for a massacre. His preaching helped to convert Augustine, whom he baptized.',
    es: 'Ambrosio era gobernador romano, y aún no estaba bautizado, cuando el pueblo de Milán lo aclamó como obispo en el año 374. Dio sus bienes a los pobres, enseñó a sus fieles a cantar himnos y exigió al emperador Teodosio penitencia pública por una matanza. Su predicación ayudó a convertir a Agustín, a quien él mismo bautizó.',
  },
  juan_diego_cuauhtlatoatzin: {
    en: 'Juan Diego, a native Mexican and a recent convert, was passing the hill of Tepeyac on December 9, 1531, when the Mother of God called him by name. The traditional account tells that he begged her to send someone more important to the bishop, but that she wanted him. He spent the rest of his life caring for her chapel and its pilgrims, and was canonized in 2002.',
    es: 'Juan Diego, indígena mexicano bautizado pocos años antes, pasaba por el cerro del Tepeyac el 9 de diciembre de 1531 cuando la Madre de Dios lo llamó por su nombre. El relato tradicional cuenta que le rogó enviar al obispo a alguien más importante, pero ella lo quiso a él. Dedicó el resto de su vida a cuidar la ermita y a sus peregrinos, y fue canonizado en 2002.',
  },
  damasus_i_pope: {
    en: 'Damasus was pope from 366 to 384, in troubled years, and upheld the faith of Nicaea. He set Saint Jerome to work on revising the Latin Gospels, the beginning of the Vulgate Bible. He also restored the tombs of the martyrs in the catacombs, and marked them with verses that pilgrims can still read.',
    es: 'Dámaso fue papa del año 366 al 384, en tiempos agitados, y sostuvo la fe de Nicea. Encargó a san Jerónimo revisar los Evangelios en latín, lo que dio origen a la Vulgata. Restauró además las tumbas de los mártires en las catacumbas y las adornó con versos que los peregrinos aún pueden leer.',
  },
  lucy_of_syracuse_virgin: {
    en: 'Lucy was martyred at Syracuse, in Sicily, about 304, and is named in the Roman Canon of the Mass. Tradition says that she had vowed herself to Christ and given her dowry to the poor, and was denounced by the man who hoped to marry her. Her name speaks of light, and she is the patron of those with ailments of the eyes.',
    es: 'Lucía murió mártir en Siracusa, Sicilia, hacia el año 304, y su nombre está en el Canon Romano de la Misa. Según la tradición, se había consagrado a Cristo y había dado su dote a los pobres, y la denunció el hombre que la pretendía. Su nombre habla de luz, y es patrona de los enfermos de la vista.',
  },
  john_of_the_cross_priest: {
    en: 'John grew up poor in Castile, became a Carmelite and joined Saint Teresa in her reform. Shut for months in a tiny cell by friars who opposed it, he composed there some of the greatest poetry in Spanish, and he later taught how God leads the soul through dark night to union with himself. He died in 1591, having written that in the evening we will be examined in love.',
    es: 'Juan creció pobre en Castilla, se hizo carmelita y se unió a la reforma de santa Teresa. Encerrado durante meses en una celda diminuta por frailes que se oponían a ella, compuso allí versos cumbre de nuestra lengua, y enseñó después cómo Dios lleva al alma por la noche oscura hasta unirla consigo. Murió en 1591, y dejó escrito que a la tarde nos examinarán en el amor.',
  },
  peter_canisius_priest: {
    en: 'Peter Canisius, a Dutch Jesuit, spent half a century renewing the Catholic faith in Germany, Austria and Switzerland. He founded colleges, wrote catechisms that went through hundreds of editions, and insisted on speaking of opponents with courtesy. He died at Fribourg in 1597, and is called the second Apostle of Germany.',
    es: 'Pedro Canisio, jesuita neerlandés, dedicó medio siglo a renovar la fe católica en Alemania, Austria y Suiza. Fundó colegios, escribió catecismos que tuvieron cientos de ediciones e insistió en tratar con respeto a los adversarios. Murió en Friburgo en 1597 y se le llama el segundo Apóstol de Alemania.',
  },
  john_of_kanty_priest: {
    en: 'John of Kanty was a priest who taught philosophy and theology for most of his life at the University of Kraków. He lived on very little, copied books by hand, and gave his money and even his clothes to poor students and beggars. He died on Christmas Eve of 1473, and is a patron of teachers and students.',
    es: 'Juan de Kety fue un sacerdote que enseñó filosofía y teología casi toda su vida en la Universidad de Cracovia. Vivía con muy poco, copiaba libros a mano y daba su dinero y hasta su ropa a estudiantes pobres y mendigos. Murió en la Nochebuena de 1473 y es patrono de profesores y estudiantes.',
  },
  stephen_the_first_martyr: {
    en: 'Stephen, a man full of faith and the Holy Spirit, was one of the seven chosen to care for the widows of the Church in Jerusalem. Stoned for his witness to Jesus, he died as his Lord had, praying for those who killed him. Among those who looked on was a young man named Saul.',
    es: 'Esteban, hombre lleno de fe y del Espíritu Santo, fue uno de los siete elegidos para atender a las viudas de la Iglesia de Jerusalén. Apedreado por dar testimonio de Jesús, murió como su Señor, orando por quienes lo mataban. Entre los presentes estaba un joven llamado Saulo.',
  },
  john_apostle: {
    en: 'John, the son of Zebedee, left his nets to follow Jesus, and was with him on the mountain and in Gethsemane. Tradition knows him as the beloved disciple, who leaned on the Lord’s breast, took Mary into his home and lived to old age at Ephesus. The Gospel and letters that bear his name proclaim that the Word became flesh and that God is love.',
    es: 'Juan, hijo de Zebedeo, dejó las redes para seguir a Jesús y estuvo con él en el monte y en Getsemaní. La tradición lo reconoce como el discípulo amado, que se recostó en el pecho del Señor, recibió a María en su casa y llegó a la vejez en Éfeso. El Evangelio y las cartas que llevan su nombre proclaman que el Verbo se hizo carne y que Dios es amor.',
  },
  holy_innocents_martyrs: {
    en: 'Saint Matthew tells how King Herod, afraid of the newborn King, ordered the death of Bethlehem’s boys of two years and under. The Church honors them as martyrs, who bore witness to Christ before they could speak. Today she prays for every child who suffers violence, and for parents who mourn.',
    es: 'San Mateo cuenta que el rey Herodes, por miedo al Rey recién nacido, mandó matar a los niños de Belén de dos años para abajo. La Iglesia los honra como mártires, que dieron testimonio de Cristo antes de saber hablar. Hoy ora por todos los niños que sufren violencia y por los padres que los lloran.',
  },
  thomas_becket_bishop: {
    en: 'Thomas Becket was the friend and chancellor of King Henry II of England, who had him made archbishop of Canterbury. He then changed his way of life and defended the freedom of the Church against the king, at the cost of six years in exile. Soon after his return, four knights killed him in his cathedral, on December 29, 1170.',
    es: 'Tomás Becket fue amigo y canciller del rey Enrique II de Inglaterra, que lo hizo nombrar arzobispo de Canterbury. Entonces cambió de vida y defendió frente al rey la libertad de la Iglesia, lo que le costó seis años de destierro. Poco después de volver, cuatro caballeros lo mataron en su catedral, el 29 de diciembre de 1170.',
  },
  sylvester_i_pope: {
    en: 'Sylvester became pope in 314, just after Constantine had given the Church its freedom. In his twenty-one years the first great basilicas rose at the Lateran and over the tomb of Saint Peter, and his legates attended the Council of Nicaea. He died on the last day of the year 335.',
    es: 'Silvestre fue elegido papa en el año 314, poco después de que Constantino diera la libertad a la Iglesia. En sus veintiún años de pontificado se alzaron las primeras grandes basílicas, en Letrán y sobre la tumba de san Pedro, y sus legados asistieron al Concilio de Nicea. Murió el último día del año 335.',
  },
};
