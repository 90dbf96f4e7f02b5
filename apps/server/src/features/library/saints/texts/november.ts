export const november = {
  martin_de_porres_religious: {
    en: 'Martin, the son of a Spanish gentleman and a freed Black woman, grew up poor and slighted in Lima and learned the trade of a barber-surgeon. As a Dominican brother he swept the floors, nursed the sick of every race, fed the hungry and cared even for stray animals. He died in 1639, loved by the whole city, and is a patron of social justice.',
    es: 'Martín, hijo de un caballero español y de una mujer negra liberta, creció pobre y despreciado en Lima y aprendió el oficio de barbero y cirujano. Como hermano dominico barría el convento, curaba a enfermos de toda raza, alimentaba a los hambrientos y cuidaba hasta de los animales. Murió en 1639, querido por toda la ciudad, y es patrono de la justicia social.',
  },
  charles_borromeo_bishop: {
    en: 'Charles Borromeo, made a cardinal at twenty-one by his uncle the pope, helped to bring the Council of Trent to its close. As archbishop of Milan he lived its reforms, founding seminaries and catechism schools, and in the plague of 1576 he stayed to feed and tend his people. He died in 1584, at forty-six.',
    es: 'Carlos Borromeo, nombrado cardenal a los veintiún años por su tío el papa, ayudó a llevar a término el Concilio de Trento. Como arzobispo de Milán vivió sus reformas, fundó seminarios y escuelas de catecismo y, en la peste de 1576, se quedó para alimentar y atender a su pueblo. Murió en 1584, a los cuarenta y seis años.',
  },
  leo_i_the_great_pope: {
    en: 'Leo was pope from 440 to 461, as the Western empire crumbled, and he went out in person to persuade Attila the Hun to turn back. His letter on Christ, true God and true man, was acclaimed by the Council of Chalcedon as the voice of Peter. Each Christmas the Church still reads his call to Christians to remember their dignity.',
    es: 'León fue papa del año 440 al 461, cuando se desmoronaba el Imperio de Occidente, y salió en persona a convencer a Atila de que se retirara. Su carta sobre Cristo, verdadero Dios y verdadero hombre, fue aclamada en el Concilio de Calcedonia como la voz de Pedro. Cada Navidad la Iglesia vuelve a leer su llamado a que el cristiano reconozca su dignidad.',
  },
  martin_of_tours_bishop: {
    en: 'Martin was a young Roman soldier, not yet baptized, when he cut his cloak in two for a freezing beggar; that night, his biographer tells, he saw Christ wearing it. He became a monk and then bishop of Tours, and carried the Gospel through the countryside of Gaul. He died in 397, and was one of the first to be honored as a saint without being a martyr.',
    es: 'Martín era un joven soldado romano, aún sin bautizar, cuando partió su capa con un mendigo aterido; esa noche, cuenta su biógrafo, vio a Cristo vestido con ella. Fue monje y luego obispo de Tours, y llevó el Evangelio por los campos de la Galia. Murió en el año 397 y fue de los primeros en ser venerado como santo sin ser mártir.',
  },
  josaphat_kuntsevych_bishop: {
    en: 'Josaphat, born to an Orthodox family in what is now Ukraine, became a Basilian monk and archbishop of Polotsk. He loved the Byzantine liturgy, and gave his life to the cause of communion between Eastern Christians and Rome. He was killed by a mob at Vitebsk in 1623, and is invoked for the unity of the Church.',
    es: 'Josafat, nacido en una familia ortodoxa de la actual Ucrania, fue monje basilio y arzobispo de Pólotsk. Amaba la liturgia bizantina y entregó su vida a la comunión de los cristianos de Oriente con Roma. Una turba lo mató en Vítebsk en 1623, y se le invoca por la unidad de la Iglesia.',
  },
  frances_xavier_cabrini_virgin: {
    en: 'Frances Cabrini dreamed of the missions in China, but Pope Leo XIII sent her west, to the Italian immigrants of America. Frail and afraid of water, she crossed the ocean again and again, and founded sixty-seven schools, hospitals and orphanages. She died in Chicago in 1917, and is the first United States citizen to be canonized and the patron of immigrants.',
    es: 'Francisca Cabrini soñaba con las misiones de China, pero el papa León XIII la envió a Occidente, con los inmigrantes italianos de América. Frágil y temerosa del agua, cruzó el océano una y otra vez y fundó sesenta y siete escuelas, hospitales y orfanatos. Murió en Chicago en 1917, y es la primera ciudadana estadounidense canonizada y la patrona de los inmigrantes.',
  },
  albert_the_great_bishop: {
    en: 'Albert, a German Dominican, studied everything from stones, plants and stars to philosophy and Scripture, sure that all truth comes from God. He taught in Paris and Cologne, where he recognized the genius of his quiet pupil Thomas Aquinas, and was briefly bishop of Regensburg. He died in 1280, and is the patron of scientists.',
    es: 'Alberto, dominico alemán, lo estudió todo, desde las piedras, las plantas y los astros hasta la filosofía y la Escritura, seguro de que toda verdad viene de Dios. Enseñó en París y en Colonia, supo ver el genio de su callado alumno Tomás de Aquino y fue por breve tiempo obispo de Ratisbona. Murió en 1280 y es patrono de los científicos.',
  },
  margaret_of_scotland: {
    en: 'Margaret, an English princess born in exile in Hungary, found refuge in Scotland and married King Malcolm III. She raised eight children, worked for the renewal of the Church, and served orphans and the poor before she sat down to eat. She died in Edinburgh in 1093, and is a patron of Scotland.',
    es: 'Margarita, princesa inglesa nacida en el destierro, en Hungría, halló refugio en Escocia y se casó con el rey Malcolm III. Crio a ocho hijos, trabajó por la renovación de la Iglesia y servía a los huérfanos y a los pobres antes de sentarse a comer. Murió en Edimburgo en 1093 y es patrona de Escocia.',
  },
  gertrude_the_great_virgin: {
    en: 'Gertrude was brought as a small child to the monastery of Helfta, in Germany, and grew up a brilliant student. At twenty-five an encounter with Christ turned her from love of learning to love of him, and her writings, steeped in the liturgy, are among the first to dwell on his Sacred Heart. She died about 1302.',
    es: 'Gertrudis llegó muy niña al monasterio de Helfta, en Alemania, y fue una alumna brillante. A los veinticinco años, un encuentro con Cristo la hizo pasar del amor al estudio al amor a él, y sus escritos, empapados de liturgia, son de los primeros en contemplar su Sagrado Corazón. Murió hacia 1302.',
  },
  elizabeth_of_hungary_religious: {
    en: 'Elizabeth, a daughter of the king of Hungary, was happily married to Louis of Thuringia, who supported her generosity to the hungry. Widowed at twenty with three children, she embraced the poverty of Saint Francis and built a hospital at Marburg, where she nursed the sick herself. She died in 1231, at twenty-four.',
    es: 'Isabel, hija del rey de Hungría, vivió un matrimonio feliz con Luis de Turingia, que apoyaba su generosidad con los hambrientos. Viuda a los veinte años y con tres hijos, abrazó la pobreza de san Francisco y levantó un hospital en Marburgo, donde ella misma cuidaba a los enfermos. Murió en 1231, a los veinticuatro años.',
  },
  rose_philippine_duchesne_virgin: {
    en: 'Philippine Duchesne, a French Religious of the Sacred Heart, came to Missouri in 1818 and opened a free school in a log cabin. She was over seventy when her lifelong wish was granted and she went to live among the Potawatomi in Kansas. She could not learn their language, but they named her the Woman Who Prays Always.',
    es: 'Filipina Duchesne, religiosa francesa del Sagrado Corazón, llegó a Misuri en 1818 y abrió una escuela gratuita en una cabaña de troncos. Tenía más de setenta años cuando se cumplió el deseo de su vida y fue a vivir entre los potawatomi de Kansas. No logró aprender su lengua, pero ellos la llamaron «la mujer que siempre reza».',
  },
  cecilia_of_rome_virgin: {
    en: 'Cecilia has been honored in Rome since ancient times, at her basilica in Trastevere and in the Roman Canon of the Mass. Tradition tells that she led her husband Valerian to Christ and followed him in martyrdom. Because it says that on her wedding day she sang to God in her heart, she is the patron of musicians.',
    es: 'Cecilia es venerada en Roma desde antiguo, en su basílica del Trastévere y en el Canon Romano de la Misa. Cuenta la tradición que llevó a Cristo a su esposo Valeriano y lo siguió en el martirio. Como se dice que el día de su boda cantaba a Dios en su corazón, es la patrona de los músicos.',
  },
  clement_i_pope: {
    en: 'Clement led the Church of Rome at the end of the first century, and Saint Irenaeus says that he had known the apostles. His letter to the divided Christians of Corinth, pleading for humility and peace, is one of the oldest Christian writings outside the Bible. Tradition says that he was martyred by being thrown into the sea with an anchor.',
    es: 'Clemente guio a la Iglesia de Roma a fines del siglo I, y san Ireneo dice que había conocido a los apóstoles. Su carta a los cristianos divididos de Corinto, en la que pide humildad y paz, es uno de los escritos cristianos más antiguos fuera de la Biblia. Según la tradición, murió mártir, arrojado al mar con un ancla.',
  },
  columban_of_luxeuil_abbot: {
    en: 'Columban left the Irish monastery of Bangor with twelve companions to be a pilgrim for Christ. He founded Luxeuil and other monasteries in Gaul, helped to spread the practice of private confession, and was expelled for rebuking a king. He crossed the Alps in old age, and died in 615 at Bobbio, his last foundation.',
    es: 'Columbano dejó el monasterio irlandés de Bangor con doce compañeros para hacerse peregrino por Cristo. Fundó Luxeuil y otros monasterios en la Galia, ayudó a difundir la confesión privada y fue expulsado por reprender a un rey. Ya anciano cruzó los Alpes, y murió en el año 615 en Bobbio, su última fundación.',
  },
  miguel_agustin_pro_priest: {
    en: 'Miguel Pro, a Jesuit known for his jokes, returned to Mexico in 1926, just as priests were forced into hiding. In one disguise after another he brought the sacraments and food to the people of Mexico City. Falsely accused of a plot and shot without trial in 1927, he died with his arms spread in a cross, saying, “Long live Christ the King!”',
    es: 'Miguel Pro, jesuita famoso por sus bromas, volvió a México en 1926, justo cuando los sacerdotes tenían que esconderse. Con un disfraz tras otro llevaba los sacramentos y alimentos a la gente de la capital. Acusado falsamente de un atentado y fusilado sin juicio en 1927, murió con los brazos en cruz, diciendo: «¡Viva Cristo Rey!».',
  },
  andrew_dung_lac_priest_and_companions_martyrs: {
    en: 'Andrew Dũng-Lạc, born to a poor family, became a catechist and then a parish priest, and was beheaded at Hanoi in 1839. He is one of 117 martyrs of Vietnam canonized in 1988: Vietnamese priests and lay people, and missionaries from Spain and France. They stand for many thousands who would not trample on the cross.',
    es: 'Andrés Dung-Lac, nacido en una familia pobre, fue catequista y luego párroco, y murió decapitado en Hanói en 1839. Es uno de los 117 mártires de Vietnam canonizados en 1988: sacerdotes y laicos vietnamitas y misioneros de España y de Francia. Representan a muchos miles que no quisieron pisotear la cruz.',
  },
  catherine_of_alexandria_virgin: {
    en: 'What we know of Catherine comes from tradition, which tells of a learned young woman of Alexandria martyred early in the fourth century. It says that she won over the philosophers sent to refute her, and that the wheel meant for her torture broke apart. The ancient monastery at Mount Sinai bears her name, and she is a patron of philosophers and students.',
    es: 'Lo que sabemos de Catalina viene de la tradición, que habla de una joven sabia de Alejandría martirizada a comienzos del siglo IV. Cuenta que convenció a los filósofos enviados a refutarla y que la rueda preparada para su tormento se hizo pedazos. El antiguo monasterio del Sinaí lleva su nombre, y es patrona de filósofos y estudiantes.',
  },
  andrew_apostle: {
    en: 'Andrew, a fisherman and a disciple of John the Baptist, was one of the first to follow Jesus, and went at once to fetch his brother Simon Peter. It was he, too, who pointed out the boy with five loaves and two fish. Tradition says that he preached in Greece and died at Patras on a cross shaped like an X.',
    es: 'Andrés, pescador y discípulo de Juan el Bautista, fue de los primeros en seguir a Jesús, y enseguida fue a buscar a su hermano Simón Pedro. Fue también él quien señaló al muchacho de los cinco panes y los dos peces. Según la tradición, predicó en Grecia y murió en Patras, en una cruz en forma de aspa.',
  },
};
