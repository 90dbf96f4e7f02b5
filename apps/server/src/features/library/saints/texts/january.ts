export const january = {
  basil_the_great_and_gregory_nazianzen_bishops: {
    en: 'Basil and Gregory, both from Cappadocia, became close friends as students in Athens in the fourth century. As bishop of Caesarea, Basil guided monks and built a great refuge for the sick and the poor, while Gregory’s preaching on the Trinity earned him the name “the Theologian.” Gregory said that they seemed to have one soul in two bodies.',
    es: 'Basilio y Gregorio, ambos de Capadocia, se hicieron grandes amigos cuando estudiaban en Atenas, en el siglo IV. Como obispo de Cesarea, Basilio guio a los monjes y levantó un gran refugio para enfermos y pobres; a Gregorio lo llamaron «el Teólogo» por su predicación sobre la Trinidad. Gregorio decía que parecían tener una sola alma en dos cuerpos.',
  },
  elizabeth_ann_seton_religious: {
    en: 'Elizabeth Ann Seton was a young New York widow with five children when love for the Eucharist drew her into the Catholic Church in 1805. At Emmitsburg, Maryland, she founded the Sisters of Charity of Saint Joseph and a school that welcomed poor girls. In 1975 she became the first person born in what is now the United States to be canonized.',
    es: 'Isabel Ana Seton era una joven viuda de Nueva York, con cinco hijos, cuando el amor a la Eucaristía la llevó a la Iglesia católica en 1805. En Emmitsburg, Maryland, fundó las Hermanas de la Caridad de San José y una escuela que acogía a niñas pobres. En 1975 fue la primera persona nacida en los actuales Estados Unidos en ser canonizada.',
  },
  john_nepomucene_neumann_bishop: {
    en: 'John Neumann left Bohemia for America, where he was ordained in 1836 and walked long miles to serve immigrants near Niagara Falls. He joined the Redemptorists and became bishop of Philadelphia, building up its parish schools and spreading the Forty Hours devotion. He collapsed and died on a city street in 1860, at forty-eight.',
    es: 'Juan Neumann dejó Bohemia para ir a los Estados Unidos, donde fue ordenado en 1836 y recorrió largos caminos para atender a los inmigrantes cerca del Niágara. Se hizo redentorista y, como obispo de Filadelfia, multiplicó las escuelas parroquiales y difundió la devoción de las Cuarenta Horas. Murió en plena calle en 1860, a los cuarenta y ocho años.',
  },
  andre_bessette_religious: {
    en: 'André Bessette, a frail orphan with little schooling, became a Holy Cross brother and was for some forty years the doorkeeper of a college in Montreal. The sick came to him in crowds, and he gave Saint Joseph the credit for every cure. He died in 1937, and the small chapel that he built has grown into Saint Joseph’s Oratory.',
    es: 'Andrés Bessette, huérfano, enfermizo y con pocos estudios, se hizo hermano de la Santa Cruz y fue durante unos cuarenta años portero de un colegio de Montreal. Los enfermos acudían a él en multitud, y él atribuía cada curación a san José. Murió en 1937, y la capillita que levantó es hoy el gran Oratorio de San José.',
  },
  raymond_of_penyafort_priest: {
    en: 'Raymond was a Catalan teacher of law who joined the Dominicans in middle life. He put the Church’s laws in order for Pope Gregory IX, wrote a guide for confessors and for a time led his order. He died in Barcelona in 1275, at a great age, and is the patron of canon lawyers.',
    es: 'Raimundo fue un catalán, profesor de derecho, que se hizo dominico en la madurez. Ordenó las leyes de la Iglesia por encargo del papa Gregorio IX, escribió una guía para confesores y dirigió su orden por un tiempo. Murió muy anciano en Barcelona, en 1275, y es patrono de los canonistas.',
  },
  hilary_of_poitiers_bishop: {
    en: 'Hilary, a married man of Poitiers, found the God he was seeking by reading the Scriptures, and became the city’s bishop about 350. Exiled to the East for defending the divinity of Christ, he used those years to write his great work on the Trinity. He came home to restore the faith of Gaul and to guide the young Martin of Tours.',
    es: 'Hilario, un hombre casado de Poitiers, encontró en las Escrituras al Dios que buscaba y fue elegido obispo de su ciudad hacia el año 350. Desterrado a Oriente por defender la divinidad de Cristo, aprovechó esos años para escribir su gran obra sobre la Trinidad. Al volver afianzó la fe de la Galia y fue maestro de Martín de Tours.',
  },
  anthony_of_egypt_abbot: {
    en: 'As a young man in Egypt, Anthony heard in church the words of Jesus, to sell what he had and give to the poor, and he did just that. He lived for decades in the desert in prayer, work and struggle with temptation, and so many followed him that he is called the father of monks. He died in 356, and Saint Athanasius wrote his life.',
    es: 'De joven, en Egipto, Antonio oyó en la iglesia la invitación de Jesús a venderlo todo y darlo a los pobres, y así lo hizo. Vivió décadas en el desierto, orando, trabajando y luchando contra la tentación, y lo siguieron tantos que se le llama padre de los monjes. Murió en el año 356, y san Atanasio escribió su vida.',
  },
  fabian_i_pope: {
    en: 'Fabian was chosen bishop of Rome in 236, after a dove, tradition says, settled on his head. He led the Church through fourteen mostly peaceful years and divided the city among seven deacons. When the emperor Decius began his persecution in 250, Fabian was among the first to give his life.',
    es: 'Fabián fue elegido obispo de Roma en el año 236, después de que, según la tradición, una paloma se posara sobre su cabeza. Guio a la Iglesia durante catorce años, casi todos de paz, y repartió la ciudad entre siete diáconos. Cuando el emperador Decio desató su persecución en el 250, fue de los primeros en dar la vida.',
  },
  sebastian_of_milan_martyr: {
    en: 'Sebastian was martyred in Rome in the early centuries and buried on the Appian Way, where pilgrims still visit his tomb. Tradition tells that he was a soldier who encouraged imprisoned Christians, survived being shot with arrows and went back to confront the emperor. He has long been invoked in times of plague, and is a patron of athletes.',
    es: 'Sebastián fue martirizado en Roma en los primeros siglos y sepultado en la vía Apia, donde aún se visita su tumba. Cuenta la tradición que era un soldado que animaba a los cristianos presos, que sobrevivió a las flechas y que volvió a presentarse ante el emperador. Se le invoca desde antiguo en las epidemias y es patrono de los atletas.',
  },
  agnes_of_rome_virgin: {
    en: 'Agnes was a Roman girl who chose to die rather than give up her faith and her promise to belong to Christ alone. Saint Ambrose hands on the tradition that she was only twelve. On her feast lambs are blessed in Rome, and their wool is woven into the pallium that archbishops wear.',
    es: 'Inés fue una joven romana que prefirió morir antes que renunciar a su fe y a su promesa de ser solo de Cristo. San Ambrosio recoge la tradición de que tenía apenas doce años. En su fiesta se bendicen en Roma unos corderos, con cuya lana se teje el palio de los arzobispos.',
  },
  vincent_of_saragossa_deacon: {
    en: 'Vincent, a deacon of Saragossa, was put to death at Valencia about 304, in the persecution of Diocletian. Tradition tells that he spoke for his bishop at their trial, and that no torture could shake his peace. A century later Saint Augustine could say that his feast was kept wherever the name of Christ was known.',
    es: 'Vicente, diácono de Zaragoza, murió mártir en Valencia hacia el año 304, en la persecución de Diocleciano. Cuenta la tradición que habló en nombre de su obispo ante el juez y que ningún tormento le quitó la paz. Un siglo después, san Agustín podía decir que su fiesta se celebraba dondequiera que se conocía a Cristo.',
  },
  marianne_cope_virgin: {
    en: 'Marianne Cope, a Franciscan sister who had run a hospital in Syracuse, New York, gladly answered Hawaii’s plea for nurses for people with leprosy. In 1888 she went to Molokai, where she carried on the work of the dying Father Damien. For thirty years she brought the exiles there cleanliness, beauty and a mother’s care.',
    es: 'Mariana Cope, religiosa franciscana que había dirigido un hospital en Syracuse, Nueva York, respondió con alegría cuando Hawái pidió ayuda para los enfermos de lepra. En 1888 llegó a Molokai, donde continuó la obra del padre Damián, ya cercano a la muerte. Durante treinta años dio a aquellos desterrados limpieza, belleza y cuidados de madre.',
  },
  francis_de_sales_bishop: {
    en: 'Francis de Sales, bishop of Geneva, won many back to the Catholic faith by patience, gentleness and a tireless pen. His Introduction to the Devout Life teaches that holiness is for everyone, in the shop and the home as much as in the cloister. He founded the Visitation with Saint Jane Frances de Chantal, died in 1622, and is the patron of writers.',
    es: 'Francisco de Sales, obispo de Ginebra, devolvió a muchos a la fe católica con paciencia, dulzura y una pluma incansable. Su Introducción a la vida devota enseña que la santidad es para todos, en el taller y en el hogar tanto como en el claustro. Fundó la Visitación con santa Juana Francisca de Chantal, murió en 1622 y es patrono de los escritores.',
  },
  conversion_of_saint_paul_the_apostle: {
    en: 'Saul was on his way to Damascus to arrest Christians when a light from heaven flashed around him and Jesus asked, “Why do you persecute me?” Blind for three days, he was healed through Ananias and baptized. The persecutor became the apostle to the nations, and a lasting proof that no one is beyond the reach of grace.',
    es: 'Saulo iba a Damasco para apresar a los cristianos cuando lo envolvió una luz del cielo y Jesús le preguntó: «¿Por qué me persigues?». Tras tres días de ceguera, recobró la vista por medio de Ananías y fue bautizado. El perseguidor se convirtió en apóstol de las naciones y en prueba de que nadie queda fuera del alcance de la gracia.',
  },
  timothy_of_ephesus_and_titus_of_crete_bishops: {
    en: 'Timothy and Titus were trusted companions of Saint Paul, who called each of them his true child in the faith. Timothy, who had learned to believe from his mother and grandmother, was given the care of the Church in Ephesus, and Titus that of Crete. Three letters of the New Testament are addressed to them.',
    es: 'Timoteo y Tito fueron compañeros de confianza de san Pablo, que llamó a cada uno verdadero hijo suyo en la fe. A Timoteo, que había aprendido a creer de su madre y de su abuela, le confió la Iglesia de Éfeso, y a Tito, la de Creta. Tres cartas del Nuevo Testamento están dirigidas a ellos.',
  },
  angela_merici_virgin: {
    en: 'Angela Merici, orphaned young in northern Italy, gave her life to prayer and to guiding others in the faith. At Brescia in 1535 she founded the Company of Saint Ursula, for women who would belong to Christ while living in their own homes. She told them to lead by love and not by force, and her Ursulines became great teachers of girls.',
    es: 'Ángela Merici, huérfana desde joven en el norte de Italia, dedicó su vida a orar y a guiar a otros en la fe. En 1535 fundó en Brescia la Compañía de Santa Úrsula, para mujeres que se consagraban a Cristo sin dejar sus hogares. Les pidió guiar con amor y no por la fuerza, y sus ursulinas llegaron a ser grandes educadoras.',
  },
  thomas_aquinas_priest: {
    en: 'Thomas Aquinas became a Dominican friar against his noble family’s wishes, and grew into one of the Church’s greatest teachers. His Summa Theologiae shows that faith and reason come from the same God, and his hymns to the Eucharist are still sung at Benediction. He died in 1274 and is the patron of students and Catholic schools.',
    es: 'Tomás de Aquino se hizo dominico contra la voluntad de su noble familia y llegó a ser uno de los mayores maestros de la Iglesia. Su Suma teológica muestra que la fe y la razón vienen del mismo Dios, y sus himnos a la Eucaristía se siguen cantando ante el Santísimo. Murió en 1274 y es patrono de los estudiantes y de las escuelas católicas.',
  },
  john_bosco_priest: {
    en: 'John Bosco, a farm boy who drew crowds to prayer with juggling and acrobatics, became a father to the poor boys of Turin. He gave them a home, a trade and a place to play, and taught them by reason, religion and loving kindness. Before his death in 1888 he founded the Salesians and, with Saint Mary Mazzarello, the Daughters of Mary Help of Christians.',
    es: 'Juan Bosco, un niño campesino que atraía a la oración con malabares y acrobacias, llegó a ser un padre para los muchachos pobres de Turín. Les dio casa, oficio y un patio donde jugar, y los educó con razón, religión y amor. Antes de morir, en 1888, fundó a los salesianos y, con santa María Mazzarello, a las Hijas de María Auxiliadora.',
  },
};
