export const may = {
  joseph_the_worker: {
    en: 'Joseph supported his family by the work of his hands, and Jesus was known in Nazareth as the carpenter’s son. Pope Pius XII established this feast in 1955, on the day when much of the world honors labor. It recalls the dignity of every worker, and that ordinary work can be offered to God.',
    es: 'José sostuvo a su familia con el trabajo de sus manos, y a Jesús lo conocían en Nazaret como el hijo del carpintero. El papa Pío XII instituyó esta fiesta en 1955, en el día en que gran parte del mundo honra el trabajo. Nos recuerda la dignidad de todo trabajador y que la labor de cada día puede ofrecerse a Dios.',
  },
  athanasius_of_alexandria_bishop: {
    en: 'Athanasius attended the Council of Nicaea as a young deacon, and spent his life defending its faith that Jesus is true God. In forty-five years as bishop of Alexandria he was exiled five times and never gave way. He died among his own people in 373, having taught that the Son of God became man so that we might share God’s life.',
    es: 'Atanasio asistió al Concilio de Nicea siendo un joven diácono y pasó la vida defendiendo que Jesús es verdadero Dios. En cuarenta y cinco años como obispo de Alejandría fue desterrado cinco veces, y nunca cedió. Murió entre los suyos en el año 373, tras enseñar que el Hijo de Dios se hizo hombre para darnos parte en la vida divina.',
  },
  philip_and_james_apostles: {
    en: 'Philip, from Bethsaida, brought Nathanael to Jesus with the words “Come and see,” and at the Last Supper asked to be shown the Father. James, the son of Alphaeus, is identified by Western tradition with the James who led the Church in Jerusalem. The two apostles share a feast because their relics were placed together in one church in Rome.',
    es: 'Felipe, de Betsaida, llevó a Natanael hasta Jesús diciéndole «Ven y verás», y en la Última Cena pidió ver al Padre. A Santiago, hijo de Alfeo, la tradición occidental lo identifica con el que dirigió la Iglesia de Jerusalén. Los dos apóstoles comparten fiesta porque sus reliquias fueron depositadas juntas en una iglesia de Roma.',
  },
  john_of_avila_priest: {
    en: 'John of Ávila gave his inheritance to the poor and hoped to sail for Mexico, but was asked to stay and preach in Andalusia. He founded schools, formed priests and counseled saints, among them Teresa of Jesus and John of God. He died in 1569, and is a Doctor of the Church and the patron of Spain’s diocesan clergy.',
    es: 'Juan de Ávila repartió su herencia entre los pobres y quiso embarcarse hacia México, pero le pidieron quedarse a predicar en Andalucía. Fundó colegios, formó sacerdotes y aconsejó a santos como Teresa de Jesús y Juan de Dios. Murió en 1569, y es doctor de la Iglesia y patrono del clero secular español.',
  },
  damien_de_veuster_priest: {
    en: 'Damien, a Belgian priest of the Sacred Hearts, volunteered in 1873 to live among the people banished to Molokai, in Hawaii, because they had leprosy. He dressed their wounds, built their houses and their coffins, and gave them back their dignity. He caught the disease himself, and died among them in 1889.',
    es: 'Damián, sacerdote belga de los Sagrados Corazones, se ofreció en 1873 para vivir entre los enfermos de lepra desterrados en Molokai, Hawái. Curó sus llagas, construyó sus casas y sus ataúdes, y les devolvió la dignidad. Contrajo él mismo la enfermedad y murió entre ellos en 1889.',
  },
  nereus_of_terracina_and_achilleus_of_terracina_martyrs: {
    en: 'Nereus and Achilleus were Roman soldiers who, out of fear, carried out a tyrant’s orders. The epitaph that Pope Damasus wrote for them tells how they came to believe, threw down their shields and weapons, and gladly confessed Christ. They were martyred, and buried in the catacomb of Domitilla.',
    es: 'Nereo y Aquileo eran soldados romanos que, por miedo, cumplían las órdenes de un tirano. El epitafio que les dedicó el papa Dámaso cuenta que llegaron a la fe, arrojaron escudos y armas y confesaron a Cristo con alegría. Murieron mártires y fueron sepultados en la catacumba de Domitila.',
  },
  pancras_of_rome_martyr: {
    en: 'Pancras was martyred in Rome, probably about 304, and a basilica stands over his grave on the Aurelian Way. Tradition says that he was an orphan from the East, newly baptized and only fourteen years old. He is a patron of the young and of those who keep their word.',
    es: 'Pancracio murió mártir en Roma, probablemente hacia el año 304, y sobre su tumba, en la vía Aurelia, se alza una basílica. Según la tradición, era un huérfano venido de Oriente, recién bautizado y de solo catorce años. Es patrono de los jóvenes y de quienes cumplen su palabra.',
  },
  matthias_apostle: {
    en: 'Matthias had followed Jesus from the baptism of John until the Ascension. When the apostles sought someone to take the place of Judas as a witness to the Resurrection, they prayed and cast lots, and the lot fell to him. Scripture tells nothing more of this disciple, who was faithful long before he was noticed.',
    es: 'Matías había seguido a Jesús desde el bautismo de Juan hasta la Ascensión. Cuando los apóstoles buscaron quien ocupara el lugar de Judas como testigo de la Resurrección, oraron y echaron suertes, y la suerte cayó sobre él. Nada más dice la Escritura de este discípulo, que fue fiel mucho antes de que se fijaran en él.',
  },
  isidore_the_farmer: {
    en: 'Isidore was a hired farmhand near Madrid in the twelfth century, who began his day at church and shared his food with the poor. Tradition says that angels were seen plowing while he prayed. His wife, María de la Cabeza, is honored with him, and he is the patron of farmers and rural communities.',
    es: 'Isidro fue un jornalero del campo de Madrid, en el siglo XII, que empezaba el día en la iglesia y compartía su comida con los pobres. Cuenta la tradición que los ángeles araban mientras él rezaba. Con él se venera a su esposa, María de la Cabeza, y es patrono de los agricultores y de la gente del campo.',
  },
  john_i_pope: {
    en: 'John, a Tuscan, became pope in 523. The Arian king Theodoric sent him as an envoy to Constantinople, where he was received with such honor that the king grew suspicious. On his return he was held prisoner at Ravenna, and died there, worn out, in 526.',
    es: 'Juan, natural de Toscana, fue elegido papa en el año 523. El rey arriano Teodorico lo envió como embajador a Constantinopla, donde lo recibieron con tantos honores que el rey desconfió de él. A su regreso quedó preso en Rávena, y allí murió, agotado, en el 526.',
  },
  bernardine_of_siena_priest: {
    en: 'At twenty, Bernardine nursed the victims of plague in Siena’s hospital. As a Franciscan he walked all over Italy, preaching to packed squares and urging feuding towns to replace their party emblems with the holy name of Jesus. He died in 1444, and the letters IHS that he held up are still seen over many doors.',
    es: 'A los veinte años, Bernardino cuidó a los apestados en el hospital de Siena. Ya franciscano, recorrió Italia a pie, predicando en plazas repletas y pidiendo a los bandos enemigos que cambiaran sus emblemas por el santo nombre de Jesús. Murió en 1444, y las letras IHS que él mostraba se ven aún sobre muchas puertas.',
  },
  christopher_magallanes_priest_and_companions_martyrs: {
    en: 'These twenty-two priests and three laymen were killed in Mexico between 1915 and 1937, in the years when the Church was persecuted. Christopher Magallanes, the pastor of Totatiche in Jalisco, had opened a seminary and had spoken against armed revolt. Before he was shot in 1927, he forgave his executioners and prayed that his blood would bring peace to a divided Mexico.',
    es: 'Estos veintidós sacerdotes y tres laicos fueron asesinados en México entre 1915 y 1937, en los años de la persecución religiosa. Cristóbal Magallanes, párroco de Totatiche, Jalisco, había abierto un seminario y se había opuesto a la rebelión armada. Antes de ser fusilado, en 1927, perdonó a sus verdugos y pidió que su sangre sirviera para la paz de los mexicanos.',
  },
  rita_of_cascia_religious: {
    en: 'Rita was a wife and mother in Umbria who forgave her husband’s murderers and worked to end the feud. After her two sons died she became an Augustinian nun at Cascia, where, tradition says, she bore on her forehead a wound from Christ’s crown of thorns. She died in the middle of the fifteenth century, and is loved as the saint of impossible causes.',
    es: 'Rita fue una esposa y madre de Umbría que perdonó a los asesinos de su marido y trabajó por reconciliar a las familias. Al morir sus dos hijos se hizo agustina en Casia, donde, según la tradición, llevó en la frente una herida de la corona de espinas. Murió a mediados del siglo XV, y el pueblo la quiere como abogada de los imposibles.',
  },
  bede_the_venerable_priest: {
    en: 'Bede was brought to the monastery at seven and spent his life at Wearmouth and Jarrow, in the north of England. His delight, he said, was always to learn, to teach and to write, and he left commentaries on Scripture and a great history of the English Church. He died in 735, singing the Glory Be.',
    es: 'Beda llegó al monasterio a los siete años y pasó la vida en Wearmouth y Jarrow, en el norte de Inglaterra. Decía que su gozo había sido siempre aprender, enseñar y escribir, y dejó comentarios a la Escritura y una gran historia de la Iglesia inglesa. Murió en el año 735, cantando el Gloria al Padre.',
  },
  gregory_vii_pope: {
    en: 'The monk Hildebrand served several popes before he was himself elected in 1073, as Gregory VII. He fought the buying of Church offices and the claim of rulers to appoint bishops, which set him against the emperor Henry IV. Driven from Rome, he died in exile at Salerno in 1085, but his reform outlived him.',
    es: 'El monje Hildebrando sirvió a varios papas antes de ser elegido él mismo, en 1073, con el nombre de Gregorio VII. Combatió la compra de cargos eclesiásticos y la pretensión de los reyes de nombrar obispos, lo que lo enfrentó al emperador Enrique IV. Murió desterrado en Salerno en 1085, pero su reforma le sobrevivió.',
  },
  mary_magdalene_de_pazzi_virgin: {
    en: 'Born to a noble family of Florence, Mary Magdalene de’ Pazzi entered Carmel at sixteen. She knew both great graces in prayer and five years of darkness, and offered it all for the renewal of the Church. She died in 1607, and her sisters remembered her longing that Love should be loved.',
    es: 'Nacida en una familia noble de Florencia, María Magdalena de Pazzi entró en el Carmelo a los dieciséis años. Conoció grandes gracias en la oración y también cinco años de oscuridad, y todo lo ofreció por la renovación de la Iglesia. Murió en 1607, y sus hermanas recordaban su anhelo de que el Amor fuera amado.',
  },
  philip_neri_priest: {
    en: 'Philip Neri came from Florence to Rome as a young man and won the city for God by friendship and good humor. He cared for pilgrims, spent long hours hearing confessions, and gathered people for prayer, talk and music in what became the Oratory. He died in 1595, and is remembered as the saint of joy.',
    es: 'Felipe Neri llegó joven de Florencia a Roma y ganó la ciudad para Dios con su amistad y su buen humor. Atendía a los peregrinos, pasaba largas horas confesando y reunía a la gente para orar, conversar y cantar en lo que llegó a ser el Oratorio. Murió en 1595, y se le recuerda como el santo de la alegría.',
  },
  augustine_of_canterbury_bishop: {
    en: 'Augustine was prior of a monastery in Rome when Pope Gregory the Great sent him, with some forty companions, to preach to the English. They lost heart on the way, but went on at Gregory’s urging and landed in Kent in 597. King Ethelbert and thousands of his people were baptized, and Augustine became the first archbishop of Canterbury.',
    es: 'Agustín era prior de un monasterio de Roma cuando el papa Gregorio Magno lo envió, con unos cuarenta compañeros, a evangelizar a los ingleses. Se desanimaron por el camino, pero siguieron adelante, alentados por Gregorio, y llegaron a Kent en el año 597. El rey Etelberto y miles de los suyos se bautizaron, y Agustín fue el primer arzobispo de Canterbury.',
  },
  paul_vi_pope: {
    en: 'Giovanni Battista Montini became Pope Paul VI in 1963, guided the Second Vatican Council to its close and patiently carried out its reforms. He traveled as a pilgrim to every inhabited continent, embraced the Patriarch of Constantinople, and spoke up for peace, the poor and the gift of human life. He died in 1978, and his feast is the day of his ordination as a priest.',
    es: 'Juan Bautista Montini, elegido papa en 1963 con el nombre de Pablo VI, llevó a término el Concilio Vaticano II y aplicó con paciencia sus reformas. Peregrinó a los cinco continentes, abrazó al patriarca de Constantinopla y alzó la voz por la paz, por los pobres y por el don de la vida humana. Murió en 1978, y su fiesta es el día de su ordenación sacerdotal.',
  },
};
