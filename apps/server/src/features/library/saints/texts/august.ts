export const august = {
  alphonsus_mary_liguori_bishop: {
    en: 'Alphonsus Liguori left a brilliant career at law in Naples to become a priest, and founded the Redemptorists to preach to the neglected country poor. As a moral theologian and a bishop he taught confessors to be merciful, and he wrote books of devotion and hymns that are still loved. He died in 1787, at ninety.',
    es: 'Alfonso María de Ligorio dejó una brillante carrera de abogado en Nápoles para ser sacerdote, y fundó a los redentoristas para evangelizar a los campesinos más abandonados. Como moralista y obispo enseñó a los confesores a ser misericordiosos, y escribió libros de piedad y cantos que aún se aprecian. Murió en 1787, a los noventa años.',
  },
  eusebius_of_vercelli_bishop: {
    en: 'Eusebius, born in Sardinia, became the first bishop of Vercelli, where he lived in community with his clergy after the manner of monks. For refusing to condemn Saint Athanasius and abandon the faith of Nicaea, he was exiled to the East and ill-treated. He returned to work for the healing of the Church, and died in 371.',
    es: 'Eusebio, nacido en Cerdeña, fue el primer obispo de Vercelli, donde vivía en comunidad con su clero al modo de los monjes. Por negarse a condenar a san Atanasio y a abandonar la fe de Nicea, fue desterrado a Oriente y maltratado. Volvió para trabajar por la concordia de la Iglesia y murió en el año 371.',
  },
  peter_julian_eymard_priest: {
    en: 'Peter Julian Eymard was a French priest who found in the Eucharist the answer to the coldness of his age. He founded the Congregation of the Blessed Sacrament and a community of sisters, and prepared the poor young workers of Paris for First Communion. He died in 1868, and is called the Apostle of the Eucharist.',
    es: 'Pedro Julián Eymard fue un sacerdote francés que halló en la Eucaristía la respuesta a la indiferencia de su época. Fundó la Congregación del Santísimo Sacramento y una comunidad de religiosas, y preparó para la Primera Comunión a los jóvenes obreros pobres de París. Murió en 1868 y se le llama el Apóstol de la Eucaristía.',
  },
  john_mary_vianney_priest: {
    en: 'John Vianney struggled so much with his studies that he was nearly not ordained, and was sent to the tiny French village of Ars. His prayer, penance and kindness changed the parish, and people came from all over France to his confessional, where he spent most of each day. He died in 1859 and is the patron of parish priests.',
    es: 'A Juan María Vianney le costaron tanto los estudios que por poco no fue ordenado, y lo enviaron a la pequeña aldea francesa de Ars. Su oración, su penitencia y su bondad transformaron la parroquia, y de toda Francia acudían a su confesionario, donde pasaba la mayor parte del día. Murió en 1859 y es patrono de los párrocos.',
  },
  sixtus_ii_pope_and_companions_martyrs: {
    en: 'Sixtus had been pope for less than a year when the emperor Valerian ordered the death of the clergy. On August 6, 258, he was seized while with his people in a Roman cemetery, and was killed there with four of his deacons. Two more died that day, and the deacon Lawrence followed four days later.',
    es: 'Sixto llevaba menos de un año como papa cuando el emperador Valeriano ordenó dar muerte al clero. El 6 de agosto del año 258 fue apresado mientras estaba con sus fieles en un cementerio de Roma, y allí lo mataron con cuatro de sus diáconos. Otros dos murieron ese día, y el diácono Lorenzo los siguió cuatro días después.',
  },
  cajetan_of_thiene_priest: {
    en: 'Cajetan left a post at the papal court to serve the incurably ill and to renew the priesthood. With three companions he founded the Theatines, who owned nothing and relied wholly on God’s providence. He died in Naples in 1547, and in Argentina great crowds ask his prayers each year for bread and work.',
    es: 'Cayetano dejó un cargo en la corte papal para servir a los enfermos incurables y renovar el sacerdocio. Con tres compañeros fundó a los teatinos, que nada poseían y lo esperaban todo de la Providencia. Murió en Nápoles en 1547, y cada año, en Argentina, grandes multitudes le piden pan y trabajo.',
  },
  dominic_de_guzman_priest: {
    en: 'As a student in Castile, Dominic sold his books to feed the hungry. Later, meeting people in southern France who had been led away from the faith, he founded the Order of Preachers to offer them the truth in poverty and charity. He died at Bologna in 1221, and his brothers said that he spoke only with God or about God.',
    es: 'Siendo estudiante en Castilla, Domingo vendió sus libros para dar de comer a los hambrientos. Más tarde, al ver en el sur de Francia a tantos apartados de la fe, fundó la Orden de Predicadores para ofrecerles la verdad con pobreza y caridad. Murió en Bolonia en 1221, y sus frailes decían que solo hablaba con Dios o de Dios.',
  },
  teresa_benedicta_of_the_cross_stein_virgin: {
    en: 'Edith Stein, a philosopher born to a Jewish family, recognized the truth that she had been seeking when she read the life of Saint Teresa of Jesus. She was baptized in 1922 and later became a Carmelite, never ceasing to love her own people. She was killed at Auschwitz in 1942 with her sister Rosa, and is a patron of Europe.',
    es: 'Edith Stein, filósofa nacida en una familia judía, reconoció la verdad que buscaba al leer la vida de santa Teresa de Jesús. Se bautizó en 1922 y más tarde se hizo carmelita, sin dejar nunca de amar a su pueblo. Fue asesinada en Auschwitz en 1942, con su hermana Rosa, y es patrona de Europa.',
  },
  lawrence_of_rome_deacon: {
    en: 'Lawrence, a deacon of Rome, was martyred in 258, four days after Pope Sixtus II. Tradition tells that when he was ordered to hand over the Church’s treasures he presented the poor, and that he met death on a gridiron with a jest. Rome has loved him ever since as one of its chief patrons.',
    es: 'Lorenzo, diácono de Roma, murió mártir en el año 258, cuatro días después del papa Sixto II. Cuenta la tradición que, cuando le exigieron los tesoros de la Iglesia, presentó a los pobres, y que afrontó con buen humor la muerte en una parrilla. Roma lo quiere desde entonces como uno de sus grandes patronos.',
  },
  clare_of_assisi_virgin: {
    en: 'At about eighteen, Clare slipped away from her noble home in Assisi to follow Christ in the way of Saint Francis. For some forty years she led her sisters at San Damiano, holding firmly to the privilege of owning nothing. The pope approved her rule just before her death in 1253, and the Poor Clares live by it still.',
    es: 'Hacia los dieciocho años, Clara huyó de su noble casa de Asís para seguir a Cristo al modo de san Francisco. Durante unos cuarenta años guio a sus hermanas en San Damián, defendiendo con firmeza el privilegio de no poseer nada. El papa aprobó su regla poco antes de su muerte, en 1253, y las clarisas la siguen viviendo.',
  },
  jane_frances_de_chantal_religious: {
    en: 'Jane de Chantal was left a widow with four young children when her husband was killed in a hunting accident, and she slowly learned to forgive the man responsible. With her friend and guide Saint Francis de Sales she founded the Visitation, an order gentle enough for women of frail health. She persevered through long inner darkness, and died in 1641.',
    es: 'Juana de Chantal quedó viuda con cuatro hijos pequeños cuando su esposo murió en un accidente de caza, y poco a poco aprendió a perdonar al responsable. Con su amigo y guía, san Francisco de Sales, fundó la Visitación, una orden abierta también a mujeres de salud frágil. Perseveró en medio de una larga oscuridad interior y murió en 1641.',
  },
  pontian_i_pope_and_hippolytus_of_rome_priest: {
    en: 'In 235 Pope Pontian and the priest Hippolytus were banished together to Sardinia, where both died of their hardships. Tradition holds that Hippolytus had led a party against the popes, and was reconciled before the end. Their bodies were brought back to Rome, which honors them on one day.',
    es: 'En el año 235, el papa Ponciano y el sacerdote Hipólito fueron desterrados juntos a Cerdeña, donde murieron a causa de las penalidades. Según la tradición, Hipólito había encabezado un grupo opuesto a los papas y se reconcilió antes de morir. Sus cuerpos fueron llevados a Roma, que los honra en un mismo día.',
  },
  maximilian_mary_raymund_kolbe_priest: {
    en: 'Maximilian Kolbe, a Polish Franciscan, spread love for Mary Immaculate through the press in Poland and Japan. As a prisoner at Auschwitz he stepped forward to take the place of a husband and father who had been condemned to starve. He died on August 14, 1941, and the man he saved was present at his canonization.',
    es: 'Maximiliano Kolbe, franciscano polaco, difundió el amor a la Inmaculada por medio de la prensa en Polonia y en Japón. Preso en Auschwitz, se ofreció a ocupar el lugar de un padre de familia condenado a morir de hambre. Murió el 14 de agosto de 1941, y el hombre a quien salvó asistió a su canonización.',
  },
  stephen_i_of_hungary: {
    en: 'Stephen was crowned the first king of Hungary about the year 1000. He founded dioceses and monasteries, had churches built for the villages, and urged his son to be merciful and to welcome strangers. He died in 1038, having entrusted his kingdom, tradition says, to the Mother of God.',
    es: 'Esteban fue coronado primer rey de Hungría hacia el año 1000. Fundó diócesis y monasterios, mandó construir iglesias para las aldeas y aconsejó a su hijo ser misericordioso y acoger a los extranjeros. Murió en 1038, después de confiar su reino, según la tradición, a la Madre de Dios.',
  },
  john_eudes_priest: {
    en: 'John Eudes, a priest of Normandy, nursed victims of the plague and preached more than a hundred parish missions. He founded one congregation to form priests and another to shelter women who wanted a new start in life. He died in 1680, and was a pioneer of the feasts of the Hearts of Jesus and Mary.',
    es: 'Juan Eudes, sacerdote de Normandía, cuidó a los apestados y predicó más de cien misiones parroquiales. Fundó una congregación para formar sacerdotes y otra para acoger a mujeres que querían rehacer su vida. Murió en 1680 y fue pionero de las fiestas de los Corazones de Jesús y de María.',
  },
  bernard_of_clairvaux_abbot: {
    en: 'Bernard arrived at the struggling monastery of Cîteaux with some thirty relatives and friends, and was soon sent to found Clairvaux. He became the counselor of popes and kings, yet is best loved for his sermons on the Song of Songs and on Our Lady. He died in 1153, having taught that the measure of loving God is to love without measure.',
    es: 'Bernardo llegó al pobre monasterio de Císter con unos treinta parientes y amigos, y pronto fue enviado a fundar Claraval. Fue consejero de papas y reyes, pero se le quiere sobre todo por sus sermones sobre el Cantar de los Cantares y sobre la Virgen. Murió en 1153, tras enseñar que la medida del amor a Dios es amarlo sin medida.',
  },
  pius_x_pope: {
    en: 'Giuseppe Sarto, born to a poor family near Venice, was a parish priest at heart even after he became Pope Pius X in 1903. Wishing to restore all things in Christ, he renewed catechism and sacred music, encouraged frequent Communion and opened it to young children. He died in 1914, grieving over the war that had just begun.',
    es: 'José Sarto, nacido en una familia pobre cerca de Venecia, siguió teniendo corazón de párroco cuando en 1903 llegó a ser el papa Pío X. Deseoso de restaurarlo todo en Cristo, renovó la catequesis y la música sagrada, fomentó la Comunión frecuente y la abrió a los niños. Murió en 1914, afligido por la guerra que acababa de estallar.',
  },
  rose_of_lima_virgin: {
    en: 'Rose lived as a lay Dominican in her parents’ home in Lima, helping to support them with her needlework and flowers. She prayed and did penance in a little hut in the garden, and nursed the sick poor of the city. She died in 1617, at thirty-one, and was the first person from the Americas to be canonized.',
    es: 'Rosa vivió como terciaria dominica en la casa de sus padres, en Lima, y ayudaba a sostenerlos con sus bordados y sus flores. Oraba y hacía penitencia en una pequeña ermita del huerto, y cuidaba a los enfermos pobres de la ciudad. Murió en 1617, a los treinta y un años, y fue la primera santa de América.',
  },
  bartholomew_apostle: {
    en: 'Bartholomew is named in every list of the Twelve, and is commonly taken to be Nathanael of Cana, whom Philip brought to Jesus. Nathanael doubted that anything good could come from Nazareth, but Jesus praised him as a man without deceit, and he believed. Tradition says that he preached in India and Armenia, and died a martyr.',
    es: 'Bartolomé figura en todas las listas de los Doce, y se le suele identificar con Natanael de Caná, a quien Felipe llevó hasta Jesús. Natanael dudaba de que de Nazaret pudiera salir algo bueno, pero Jesús lo elogió como hombre sin doblez, y él creyó. Según la tradición, predicó en la India y en Armenia y murió mártir.',
  },
  louis_ix_of_france: {
    en: 'Louis IX became king of France at twelve, and was a devoted husband and the father of eleven children. He was known for giving justice to the weak, for making peace with his neighbors and for serving the poor at his own table. He died of disease near Tunis in 1270, while on crusade.',
    es: 'Luis IX fue rey de Francia desde los doce años, esposo fiel y padre de once hijos. Se distinguió por hacer justicia a los débiles, buscar la paz con sus vecinos y servir a los pobres en su propia mesa. Murió de enfermedad cerca de Túnez en 1270, durante una cruzada.',
  },
  joseph_of_calasanz_priest: {
    en: 'Joseph Calasanz, a priest from Aragon, was moved by the children in the streets of Rome, and in 1597 opened a free school for them. He founded the Piarists to carry on the work, and in old age bore slander and the ruin of his order with the patience of Job. He died in 1648, trusting that it would rise again, as it did.',
    es: 'José de Calasanz, sacerdote aragonés, se conmovió ante los niños de las calles de Roma, y en 1597 abrió para ellos una escuela gratuita. Fundó a los escolapios para continuar la obra, y en su vejez soportó con la paciencia de Job las calumnias y la ruina de su orden. Murió en 1648, confiando en que resurgiría, como así fue.',
  },
  monica_of_hippo: {
    en: 'Monica, a Christian of North Africa, won her difficult husband to the faith by her patience. For many years she wept and prayed for her son Augustine, and followed him to Milan, where she saw him baptized in 387. She died at Ostia that same year, asking only to be remembered at the altar of the Lord.',
    es: 'Mónica, cristiana del norte de África, ganó para la fe a su difícil esposo a fuerza de paciencia. Durante muchos años lloró y oró por su hijo Agustín, y lo siguió hasta Milán, donde lo vio bautizarse en el año 387. Murió en Ostia ese mismo año, pidiendo solo que la recordaran ante el altar del Señor.',
  },
  augustine_of_hippo_bishop: {
    en: 'Augustine looked for happiness in pleasure, ambition and philosophy before he surrendered to Christ and was baptized by Saint Ambrose. He was bishop of Hippo, in North Africa, for some thirty-five years until his death in 430, and few have shaped Christian thought so deeply. His Confessions tell God that our heart is restless until it rests in him.',
    es: 'Agustín buscó la felicidad en el placer, la ambición y la filosofía antes de rendirse a Cristo y ser bautizado por san Ambrosio. Fue obispo de Hipona, en el norte de África, unos treinta y cinco años, hasta su muerte en el 430, y pocos han marcado tanto el pensamiento cristiano. En sus Confesiones dice a Dios que nuestro corazón está inquieto hasta que descanse en él.',
  },
  passion_of_saint_john_the_baptist: {
    en: 'John the Baptist was imprisoned for telling Herod that it was not lawful to have his brother’s wife. At a birthday banquet, bound by a rash oath and afraid of his guests, Herod had him beheaded. John, who went before the Lord in his birth and his preaching, went before him also in dying for the truth.',
    es: 'Juan el Bautista fue encarcelado por decirle a Herodes que no le era lícito tener a la mujer de su hermano. En un banquete de cumpleaños, atado por un juramento imprudente y por temor a sus invitados, Herodes mandó decapitarlo. Juan, que precedió al Señor en el nacimiento y en la predicación, lo precedió también al morir por la verdad.',
  },
};
