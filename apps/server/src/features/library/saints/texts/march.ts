export const march = {
  katharine_drexel_virgin: {
    en: 'When Katharine Drexel, a Philadelphia heiress, asked Pope Leo XIII for missionaries, he asked why she did not become one herself. She founded the Sisters of the Blessed Sacrament and spent her fortune on schools for Native and African Americans, among them Xavier University in New Orleans. Her last twenty years, until her death in 1955, were given to quiet prayer.',
    es: 'Cuando Catalina Drexel, rica heredera de Filadelfia, pidió misioneros al papa León XIII, él le preguntó por qué no se hacía misionera ella misma. Fundó las Hermanas del Santísimo Sacramento y gastó su fortuna en escuelas para indígenas y afroamericanos, entre ellas la Universidad Xavier de Nueva Orleans. Dedicó a la oración sus últimos veinte años, hasta su muerte en 1955.',
  },
  casimir_of_poland: {
    en: 'Casimir was a son of the king of Poland, known at court for his long prayers, his purity and his care for the poor. He governed justly for a time in his father’s place, and had a tender love for the Mother of God. He died of a lung disease in 1484, at twenty-five, and is a patron of Poland and Lithuania.',
    es: 'Casimiro, hijo del rey de Polonia, era conocido en la corte por su oración, su pureza y su cuidado de los pobres. Gobernó con justicia por un tiempo en nombre de su padre y amó con ternura a la Madre de Dios. Murió de una enfermedad pulmonar en 1484, a los veinticinco años, y es patrono de Polonia y de Lituania.',
  },
  perpetua_of_carthage_and_felicity_of_carthage_martyrs: {
    en: 'Perpetua, a young noblewoman with a baby, and Felicity, a slave who gave birth in prison, were arrested while preparing for baptism. Perpetua’s prison diary is among the oldest writings that we have from a Christian woman. They died side by side in the arena at Carthage in 203, after sharing the kiss of peace.',
    es: 'Perpetua, joven noble con un hijo de pecho, y Felicidad, esclava que dio a luz en la cárcel, fueron arrestadas cuando se preparaban para el bautismo. El diario de Perpetua es uno de los escritos más antiguos que conservamos de una cristiana. Murieron juntas en el anfiteatro de Cartago en el año 203, después de darse el beso de la paz.',
  },
  john_of_god_duarte_cidade_religious: {
    en: 'John, born in Portugal, had been a shepherd, a soldier and a bookseller when a sermon by Saint John of Ávila changed his life. In Granada he opened a house for the sick poor and begged for them in the streets at night. He died in 1550, and the Hospitaller brothers carry on his work around the world.',
    es: 'Juan, nacido en Portugal, había sido pastor, soldado y librero cuando un sermón de san Juan de Ávila le cambió la vida. En Granada abrió una casa para los enfermos pobres, y de noche pedía limosna para ellos por las calles. Murió en 1550, y los hermanos hospitalarios continúan su obra en todo el mundo.',
  },
  frances_of_rome_religious: {
    en: 'Frances had hoped to be a nun, but found holiness in forty years as a wife and mother in Rome. Through war, plague and the loss of children she opened her house and her storerooms to the hungry and the sick. She founded a community of Benedictine oblates, joined them as a widow and died in 1440.',
    es: 'Francisca deseaba ser monja, pero halló la santidad en cuarenta años de vida como esposa y madre en Roma. Entre guerras, pestes y la pérdida de hijos, abrió su casa y sus graneros a los hambrientos y a los enfermos. Fundó una comunidad de oblatas benedictinas, se unió a ellas al enviudar y murió en 1440.',
  },
  patrick_of_ireland_bishop: {
    en: 'Carried off from Britain at about sixteen, Patrick learned to pray as a slave tending flocks in Ireland. He escaped, but returned as a bishop in the fifth century to the people who had enslaved him, and baptized thousands. Tradition says that he taught them the Trinity with a shamrock.',
    es: 'Raptado en Britania hacia los dieciséis años, Patricio aprendió a orar mientras cuidaba rebaños como esclavo en Irlanda. Logró escapar, pero volvió como obispo, en el siglo V, al pueblo que lo había esclavizado, y bautizó a miles. Según la tradición, les explicaba la Trinidad con un trébol.',
  },
  cyril_of_jerusalem_bishop: {
    en: 'Cyril was bishop of Jerusalem in the fourth century, and was driven into exile three times during the disputes over the divinity of Christ. His talks to those preparing for baptism, given a few steps from Calvary and the empty tomb, are still read today. They explain the Creed with the patience of a good teacher.',
    es: 'Cirilo fue obispo de Jerusalén en el siglo IV y sufrió tres destierros durante las disputas sobre la divinidad de Cristo. Todavía se leen las catequesis que daba a quienes se preparaban para el bautismo, a unos pasos del Calvario y del sepulcro vacío. En ellas explica el Credo con la paciencia de un buen maestro.',
  },
  joseph_spouse_of_mary: {
    en: 'Joseph, a carpenter of the house of David, was the just man to whom God entrusted Mary and Jesus. The Gospels record not one word of his, only that when God spoke he rose and did what was asked. He is the patron of the universal Church, of fathers and of a happy death.',
    es: 'José, carpintero de la casa de David, fue el hombre justo a quien Dios confió a María y a Jesús. Los Evangelios no recogen ni una palabra suya: solo que, cuando Dios hablaba, él se levantaba y obedecía. Es patrono de la Iglesia universal, de los padres de familia y de la buena muerte.',
  },
  turibius_of_mogrovejo_bishop: {
    en: 'Turibius was a judge in Spain, not yet a priest, when he was named archbishop of Lima. For twenty-five years he crossed the mountains of Peru on foot and by mule, defending its native peoples and having the catechism printed in Quechua and Aymara. He died on one of those journeys in 1606, and is the patron of Latin America’s bishops.',
    es: 'Toribio era juez en España, y aún no era sacerdote, cuando fue nombrado arzobispo de Lima. Durante veinticinco años recorrió las sierras del Perú a pie y en mula, defendió a los indígenas e hizo imprimir el catecismo en quechua y aimara. Murió en uno de esos viajes, en 1606, y es patrono de los obispos de América Latina.',
  },
};
