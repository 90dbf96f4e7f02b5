export const february = {
  blaise_of_sebaste_bishop: {
    en: 'Blaise was bishop of Sebaste in Armenia, and is believed to have been martyred about 316. Tradition tells that he saved a boy who was choking on a fish bone. That is why throats are blessed on his day with two crossed candles, and his prayers are asked for all who are ill.',
    es: 'Blas fue obispo de Sebaste, en Armenia, y se cree que murió mártir hacia el año 316. Cuenta la tradición que salvó a un niño que se ahogaba con una espina de pescado. Por eso en su día se bendicen las gargantas con dos velas cruzadas y se pide su intercesión por los enfermos.',
  },
  ansgar_of_hamburg_bishop: {
    en: 'Ansgar, a monk of Corbie in France, carried the Gospel to Denmark and Sweden and became bishop of Hamburg and Bremen. He saw his church burned by Vikings and much of his work undone, and each time he began again. He died in 865 and is called the Apostle of the North.',
    es: 'Óscar, monje de Corbie, en Francia, llevó el Evangelio a Dinamarca y a Suecia y fue obispo de Hamburgo y Bremen. Vio su iglesia incendiada por los vikingos y gran parte de su obra deshecha, y cada vez volvió a empezar. Murió en el año 865 y se le llama el Apóstol del Norte.',
  },
  agatha_of_sicily_virgin: {
    en: 'Agatha gave her life for Christ at Catania in Sicily, probably in 251. Tradition tells that she refused a powerful official and was cruelly tortured, and that Saint Peter came to heal her in prison. She is named in the Roman Canon of the Mass, and women with breast cancer ask her prayers.',
    es: 'Águeda dio la vida por Cristo en Catania, Sicilia, probablemente en el año 251. Cuenta la tradición que rechazó a un poderoso gobernante, que fue cruelmente torturada y que san Pedro acudió a curarla en la cárcel. Su nombre está en el Canon Romano de la Misa, y a ella se encomiendan las mujeres con cáncer de mama.',
  },
  paul_miki_and_companions_martyrs: {
    en: 'Paul Miki, a Japanese Jesuit, was crucified at Nagasaki in 1597 with twenty-five others: friars, catechists, laymen and boys. Among them was Philip of Jesus, who became Mexico’s first saint. From his cross Paul preached one last time and forgave those who were putting him to death.',
    es: 'Pablo Miki, jesuita japonés, fue crucificado en Nagasaki en 1597 con otros veinticinco: frailes, catequistas, laicos y niños. Entre ellos estaba Felipe de Jesús, el primer santo mexicano. Desde la cruz, Pablo predicó por última vez y perdonó a quienes le daban muerte.',
  },
  jerome_emiliani: {
    en: 'Jerome Emiliani was a Venetian soldier who turned to God as a prisoner of war, and thanked Our Lady for his freedom. He spent what he had on homes for orphans, and the companions who joined him became the Somascan Fathers. He died in 1537 of an illness caught while nursing the sick, and is the patron of abandoned children.',
    es: 'Jerónimo Emiliani fue un militar veneciano que se volvió a Dios siendo prisionero de guerra y atribuyó su libertad a la Virgen. Gastó sus bienes en hogares para huérfanos, y de sus compañeros nacieron los padres somascos. Murió en 1537, contagiado mientras cuidaba enfermos, y es patrono de los niños abandonados.',
  },
  josephine_bakhita_virgin: {
    en: 'Kidnapped as a child in Sudan, Bakhita was sold again and again as a slave, and suffered so much that she forgot her own name. In Italy she came to know the God who had always loved her, was baptized, and with her new freedom became a Canossian sister. She died in 1947, having forgiven her captors, and victims of trafficking look to her as their patron.',
    es: 'Secuestrada de niña en Sudán, Bakhita fue vendida una y otra vez como esclava y sufrió tanto que olvidó su propio nombre. En Italia conoció al Dios que siempre la había amado, recibió el bautismo y, ya libre, se hizo religiosa canosiana. Murió en 1947, habiendo perdonado a sus captores, y las víctimas de la trata la tienen por patrona.',
  },
  scholastica_of_nursia_virgin: {
    en: 'Scholastica, the sister of Saint Benedict, was given to God from childhood and met her brother once a year to talk of heaven. Saint Gregory the Great tells that at their last visit he would not stay the night, so she prayed, and a storm kept him there. She could do more, Gregory says, because she loved more.',
    es: 'Escolástica, hermana de san Benito, se consagró a Dios desde niña y veía a su hermano una vez al año para hablar del cielo. Cuenta san Gregorio Magno que, en su última visita, él no quería quedarse; ella oró, y una tormenta le impidió partir. Pudo más, dice Gregorio, porque amó más.',
  },
  cyril_constantine_the_philosopher_monk_and_methodius_michael_of_thessaloniki_bishop: {
    en: 'Cyril and Methodius, brothers from Thessalonica, were sent in the ninth century to the Slavs of Moravia. They devised an alphabet and translated the Scriptures and the liturgy, so that people could praise God in their own tongue. Honored in East and West alike, they are among the patrons of Europe.',
    es: 'Cirilo y Metodio, hermanos nacidos en Tesalónica, fueron enviados en el siglo IX a los eslavos de Moravia. Crearon un alfabeto y tradujeron las Escrituras y la liturgia, para que el pueblo alabara a Dios en su propia lengua. Venerados en Oriente y en Occidente, están entre los patronos de Europa.',
  },
  seven_holy_founders_of_the_servite_order: {
    en: 'In the thirteenth century seven merchants of Florence, friends in their love for Our Lady, left their business to live in poverty and prayer. They withdrew to Monte Senario, and from their life together grew the Order of the Servants of Mary. They were canonized in 1888 as they had lived, all together.',
    es: 'En el siglo XIII, siete comerciantes de Florencia, unidos por su amor a la Virgen, dejaron sus negocios para vivir en pobreza y oración. Se retiraron al monte Senario, y de su vida fraterna nació la Orden de los Siervos de María. En 1888 fueron canonizados tal como habían vivido: todos juntos.',
  },
  peter_damian_bishop: {
    en: 'Peter Damian, a neglected orphan of Ravenna, was sent to school by a kind brother, and left a teaching career to become a hermit at Fonte Avellana. Made a cardinal against his wishes, he wrote and traveled without rest for the reform of the clergy. He died in 1072, on his way back from making peace between his native city and the pope.',
    es: 'Pedro Damián, huérfano y desamparado en Rávena, pudo estudiar gracias a un hermano, y dejó la enseñanza para ser ermitaño en Fonte Avellana. Nombrado cardenal a su pesar, escribió y viajó sin descanso por la reforma del clero. Murió en 1072, cuando volvía de reconciliar a su ciudad natal con el papa.',
  },
  polycarp_of_smyrna_bishop: {
    en: 'Polycarp, bishop of Smyrna, had learned the faith from Saint John, as his own pupil Irenaeus records. Ordered in old age to curse Christ, he answered that he had served him for eighty-six years and had never been wronged by him. He was martyred about 155, giving thanks to God at the stake.',
    es: 'Policarpo, obispo de Esmirna, había aprendido la fe de san Juan, según refiere su discípulo Ireneo. Cuando, ya anciano, le ordenaron maldecir a Cristo, respondió que llevaba ochenta y seis años sirviéndole y nunca había recibido de él mal alguno. Murió mártir hacia el año 155, dando gracias a Dios en la hoguera.',
  },
  gregory_of_narek_abbot: {
    en: 'Gregory was an Armenian monk, priest and poet who spent nearly all his life in the monastery of Narek, near Lake Van, and died soon after the year 1000. His Book of Lamentations speaks to God from the depths of the heart, and Armenians have long laid it beside their sick. Pope Francis named him a Doctor of the Church in 2015.',
    es: 'Gregorio fue un monje, sacerdote y poeta armenio que pasó casi toda su vida en el monasterio de Narek, junto al lago Van, y murió poco después del año 1000. Su Libro de las Lamentaciones habla a Dios desde lo hondo del corazón, y los armenios acostumbran ponerlo junto a sus enfermos. El papa Francisco lo declaró doctor de la Iglesia en 2015.',
  },
};
