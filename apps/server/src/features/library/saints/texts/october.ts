export const october = {
  therese_of_the_child_jesus_and_the_holy_face_of_lisieux_virgin: {
    en: 'Thérèse entered the Carmel of Lisieux at fifteen and died there of tuberculosis in 1897, at twenty-four. Her Story of a Soul teaches a little way of trusting God like a child and doing small things with love. She promised to spend her heaven doing good on earth, and is a patron of the missions and a Doctor of the Church.',
    es: 'Teresita entró en el Carmelo de Lisieux a los quince años y allí murió de tuberculosis en 1897, a los veinticuatro. Su Historia de un alma enseña un caminito: confiar en Dios como un niño y hacer con amor las cosas pequeñas. Prometió pasar su cielo haciendo el bien en la tierra, y es patrona de las misiones y doctora de la Iglesia.',
  },
  francis_of_assisi: {
    en: 'Francis, the carefree son of a cloth merchant of Assisi, found Christ among lepers and gave up everything to live the Gospel in poverty and joy. Thousands followed him, and he called the sun, the water and every creature his brothers and sisters. Marked with the wounds of the Crucified, he died in 1226.',
    es: 'Francisco, el alegre hijo de un comerciante de telas de Asís, encontró a Cristo entre los leprosos y lo dejó todo para vivir el Evangelio en pobreza y alegría. Miles lo siguieron, y él llamaba hermanos al sol, al agua y a todas las criaturas. Marcado con las llagas del Crucificado, murió en 1226.',
  },
  faustina_kowalska_virgin: {
    en: 'Faustina Kowalska was a Polish sister with little schooling, who worked as a cook, gardener and doorkeeper. Her Diary records how Jesus asked her to tell the world of his mercy, through the chaplet, a feast and an image with the words “Jesus, I trust in you.” She died in Kraków in 1938, at thirty-three, and was canonized in 2000.',
    es: 'Faustina Kowalska fue una religiosa polaca de pocos estudios, que trabajó como cocinera, jardinera y portera. Su Diario cuenta cómo Jesús le pidió anunciar al mundo su misericordia por medio de la coronilla, de una fiesta y de una imagen con las palabras «Jesús, en ti confío». Murió en Cracovia en 1938, a los treinta y tres años, y fue canonizada en el 2000.',
  },
  francis_xavier_seelos_priest: {
    en: 'Francis Xavier Seelos left Bavaria to serve immigrants in the United States as a Redemptorist, and worked in Pittsburgh beside Saint John Neumann. He was so cheerful and kind that people waited hours at his confessional. He died of yellow fever in New Orleans in 1867, after visiting those who were sick with it.',
    es: 'Francisco Javier Seelos dejó Baviera para servir como redentorista a los inmigrantes de los Estados Unidos, y trabajó en Pittsburgh junto a san Juan Neumann. Era tan alegre y bondadoso que la gente esperaba horas ante su confesionario. Murió de fiebre amarilla en Nueva Orleans en 1867, después de visitar a quienes la padecían.',
  },
  bruno_of_cologne_priest: {
    en: 'Bruno, born in Cologne, was a celebrated teacher at Reims who longed for God alone. In 1084 he went with six companions into the mountains of the Chartreuse, and their life of silence and prayer became the Carthusian order. Called to Rome by a pope who had been his pupil, he soon returned to solitude, and died in Calabria in 1101.',
    es: 'Bruno, nacido en Colonia, era un célebre maestro de Reims que solo anhelaba a Dios. En 1084 se internó con seis compañeros en las montañas de la Chartreuse, y de su vida de silencio y oración nació la Cartuja. Llamado a Roma por un papa que había sido su alumno, pronto volvió a la soledad, y murió en Calabria en 1101.',
  },
  marie_rose_durocher_virgin: {
    en: 'Eulalie Durocher, thought too frail for the convent, kept house for her brother’s parish in Quebec and saw how few country girls could go to school. In 1843 she founded the Sisters of the Holy Names of Jesus and Mary to teach them, taking the name Marie Rose. She died six years later, on her thirty-eighth birthday, and her sisters soon carried the work to the United States.',
    es: 'Eulalia Durocher, a quien creían demasiado frágil para el convento, atendía la casa parroquial de su hermano en Quebec y veía qué pocas niñas del campo podían estudiar. En 1843 fundó para ellas las Hermanas de los Santos Nombres de Jesús y María, y tomó el nombre de María Rosa. Murió seis años después, el día en que cumplía treinta y ocho, y sus hermanas pronto llevaron la obra a los Estados Unidos.',
  },
  denis_of_paris_bishop_and_companions_martyrs: {
    en: 'Denis is honored as the first bishop of Paris, sent to preach in Gaul in the third century and beheaded for the faith. Tradition gives him two companions, the priest Rusticus and the deacon Eleutherius, and places their death on Montmartre. Over his grave rose the abbey where the kings of France were buried.',
    es: 'Dionisio es venerado como primer obispo de París, enviado a predicar en la Galia en el siglo III y decapitado por la fe. La tradición le da dos compañeros, el sacerdote Rústico y el diácono Eleuterio, y sitúa su muerte en Montmartre. Sobre su tumba se alzó la abadía donde fueron sepultados los reyes de Francia.',
  },
  john_leonardi_priest: {
    en: 'John Leonardi trained as a pharmacist in Lucca before he became a priest and gave himself to teaching children the faith. He founded the Clerks Regular of the Mother of God, and helped to plan a college in Rome for missionaries. He died there in 1609, having offered Christ to everyone as the medicine that the Church most needed.',
    es: 'Juan Leonardi se formó como farmacéutico en Lucca antes de ser sacerdote y dedicarse a enseñar la fe a los niños. Fundó los Clérigos Regulares de la Madre de Dios y ayudó a proyectar en Roma un colegio para misioneros. Allí murió en 1609, tras ofrecer a todos a Cristo como la medicina que más necesitaba la Iglesia.',
  },
  john_henry_newman_priest: {
    en: 'John Henry Newman was the best-known Anglican preacher in Oxford when his study of the early Church led him, at great cost, to become a Catholic in 1845. As an Oratorian in Birmingham he served the poor and wrote on conscience, education and the growth of doctrine. He died a cardinal in 1890, and his motto was “Heart speaks to heart.”',
    es: 'Juan Enrique Newman era el predicador anglicano más conocido de Oxford cuando el estudio de la Iglesia antigua lo llevó, con gran sacrificio, a hacerse católico en 1845. Como oratoriano en Birmingham sirvió a los pobres y escribió sobre la conciencia, la educación y el desarrollo de la doctrina. Murió siendo cardenal, en 1890, y su lema era «El corazón habla al corazón».',
  },
  john_xxiii_pope: {
    en: 'Angelo Roncalli, a son of Italian sharecroppers, served as the pope’s envoy in Bulgaria, Turkey and France, and helped Jews to escape during the Second World War. Elected pope in 1958, he won the world by his warmth and pleaded for peace on earth. His feast falls on the day in 1962 when he opened the Second Vatican Council.',
    es: 'Ángel Roncalli, hijo de campesinos italianos, representó al papa en Bulgaria, Turquía y Francia, y ayudó a escapar a muchos judíos durante la Segunda Guerra Mundial. Elegido papa en 1958, se ganó al mundo con su bondad y abogó por la paz en la tierra. Su fiesta cae el día en que, en 1962, inauguró el Concilio Vaticano II.',
  },
  callistus_i_pope: {
    en: 'Callistus had been a slave and a convict in the mines before he became a deacon, in charge of the Roman cemetery that still bears his name. Elected pope about 217, he was fiercely criticized for welcoming back grave sinners who repented. He died about 222, and Rome has honored him as a martyr from early times.',
    es: 'Calixto había sido esclavo y condenado a las minas antes de ser diácono y encargado del cementerio romano que aún lleva su nombre. Elegido papa hacia el año 217, recibió duras críticas por acoger de nuevo a los grandes pecadores arrepentidos. Murió hacia el 222, y Roma lo venera como mártir desde antiguo.',
  },
  teresa_of_jesus_of_avila_virgin: {
    en: 'Teresa had been a Carmelite at Ávila for nearly twenty years when an image of the wounded Christ moved her to give herself wholly to him. With courage and good humor she founded reformed convents across Spain, and in her books she taught that prayer is friendship with the one who we know loves us. She died in 1582, and was the first woman to be named a Doctor of the Church.',
    es: 'Teresa llevaba casi veinte años de carmelita en Ávila cuando una imagen de Cristo llagado la movió a entregarse del todo. Con valentía y buen humor fundó conventos reformados por toda España, y en sus libros enseñó que orar es tratar de amistad con quien sabemos nos ama. Murió en 1582 y fue la primera mujer declarada doctora de la Iglesia.',
  },
  hedwig_of_silesia_religious: {
    en: 'Hedwig, born in Bavaria, was duchess of Silesia and the mother of seven children, nearly all of whom she outlived. She founded hospitals and monasteries, pleaded for prisoners and debtors, and served the poor with her own hands. She spent her widowhood with the Cistercian nuns of Trzebnica, and died in 1243.',
    es: 'Eduviges, nacida en Baviera, fue duquesa de Silesia y madre de siete hijos, a casi todos los cuales vio morir. Fundó hospitales y monasterios, intercedió por presos y deudores y sirvió a los pobres con sus propias manos. Pasó su viudez con las monjas cistercienses de Trzebnica y murió en 1243.',
  },
  margaret_mary_alacoque_virgin: {
    en: 'Margaret Mary was a Visitation nun at Paray-le-Monial, in France, to whom Jesus showed his Heart, burning with love and so little loved in return. She was doubted at first, but with the help of Saint Claude La Colombière she made the message known. She died in 1690, and the First Fridays and the Holy Hour spread from her witness.',
    es: 'Margarita María fue una religiosa de la Visitación de Paray-le-Monial, en Francia, a quien Jesús mostró su Corazón, ardiente de amor y tan poco correspondido. Al principio no le creyeron, pero con la ayuda de san Claudio de la Colombière dio a conocer el mensaje. Murió en 1690, y de su testimonio se extendieron los primeros viernes y la Hora Santa.',
  },
  ignatius_of_antioch_bishop: {
    en: 'Ignatius, bishop of Antioch, was taken in chains to Rome early in the second century, to be thrown to the beasts. On the way he wrote seven letters, urging Christians to stay united around their bishop and the Eucharist, and in them the words “Catholic Church” first appear. He called himself God’s wheat, to be ground into the pure bread of Christ.',
    es: 'Ignacio, obispo de Antioquía, fue llevado encadenado a Roma a comienzos del siglo II para ser echado a las fieras. Por el camino escribió siete cartas, en las que pide a los cristianos unidad en torno al obispo y a la Eucaristía, y donde aparece por primera vez la expresión «Iglesia católica». Se llamaba a sí mismo trigo de Dios, que había de ser molido para ser pan puro de Cristo.',
  },
  luke_evangelist: {
    en: 'Luke was the beloved physician who traveled with Saint Paul and stayed with him in prison. From early times he has been known as the author of the third Gospel and the Acts of the Apostles. To him we owe Mary’s Magnificat, the shepherds at Bethlehem, the good Samaritan and the prodigal son.',
    es: 'Lucas fue el médico querido que viajó con san Pablo y permaneció a su lado en la prisión. Desde antiguo se le reconoce como autor del tercer Evangelio y de los Hechos de los Apóstoles. A él le debemos el Magníficat de María, los pastores de Belén, el buen samaritano y el hijo pródigo.',
  },
  john_de_brebeuf_isaac_jogues_priests_and_companions_martyrs: {
    en: 'These eight Frenchmen, Jesuits and their helpers, brought the Gospel to the Huron people and were killed between 1642 and 1649 in what are now Ontario and New York. John de Brébeuf lived for many years among the Hurons and mastered their language. Isaac Jogues escaped to France after torture had maimed his hands, and asked to be sent back.',
    es: 'Estos ocho franceses, jesuitas y colaboradores suyos, llevaron el Evangelio al pueblo hurón y murieron entre 1642 y 1649 en lo que hoy es Ontario y Nueva York. Juan de Brébeuf vivió muchos años entre los hurones y llegó a dominar su lengua. Isaac Jogues escapó a Francia con las manos mutiladas por la tortura, y pidió volver.',
  },
  paul_of_the_cross_priest: {
    en: 'Paul Danei, born in northern Italy, saw in the Passion of Jesus the greatest work of God’s love. He preached it in parish missions for some forty years, guided many people by letter, and founded the Passionists to keep its memory alive. He died in Rome in 1775.',
    es: 'Pablo Danei, nacido en el norte de Italia, veía en la Pasión de Jesús la obra más grande del amor de Dios. La predicó en misiones populares durante unos cuarenta años, orientó a muchos por carta y fundó a los pasionistas para mantener viva su memoria. Murió en Roma en 1775.',
  },
  john_paul_ii_pope: {
    en: 'Karol Wojtyła worked in a quarry and studied for the priesthood in secret while Poland was under Nazi occupation. As pope from 1978 to 2005 he traveled the world, defended the dignity of every person, gathered the young and forgave the man who shot him. His feast is the day on which he began his ministry with the words “Do not be afraid!”',
    es: 'Karol Wojtyła trabajó en una cantera y se preparó en secreto para el sacerdocio durante la ocupación nazi de Polonia. Como papa, de 1978 a 2005, recorrió el mundo, defendió la dignidad de toda persona, convocó a los jóvenes y perdonó al hombre que le disparó. Su fiesta es el día en que inició su ministerio diciendo: «¡No tengan miedo!».',
  },
  john_of_capistrano_priest: {
    en: 'John was a lawyer and a magistrate of Perugia who rethought his life in prison and became a Franciscan. A friend of Saint Bernardine, he preached to vast crowds in Italy and central Europe and worked to reform his order. At seventy he rallied the defenders of Belgrade, and he died a few months later, in 1456.',
    es: 'Juan era jurista y magistrado de Perusa cuando, estando preso, repensó su vida y decidió hacerse franciscano. Amigo de san Bernardino, predicó a grandes multitudes en Italia y en Europa central y trabajó en la reforma de su orden. A los setenta años alentó a los defensores de Belgrado, y murió pocos meses después, en 1456.',
  },
  anthony_mary_claret_bishop: {
    en: 'Anthony Claret, a Catalan weaver, became a tireless preacher and publisher and founded the missionaries now called Claretians. As archbishop of Santiago de Cuba he visited every parish, stood up for the poor and the enslaved, and survived an attempt on his life. Later confessor to the queen of Spain, he died in exile in France in 1870.',
    es: 'Antonio María Claret, tejedor catalán, llegó a ser predicador y editor incansable y fundó a los misioneros claretianos. Como arzobispo de Santiago de Cuba visitó todas las parroquias, defendió a los pobres y a los esclavos y sobrevivió a un atentado. Fue después confesor de la reina de España y murió desterrado en Francia en 1870.',
  },
  simon_and_jude_apostles: {
    en: 'Simon was called the Zealot, and Jude, or Thaddeus, asked at the Last Supper why Jesus would show himself to the disciples and not to the world. Little else is known of these two apostles, though tradition says that they preached and died together in Persia. Countless people turn to Saint Jude when a cause seems hopeless.',
    es: 'A Simón lo llamaban el Zelote, y Judas Tadeo preguntó en la Última Cena por qué Jesús se manifestaba a los discípulos y no al mundo. Poco más se sabe de estos dos apóstoles, aunque según la tradición predicaron y murieron juntos en Persia. Son incontables los que acuden a san Judas en las causas difíciles.',
  },
};
