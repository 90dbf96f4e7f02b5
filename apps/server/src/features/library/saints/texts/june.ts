export const june = {
  justin_martyr: {
    en: 'Justin tried one school of philosophy after another before he found in Christ the truth that he was looking for. He taught in Rome and wrote to the emperor in defense of Christians, leaving one of the oldest descriptions of Sunday Mass. He was beheaded with six companions about 165, for refusing to sacrifice to the gods.',
    es: 'Justino pasó por una escuela de filosofía tras otra hasta encontrar en Cristo la verdad que buscaba. Enseñó en Roma y escribió al emperador en defensa de los cristianos, y así nos dejó una de las descripciones más antiguas de la Misa dominical. Fue decapitado con seis compañeros hacia el año 165, por negarse a sacrificar a los dioses.',
  },
  marcellinus_of_rome_and_peter_the_exorcist_martyrs: {
    en: 'Marcellinus, a priest, and Peter, an exorcist, were beheaded near Rome about 304, in a thicket where no one was meant to find their graves. Pope Damasus says that as a boy he heard the story from the executioner himself. The names that were to be forgotten are still spoken in the Roman Canon of the Mass.',
    es: 'Marcelino, sacerdote, y Pedro, exorcista, fueron decapitados cerca de Roma hacia el año 304, en una espesura donde nadie debía hallar sus tumbas. El papa Dámaso dice que, de niño, oyó el relato de labios del propio verdugo. Los nombres que se quiso borrar se siguen pronunciando en el Canon Romano de la Misa.',
  },
  charles_lwanga_and_companions_martyrs: {
    en: 'Charles Lwanga led the pages at the court of King Mwanga, in what is now Uganda, and he taught the boys the faith and shielded them from the king’s abuse. On June 3, 1886, he and many of them were burned alive at Namugongo, praying to the end. Twenty-two Catholic martyrs are honored today, and Anglicans died beside them.',
    es: 'Carlos Luanga era jefe de los pajes del rey Mwanga, en la actual Uganda; enseñaba la fe a los muchachos y los protegía de los abusos del rey. El 3 de junio de 1886, él y muchos de ellos fueron quemados vivos en Namugongo, orando hasta el final. Hoy se honra a veintidós mártires católicos, junto a los cuales murieron también anglicanos.',
  },
  boniface_of_mainz_bishop: {
    en: 'Boniface was an English monk who left a life of teaching to bring the Gospel to the peoples of Germany. He founded dioceses and monasteries, helped by monks and nuns from home, and is called the Apostle of Germany. In old age he went back to the missions in Frisia, where he was killed in 754 while waiting to confirm the newly baptized.',
    es: 'Bonifacio fue un monje inglés que dejó la enseñanza para llevar el Evangelio a los pueblos germanos. Fundó diócesis y monasterios, con la ayuda de monjes y monjas de su tierra, y se le llama el Apóstol de Alemania. Ya anciano volvió a la misión de Frisia, donde lo mataron en el año 754 mientras esperaba a unos recién bautizados para confirmarlos.',
  },
  norbert_of_xanten_bishop: {
    en: 'Norbert lived comfortably at the emperor’s court until, as his early biographer tells, a storm threw him from his horse and he turned to God. He became a barefoot preacher, and at Prémontré in France founded the canons now called Norbertines. Known as a peacemaker and for his love of the Eucharist, he died as archbishop of Magdeburg in 1134.',
    es: 'Norberto vivía cómodamente en la corte imperial hasta que, según su antiguo biógrafo, una tormenta lo derribó del caballo y se volvió a Dios. Se hizo predicador descalzo y fundó en Prémontré, Francia, a los canónigos premonstratenses. Hombre de paz y de gran amor a la Eucaristía, murió siendo arzobispo de Magdeburgo, en 1134.',
  },
  ephrem_the_syrian_deacon: {
    en: 'Ephrem was a deacon and teacher at Nisibis and then, as a refugee, at Edessa. He taught the faith in hundreds of Syriac hymns, many for choirs of women, and is called the Harp of the Holy Spirit. He died in 373, soon after organizing relief for the victims of a famine.',
    es: 'Efrén fue diácono y maestro en Nísibe y después, como refugiado, en Edesa. Enseñó la fe con cientos de himnos en siríaco, muchos para coros de mujeres, y se le llama el Arpa del Espíritu Santo. Murió en el año 373, poco después de organizar el socorro a las víctimas de una hambruna.',
  },
  barnabas_apostle: {
    en: 'Joseph, a Levite from Cyprus, sold a field for the needy, and the apostles called him Barnabas, “son of encouragement.” He vouched for Paul when others were afraid of him, went with him on his first mission, and later gave Mark a second chance. Scripture calls him a good man, full of the Holy Spirit and of faith.',
    es: 'José, levita de Chipre, vendió un campo para los necesitados, y los apóstoles lo llamaron Bernabé, «hijo del consuelo». Respondió por Pablo cuando los demás le temían, lo acompañó en su primera misión y más tarde dio a Marcos una segunda oportunidad. La Escritura lo llama hombre bueno, lleno del Espíritu Santo y de fe.',
  },
  anthony_of_padua_priest: {
    en: 'Anthony, born in Lisbon, joined the Franciscans hoping to preach in Morocco, but illness and a storm brought him to Italy. There his gift for opening the Scriptures came to light, and he drew great crowds and defended debtors and the poor. He died at Padua in 1231, was canonized within a year, and is asked everywhere for help in finding what is lost.',
    es: 'Antonio, nacido en Lisboa, se hizo franciscano para predicar en Marruecos, pero una enfermedad y una tormenta lo llevaron a Italia. Allí se descubrió su don para explicar las Escrituras, y atrajo multitudes y defendió a los pobres y a los endeudados. Murió en Padua en 1231, fue canonizado antes de un año y en todas partes se le pide ayuda para hallar lo perdido.',
  },
  romuald_of_ravenna_abbot: {
    en: 'Romuald, a young nobleman of Ravenna, entered a monastery after seeing his father kill a man in a duel. He spent his life founding and reforming hermitages across Italy, of which Camaldoli is the best known. He taught his monks to sit in their cells as in paradise and keep to the psalms, and he died about 1027.',
    es: 'Romualdo, joven noble de Rávena, entró en un monasterio después de ver a su padre matar a un hombre en duelo. Pasó la vida fundando y reformando eremitorios por Italia, de los cuales Camáldoli es el más conocido. Enseñaba a sus monjes a estar en la celda como en el paraíso y a no apartarse de los salmos, y murió hacia 1027.',
  },
  aloysius_gonzaga_religious: {
    en: 'Aloysius Gonzaga was raised to be a soldier and a prince, but gave up his inheritance to join the Jesuits. While he was studying in Rome an epidemic broke out, and he carried the sick from the streets and nursed them. He died in 1591, at twenty-three, and is the patron of young people.',
    es: 'Luis Gonzaga fue educado para ser militar y príncipe, pero renunció a su herencia para hacerse jesuita. Mientras estudiaba en Roma estalló una epidemia, y él recogía a los enfermos de las calles y los cuidaba. Murió en 1591, a los veintitrés años, y es patrono de la juventud.',
  },
  paulinus_of_nola_bishop: {
    en: 'Paulinus, born at Bordeaux, was a Roman governor, a poet and one of the richest men of his day. After the death of their infant son, he and his wife Therasia gave their wealth away and settled at Nola, in Italy, to pray and to shelter the poor. He became its bishop, was a friend to Augustine and many others, and died in 431.',
    es: 'Paulino, nacido en Burdeos, fue gobernador romano, poeta y uno de los hombres más ricos de su tiempo. Tras la muerte de su hijo recién nacido, él y su esposa Terasia repartieron sus bienes y se establecieron en Nola, Italia, para orar y acoger a los pobres. Fue obispo de la ciudad y amigo de Agustín y de muchos otros, y murió en el año 431.',
  },
  john_fisher_bishop_and_thomas_more_martyrs: {
    en: 'John Fisher was the learned bishop of Rochester, and Thomas More a lawyer, a devoted father and Lord Chancellor of England. Neither would accept Henry VIII as head of the Church, and they were beheaded two weeks apart in 1535. They are remembered as men who served their king well and put God first.',
    es: 'Juan Fisher era el sabio obispo de Rochester, y Tomás Moro, abogado, padre de familia y canciller de Inglaterra. Ninguno aceptó a Enrique VIII como cabeza de la Iglesia, y fueron decapitados en 1535, con dos semanas de diferencia. Se les recuerda como hombres que sirvieron bien a su rey y pusieron a Dios primero.',
  },
  nativity_of_john_the_baptist: {
    en: 'John was born to Elizabeth and Zechariah in their old age, and the neighbors wondered what this child would be. He would go before the Lord to prepare his way, and point him out as the Lamb of God. Besides those of Jesus and Mary, his is the only birth that the Church celebrates.',
    es: 'Juan nació de Isabel y Zacarías cuando ya eran ancianos, y los vecinos se preguntaban qué llegaría a ser aquel niño. Iría delante del Señor a preparar sus caminos y lo señalaría como el Cordero de Dios. Fuera de los de Jesús y María, el suyo es el único nacimiento que celebra la Iglesia.',
  },
  cyril_of_alexandria_bishop: {
    en: 'Cyril was bishop of Alexandria for thirty-two years, a forceful leader and a deep student of Scripture. At the Council of Ephesus in 431 he upheld that Jesus is one Person, God and man, so that Mary is rightly called the Mother of God. He then worked for reconciliation with the Church of Antioch, and died in 444.',
    es: 'Cirilo fue obispo de Alejandría durante treinta y dos años, pastor enérgico y profundo conocedor de la Escritura. En el Concilio de Éfeso, en el año 431, sostuvo que Jesús es una sola Persona, Dios y hombre, y que por eso María es verdadera Madre de Dios. Trabajó después por la reconciliación con la Iglesia de Antioquía y murió en el 444.',
  },
  irenaeus_of_lyon_bishop: {
    en: 'As a boy in Asia Minor, Irenaeus listened to Polycarp tell of Saint John, and late in the second century he became bishop of Lyon. Against those who despised the body and the created world, he defended the faith handed down from the apostles, and taught that the glory of God is a living human being. Tradition honors him as a martyr, and in 2022 he was named Doctor of Unity.',
    es: 'De niño, en Asia Menor, Ireneo oyó a Policarpo hablar de san Juan, y a fines del siglo II fue obispo de Lyon. Frente a quienes despreciaban el cuerpo y la creación, defendió la fe recibida de los apóstoles y enseñó que la gloria de Dios es el hombre viviente. La tradición lo venera como mártir, y en 2022 fue declarado Doctor de la Unidad.',
  },
  peter_and_paul_apostles: {
    en: 'Peter was the fisherman who confessed Jesus as the Christ, denied him, and was forgiven and told to feed his sheep. Paul was the persecutor whom the risen Lord sent to the nations. Both gave their lives in Rome under Nero, and the Church there has honored them together from its early centuries.',
    es: 'Pedro fue el pescador que confesó a Jesús como el Mesías, lo negó y, perdonado, recibió el encargo de apacentar sus ovejas. Pablo fue el perseguidor a quien el Resucitado envió a las naciones. Ambos dieron la vida en Roma bajo Nerón, y aquella Iglesia los honra juntos desde los primeros siglos.',
  },
  first_martyrs_of_the_holy_roman_church: {
    en: 'After the great fire of Rome in the year 64, the emperor Nero laid the blame on the Christians. The historian Tacitus records that a great number were crucified, thrown to dogs or burned as torches in Nero’s gardens. Their names are known to God, and the Church remembers them on the day after Peter and Paul.',
    es: 'Tras el gran incendio de Roma del año 64, el emperador Nerón culpó a los cristianos. El historiador Tácito refiere que muchísimos fueron crucificados, echados a los perros o quemados como antorchas en los jardines imperiales. Dios conoce sus nombres, y la Iglesia los recuerda al día siguiente de Pedro y Pablo.',
  },
};
