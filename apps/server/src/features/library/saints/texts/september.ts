export const september = {
  gregory_i_the_great_pope: {
    en: 'Gregory was prefect of Rome before he turned his home into a monastery, and he left that quiet unwillingly to become pope in 590. Amid plague and invasion he fed the poor, cared for the liturgy, wrote a guide for pastors and sent missionaries to England. He called himself the servant of the servants of God, as popes still do.',
    es: 'Gregorio fue prefecto de Roma antes de convertir su casa en monasterio, y dejó a su pesar aquella paz para ser papa en el año 590. Entre pestes e invasiones alimentó a los pobres, cuidó la liturgia, escribió una guía para los pastores y envió misioneros a Inglaterra. Se llamaba a sí mismo siervo de los siervos de Dios, como aún hacen los papas.',
  },
  teresa_of_calcutta_virgin: {
    en: 'Born to an Albanian family in Skopje, Mother Teresa was a teaching sister in India when, in 1946, she heard Jesus call her to serve him in the poorest of the poor. She founded the Missionaries of Charity to take in the dying, the abandoned and the unwanted. Through long years of inner darkness she went on loving with a smile, until her death in 1997.',
    es: 'Nacida en Skopie, de familia albanesa, la Madre Teresa era religiosa y maestra en la India cuando, en 1946, sintió que Jesús la llamaba a servirlo en los más pobres entre los pobres. Fundó las Misioneras de la Caridad para acoger a los moribundos y a los abandonados. Durante largos años de oscuridad interior siguió amando con una sonrisa, hasta su muerte en 1997.',
  },
  peter_claver_priest: {
    en: 'Peter Claver, a Catalan Jesuit, spent nearly forty years at Cartagena, in Colombia, where enslaved Africans were landed by the thousands. He met the ships with food, medicine and interpreters, tended the sick and told them of a God who loved them. He had signed himself their slave forever, and he kept his word until his death in 1654.',
    es: 'Pedro Claver, jesuita catalán, pasó casi cuarenta años en Cartagena de Indias, donde desembarcaban por miles a los africanos esclavizados. Salía al encuentro de los barcos con comida, medicinas e intérpretes, curaba a los enfermos y les hablaba de un Dios que los amaba. Había firmado como esclavo de ellos para siempre, y cumplió su palabra hasta morir, en 1654.',
  },
  john_chrysostom_bishop: {
    en: 'John, a priest of Antioch and then bishop of Constantinople, preached so well that he came to be called Chrysostom, “golden mouth.” He told the rich that they could not honor Christ at the altar while neglecting him in the poor, and his frankness made enemies at court. He died on a forced march into exile in 407, giving glory to God for all things.',
    es: 'Juan, sacerdote de Antioquía y luego obispo de Constantinopla, predicaba tan bien que lo llamaron Crisóstomo, «boca de oro». Decía a los ricos que no podían honrar a Cristo en el altar y despreciarlo en el pobre, y su franqueza le ganó enemigos en la corte. Murió camino del destierro en el año 407, dando gloria a Dios por todo.',
  },
  cornelius_i_pope_and_cyprian_of_carthage_bishop_martyrs: {
    en: 'Pope Cornelius and Cyprian, bishop of Carthage, stood together in teaching that Christians who had denied the faith under persecution could repent and be received again. Their letters show a warm friendship and a deep love for the unity of the Church. Cornelius died in exile in 253, and Cyprian was beheaded in 258, answering his sentence with “Thanks be to God.”',
    es: 'El papa Cornelio y Cipriano, obispo de Cartago, sostuvieron juntos que quienes habían negado la fe en la persecución podían arrepentirse y ser acogidos de nuevo. Sus cartas muestran una cálida amistad y un gran amor a la unidad de la Iglesia. Cornelio murió desterrado en el año 253, y Cipriano fue decapitado en el 258, tras responder a la sentencia: «Gracias a Dios».',
  },
  robert_bellarmine_bishop: {
    en: 'Robert Bellarmine, a Tuscan Jesuit, was the foremost defender of Catholic teaching in the disputes that followed the Reformation. As a cardinal and archbishop of Capua he lived simply and gave freely to the poor, and his small catechism taught children for three centuries. He died in 1621, and is a patron of catechists.',
    es: 'Roberto Belarmino, jesuita toscano, fue el principal defensor de la doctrina católica en las controversias que siguieron a la Reforma. Como cardenal y arzobispo de Capua vivió con sencillez y fue generoso con los pobres, y su pequeño catecismo instruyó a los niños durante tres siglos. Murió en 1621 y es patrono de los catequistas.',
  },
  hildegard_of_bingen_abbess: {
    en: 'Hildegard was a Benedictine abbess on the Rhine, who from childhood had visions of what she called the living Light. She wrote on theology, nature and medicine, composed music that is still sung, and called clergy and emperors to conversion. She died in 1179, and was named a Doctor of the Church in 2012.',
    es: 'Hildegarda fue una abadesa benedictina de la región del Rin, que desde niña tuvo visiones de lo que llamaba la Luz viviente. Escribió sobre teología, naturaleza y medicina, compuso música que aún se canta y llamó a la conversión a clérigos y emperadores. Murió en 1179 y fue declarada doctora de la Iglesia en 2012.',
  },
  januarius_i_of_benevento_bishop: {
    en: 'Januarius, bishop of Benevento, was martyred near Naples about 305, in the persecution of Diocletian. Tradition says that he was arrested for visiting Christians in prison. Naples loves him as its protector, and gathers on his feast before a vial venerated as his blood, which is often seen to turn liquid.',
    es: 'Jenaro, obispo de Benevento, murió mártir cerca de Nápoles hacia el año 305, en la persecución de Diocleciano. Según la tradición, lo arrestaron por visitar a unos cristianos presos. Nápoles lo quiere como su protector y se reúne en su fiesta ante una ampolla venerada como su sangre, que a menudo se ve licuarse.',
  },
  andrew_kim_tae_gon_priest_paul_chong_ha_sang_and_companions_martyrs: {
    en: 'The Church in Korea was begun by lay people who met the faith in books, and thousands died for it in the nineteenth century. Andrew Kim, the first Korean priest, was beheaded in 1846 at twenty-five, and Paul Chong was a layman who had journeyed again and again to Beijing to ask for priests. Saint John Paul II canonized 103 of these martyrs in Seoul in 1984.',
    es: 'La Iglesia de Corea nació de unos laicos que conocieron la fe en los libros, y miles murieron por ella en el siglo XIX. Andrés Kim, el primer sacerdote coreano, fue decapitado en 1846, a los veinticinco años; Pablo Chong era un laico que viajó una y otra vez a Pekín para pedir sacerdotes. San Juan Pablo II canonizó a 103 de estos mártires en Seúl, en 1984.',
  },
  matthew_apostle: {
    en: 'Matthew was sitting at his tax booth when Jesus said, “Follow me,” and he got up and followed. At the meal that came after, among tax collectors and sinners, Jesus explained that it is the sick who need a physician. The first Gospel bears his name, and shows in Jesus the fulfillment of God’s promises to Israel.',
    es: 'Mateo estaba sentado a su mesa de impuestos cuando Jesús le dijo «Sígueme», y él se levantó y lo siguió. En la comida que vino después, entre publicanos y pecadores, Jesús explicó que son los enfermos quienes necesitan al médico. El primer Evangelio lleva su nombre y muestra en Jesús el cumplimiento de las promesas de Dios a Israel.',
  },
  pius_francesco_forgione_priest: {
    en: 'Padre Pio, a Capuchin at San Giovanni Rotondo in southern Italy, bore the wounds of Christ in his body for fifty years. He spent his days at the altar and in the confessional, accepted suspicion and restrictions obediently, and built a great hospital for the relief of suffering. He died in 1968, having wished to be only a poor friar who prays.',
    es: 'El Padre Pío, capuchino de San Giovanni Rotondo, en el sur de Italia, llevó en su cuerpo las llagas de Cristo durante cincuenta años. Pasaba los días en el altar y en el confesionario, aceptó con obediencia sospechas y restricciones y levantó un gran hospital para aliviar el sufrimiento. Murió en 1968; solo quería ser un pobre fraile que reza.',
  },
  cosmas_of_cilicia_and_damian_of_cilicia_martyrs: {
    en: 'Cosmas and Damian were martyrs whose tomb at Cyrrhus, in Syria, drew pilgrims from early times. Tradition says that they were twin brothers and physicians, who treated the sick without taking any fee. They are named in the Roman Canon of the Mass, and are patrons of doctors and pharmacists.',
    es: 'Cosme y Damián fueron mártires cuya tumba en Ciro, Siria, atrajo peregrinos desde muy antiguo. Según la tradición eran hermanos gemelos y médicos, y atendían a los enfermos sin cobrar nada. Sus nombres están en el Canon Romano de la Misa, y son patronos de médicos y farmacéuticos.',
  },
  vincent_de_paul_priest: {
    en: 'Vincent de Paul, a French peasant’s son, began his priesthood hoping for a comfortable post, until the poor changed his heart. He organized help for the sick, for foundlings and for galley prisoners, and founded the Congregation of the Mission and, with Saint Louise de Marillac, the Daughters of Charity. He died in 1660, and is the patron of all works of charity.',
    es: 'Vicente de Paúl, hijo de campesinos franceses, empezó su sacerdocio buscando un puesto cómodo, hasta que los pobres le cambiaron el corazón. Organizó la ayuda a enfermos, niños abandonados y galeotes, y fundó la Congregación de la Misión y, con santa Luisa de Marillac, las Hijas de la Caridad. Murió en 1660 y es patrono de todas las obras de caridad.',
  },
  wenceslaus_i_of_bohemia_martyr: {
    en: 'Wenceslaus, duke of Bohemia, was raised in the faith by his grandmother, Saint Ludmila. He sought peace, built churches and was remembered for his goodness to the poor, as the Christmas carol still tells. Murdered by his brother’s men at a church door about 935, he is the patron of the Czech people.',
    es: 'Wenceslao, duque de Bohemia, fue educado en la fe por su abuela, santa Ludmila. Buscó la paz, construyó iglesias y dejó fama de bondad con los pobres, como aún canta un villancico inglés. Asesinado por los hombres de su hermano a la puerta de un templo hacia el año 935, es patrono del pueblo checo.',
  },
  lawrence_ruiz_and_companions_martyrs: {
    en: 'Lawrence Ruiz, a husband and father from Manila, sailed with Dominican missionaries and was arrested with them in Japan. Under torture at Nagasaki in 1637, he declared that if he had a thousand lives he would give them all for God. He is the first Filipino saint, and is honored with fifteen others martyred in those years.',
    es: 'Lorenzo Ruiz, esposo y padre de familia de Manila, se embarcó con unos misioneros dominicos y fue arrestado con ellos en Japón. Torturado en Nagasaki en 1637, declaró que, si tuviera mil vidas, todas las daría por Dios. Es el primer santo filipino, y se le honra con otros quince mártires de aquellos años.',
  },
  michael_gabriel_and_raphael_archangels: {
    en: 'Scripture gives us the names of three archangels. Michael, “Who is like God?”, defends God’s people; Gabriel, “Strength of God,” brought the good news to Mary; and Raphael, “God heals,” guided young Tobiah on his journey. They stand before God in praise, and are sent to help us on our way to him.',
    es: 'La Escritura nos da el nombre de tres arcángeles. Miguel, «¿Quién como Dios?», defiende a su pueblo; Gabriel, «Fortaleza de Dios», llevó a María la buena noticia; y Rafael, «Dios sana», guio al joven Tobías en su viaje. Alaban a Dios en su presencia y son enviados a ayudarnos en el camino hacia él.',
  },
  jerome_of_stridon_priest: {
    en: 'Jerome, a scholar with a hot temper and a great love for the word of God, translated most of the Bible into the Latin that the West would read for centuries. He spent his last decades at Bethlehem, working with Saint Paula and her daughter, and died there about 420. Not to know the Scriptures, he wrote, is not to know Christ.',
    es: 'Jerónimo, sabio de genio vivo y de gran amor a la palabra de Dios, tradujo la mayor parte de la Biblia al latín que Occidente leería durante siglos. Pasó sus últimas décadas en Belén, trabajando con santa Paula y su hija, y allí murió hacia el año 420. Escribió que desconocer las Escrituras es desconocer a Cristo.',
  },
};
