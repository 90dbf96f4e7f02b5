export const april = {
  francis_of_paola_hermit: {
    en: 'Francis was still in his teens when he became a hermit near Paola, in southern Italy. He called those who joined him Minims, the least of all, and taught them charity and a Lent that lasted all year. Sent to France to help King Louis XI prepare for death, he stayed there until his own in 1507.',
    es: 'Francisco era apenas un adolescente cuando se hizo ermitaño cerca de Paula, en el sur de Italia. A quienes se le unieron los llamó mínimos, los más pequeños, y les enseñó la caridad y una Cuaresma que duraba todo el año. Enviado a Francia, ayudó al rey Luis XI a bien morir y permaneció allí hasta su propia muerte, en 1507.',
  },
  isidore_of_seville_bishop: {
    en: 'Isidore followed his brother Leander as bishop of Seville and served there for more than thirty years. He led councils, promoted schools and gathered the learning of the ancient world into his Etymologies, which Europe studied for centuries. Before he died in 636 he gave what he had to the poor.',
    es: 'Isidoro sucedió a su hermano Leandro como obispo de Sevilla y sirvió allí más de treinta años. Presidió concilios, impulsó escuelas y reunió el saber del mundo antiguo en sus Etimologías, que Europa estudió durante siglos. Antes de morir, en el año 636, repartió sus bienes entre los pobres.',
  },
  vincent_ferrer_priest: {
    en: 'Vincent Ferrer, a Dominican from Valencia, lived when rival claimants to the papacy divided the Church, and he labored for its unity. For twenty years he traveled through Spain, France and Italy, calling great crowds to repent and to be ready for God’s judgment. He died on mission at Vannes, in Brittany, in 1419.',
    es: 'Vicente Ferrer, dominico valenciano, vivió cuando varios pretendientes al papado dividían a la Iglesia, y trabajó por su unidad. Durante veinte años recorrió España, Francia e Italia, llamando a las multitudes a convertirse y a prepararse para el juicio de Dios. Murió en plena misión en Vannes, Bretaña, en 1419.',
  },
  john_baptist_de_la_salle_priest: {
    en: 'John Baptist de la Salle, a wealthy priest of Reims, was led step by step to give up his fortune and his position for the schooling of poor boys. He trained teachers, had children taught in their own language instead of Latin, and founded the Brothers of the Christian Schools. He died on Good Friday of 1719 and is the patron of teachers.',
    es: 'Juan Bautista de la Salle, sacerdote acomodado de Reims, fue dejando paso a paso su fortuna y su posición para educar a los niños pobres. Formó maestros, hizo que se enseñara en la lengua materna en vez del latín y fundó los Hermanos de las Escuelas Cristianas. Murió el Viernes Santo de 1719 y es patrono de los educadores.',
  },
  stanislaus_of_szczepanow_bishop: {
    en: 'Stanislaus, bishop of Kraków, stood up to King Bolesław II and paid for it with his life in 1079. Tradition says that he had rebuked the king’s cruelty, and that the king himself struck him down at the altar. He is a patron of Poland, and his tomb stands at the heart of Kraków’s cathedral.',
    es: 'Estanislao, obispo de Cracovia, se enfrentó al rey Boleslao II y lo pagó con la vida en 1079. Según la tradición, había reprendido al rey por su crueldad, y este lo mató con su propia mano ante el altar. Es patrono de Polonia, y su sepulcro ocupa el centro de la catedral de Cracovia.',
  },
  martin_i_pope: {
    en: 'Pope Martin taught, against the emperor’s orders, that Christ has a true human will as well as a divine one. For this he was seized while ill, taken to Constantinople, publicly humiliated and banished to Crimea. He died there in want about 655, still praying for his flock in Rome.',
    es: 'El papa Martín enseñó, contra las órdenes del emperador, que Cristo tiene verdadera voluntad humana además de la divina. Por ello fue apresado estando enfermo, llevado a Constantinopla, humillado en público y desterrado a Crimea. Allí murió en la miseria hacia el año 655, sin dejar de orar por sus fieles de Roma.',
  },
  anselm_of_canterbury_bishop: {
    en: 'Anselm, born at Aosta in the Alps, was a monk and a much-loved abbot of Bec in Normandy. He described his life’s work as faith seeking understanding, and wrote some of his deepest thought in the form of prayer. As archbishop of Canterbury he went twice into exile for the freedom of the Church, and he died in 1109.',
    es: 'Anselmo, nacido en Aosta, en los Alpes, fue monje y abad muy querido de Bec, en Normandía. Describió su tarea como la fe que busca entender, y escribió en forma de oración algunas de sus páginas más hondas. Como arzobispo de Canterbury sufrió dos destierros por la libertad de la Iglesia, y murió en 1109.',
  },
  george_of_lydda_martyr: {
    en: 'George was martyred about the beginning of the fourth century, and has been honored since ancient times at Lydda in the Holy Land. Tradition remembers him as a soldier who would not deny Christ. The much later tale of the dragon pictures what his death proclaims, that faith overcomes evil.',
    es: 'Jorge murió mártir hacia comienzos del siglo IV y es venerado desde antiguo en Lida, en Tierra Santa. La tradición lo recuerda como un soldado que no quiso negar a Cristo. El relato del dragón, muy posterior, pinta lo que su muerte proclama: que la fe vence al mal.',
  },
  adalbert_of_prague_bishop: {
    en: 'Adalbert became bishop of Prague while still young, and met such resistance that he twice withdrew to live as a monk in Rome. He then set out to bring the Gospel to the Prussians on the Baltic coast, where he was killed in 997. Czechs, Poles and Hungarians all honor him as a father in the faith.',
    es: 'Adalberto fue obispo de Praga siendo aún joven, y encontró tanta resistencia que dos veces se retiró a Roma para vivir como monje. Partió después a evangelizar a los prusianos de la costa del Báltico, donde lo mataron en el año 997. Checos, polacos y húngaros lo honran como padre en la fe.',
  },
  fidelis_of_sigmaringen_priest: {
    en: 'Fidelis was a German lawyer, known as the advocate of the poor, who left the courts to become a Capuchin priest. He nursed the sick in an epidemic and was sent to preach the Catholic faith in Switzerland, in a time of bitter division. He was killed there in 1622, faithful as his name.',
    es: 'Fidel fue un jurista alemán, conocido como el abogado de los pobres, que dejó los tribunales para ser sacerdote capuchino. Cuidó a los enfermos durante una epidemia y fue enviado a predicar la fe católica en Suiza, en tiempos de amarga división. Allí lo mataron en 1622, fiel como su nombre.',
  },
  mark_evangelist: {
    en: 'Mark, in whose mother’s house the first Christians of Jerusalem met to pray, traveled with Paul and Barnabas, and Peter called him his son. Ancient tradition says that his Gospel, the shortest of the four, sets down Peter’s preaching, and that he founded the Church of Alexandria. His symbol is the winged lion.',
    es: 'Marcos, en casa de cuya madre se reunían a orar los primeros cristianos de Jerusalén, viajó con Pablo y Bernabé, y Pedro lo llamó hijo suyo. Según una antigua tradición, su Evangelio, el más breve de los cuatro, recoge la predicación de Pedro, y él fundó la Iglesia de Alejandría. Su símbolo es el león alado.',
  },
  peter_chanel_priest: {
    en: 'Peter Chanel, a French Marist, worked for three years on the Pacific island of Futuna with great kindness and little success. When the chief’s own son asked for baptism, Peter was clubbed to death, in 1841. Within a few years nearly the whole island was Catholic, and he is honored as the first martyr of Oceania.',
    es: 'Pedro Chanel, marista francés, trabajó tres años en la isla de Futuna, en el Pacífico, con mucha bondad y poco fruto. Cuando el hijo del jefe pidió el bautismo, a Pedro lo mataron a golpes, en 1841. Pocos años después casi toda la isla era católica, y se le honra como primer mártir de Oceanía.',
  },
  louis_grignion_de_montfort_priest: {
    en: 'Louis de Montfort walked the roads of western France, preaching missions to the poor and teaching them hymns and the Rosary. His True Devotion to Mary shows how to belong wholly to Jesus through his mother, and gave Saint John Paul II his motto, Totus tuus. He died in 1716, at forty-three.',
    es: 'Luis María de Montfort recorrió a pie el oeste de Francia, predicando misiones a los pobres y enseñándoles cantos y el Rosario. Su Tratado de la verdadera devoción muestra cómo ser todo de Jesús por medio de María, y dio a san Juan Pablo II su lema, Totus tuus. Murió en 1716, a los cuarenta y tres años.',
  },
  catherine_of_siena_virgin: {
    en: 'Catherine, a dyer’s daughter of Siena, was a lay Dominican whom prayer sent out to nurse the sick and make peace between cities. She wrote boldly to rulers and urged Pope Gregory XI to return from Avignon to Rome. She died in 1380, at thirty-three, and is a Doctor of the Church and a patron of Europe.',
    es: 'Catalina, hija de un tintorero de Siena, fue una laica dominica a quien la oración llevó a cuidar enfermos y a poner paz entre ciudades. Escribió con valentía a los gobernantes e instó al papa Gregorio XI a volver de Aviñón a Roma. Murió en 1380, a los treinta y tres años, y es doctora de la Iglesia y patrona de Europa.',
  },
  pius_v_pope: {
    en: 'Pius V was a Dominican of humble birth who kept a friar’s simple ways when he became pope in 1566. He carried out the reforms of the Council of Trent, giving the Church a catechism, a breviary and a missal that served for centuries. He loved the Rosary, and called Christians to pray it in time of danger.',
    es: 'Pío V fue un dominico de origen humilde que conservó su sencillez de fraile al ser elegido papa en 1566. Llevó a la práctica las reformas del Concilio de Trento y dio a la Iglesia un catecismo, un breviario y un misal que sirvieron durante siglos. Amaba el Rosario y pidió a los cristianos rezarlo en la hora del peligro.',
  },
};
