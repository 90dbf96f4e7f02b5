export const july = {
  junipero_serra_priest: {
    en: 'Junípero Serra, a Franciscan professor on Majorca, left his university chair for the missions of Mexico. In his fifties, and lame in one leg, he went north to California and founded its first nine missions, beginning with San Diego in 1769. He died at Carmel in 1784, and Pope Francis canonized him in Washington in 2015.',
    es: 'Junípero Serra, franciscano y profesor en Mallorca, dejó su cátedra por las misiones de México. Con más de cincuenta años y una pierna enferma, partió a la Alta California y fundó sus primeras nueve misiones, empezando por San Diego en 1769. Murió en Carmel en 1784, y el papa Francisco lo canonizó en Washington en 2015.',
  },
  thomas_apostle: {
    en: 'Thomas was ready to go and die with Jesus, yet would not believe in the Resurrection until he had seen the wounds. When the risen Lord stood before him, he answered, “My Lord and my God!” Tradition says that he carried the Gospel to India, where ancient Christian communities still bear his name.',
    es: 'Tomás estaba dispuesto a morir con Jesús, pero no quiso creer en la Resurrección hasta ver sus llagas. Cuando el Resucitado se presentó ante él, exclamó: «¡Señor mío y Dios mío!». Según la tradición llevó el Evangelio a la India, donde antiguas comunidades cristianas llevan todavía su nombre.',
  },
  elizabeth_of_portugal: {
    en: 'Elizabeth, a princess of Aragon, was married very young to King Denis of Portugal, and bore his unfaithfulness with patience while she cared for the poor. More than once she made peace within her family, even between her husband and her son when they were at war. As a widow she lived in the spirit of Saint Francis, and she died in 1336 on one more errand of peace.',
    es: 'Isabel, infanta de Aragón, se casó muy joven con el rey Dionisio de Portugal, y sobrellevó sus infidelidades con paciencia mientras cuidaba de los pobres. Más de una vez puso paz en su familia, incluso entre su esposo y su hijo, que estaban en guerra. Ya viuda vivió según el espíritu de san Francisco, y murió en 1336 en una última misión de paz.',
  },
  anthony_zaccaria_priest: {
    en: 'Anthony Zaccaria studied medicine, then turned to the care of souls and became a priest. In Milan he founded the Barnabites and the Angelic Sisters of Saint Paul, and drew married people too into the renewal of the Church. He preached Christ crucified and love for the Eucharist, and died in 1539, at thirty-six.',
    es: 'Antonio María Zaccaría estudió medicina, pero se dedicó al cuidado de las almas y se hizo sacerdote. En Milán fundó a los barnabitas y a las Angélicas de San Pablo, y sumó también a los casados a la renovación de la Iglesia. Predicó a Cristo crucificado y el amor a la Eucaristía, y murió en 1539, a los treinta y seis años.',
  },
  maria_goretti_virgin: {
    en: 'Maria Goretti, the daughter of poor Italian farmworkers, was eleven when a neighbor attacked her and stabbed her as she resisted. She died the next day, in 1902, saying that she forgave him and wanted him with her in heaven. He repented in prison, begged her mother’s pardon and lived to see Maria canonized.',
    es: 'María Goretti, hija de campesinos italianos pobres, tenía once años cuando un vecino la agredió y, al resistirse ella, la apuñaló. Murió al día siguiente, en 1902, diciendo que lo perdonaba y que lo quería con ella en el cielo. Él se arrepintió en la cárcel, pidió perdón a la madre y llegó a ver a María canonizada.',
  },
  augustine_zhao_rong_priest_and_companions_martyrs: {
    en: 'Augustine Zhao Rong was a Chinese guard who was won to Christ by the faith of a missionary prisoner. He became a priest, and died for that faith in 1815. He heads a company of 120 martyrs in China between 1648 and 1930: children, parents, catechists, religious, priests and bishops, most of them Chinese.',
    es: 'Agustín Zhao Rong era un guardia chino a quien ganó para Cristo la fe de un misionero preso. Llegó a ser sacerdote y murió por esa fe en 1815. Encabeza a 120 mártires de China, muertos entre 1648 y 1930: niños, padres de familia, catequistas, religiosos, sacerdotes y obispos, en su mayoría chinos.',
  },
  benedict_of_nursia_abbot: {
    en: 'Benedict left his studies in Rome to seek God in a cave at Subiaco, and later, in the sixth century, founded the monastery of Monte Cassino. His Rule orders each day around prayer, work and reading, and asks monks to welcome every guest as Christ and to prefer nothing to his love. He is the father of Western monks and a patron of Europe.',
    es: 'Benito dejó sus estudios en Roma para buscar a Dios en una cueva de Subiaco, y más tarde, en el siglo VI, fundó el monasterio de Montecasino. Su Regla ordena el día entre oración, trabajo y lectura, y pide recibir a cada huésped como a Cristo y no anteponer nada a su amor. Es padre de los monjes de Occidente y patrono de Europa.',
  },
  henry_ii_emperor: {
    en: 'Henry, duke of Bavaria, became king of Germany and was crowned emperor in 1014. With his wife, Saint Cunegunda, he supported monasteries, worked for the reform of the Church and founded the diocese of Bamberg. He died in 1024, having sought holiness amid the duties of government.',
    es: 'Enrique, duque de Baviera, fue rey de Alemania y recibió la corona imperial en 1014. Con su esposa, santa Cunegunda, sostuvo monasterios, trabajó por la reforma de la Iglesia y fundó la diócesis de Bamberg. Murió en 1024, tras buscar la santidad entre los deberes del gobierno.',
  },
  kateri_tekakwitha_virgin: {
    en: 'Kateri, the daughter of a Mohawk chief and a Christian Algonquin mother, was orphaned and scarred by smallpox as a child. Baptized at Easter of 1676 and harassed for her faith, she left what is now New York for a mission near Montreal, where she vowed herself to Christ. She died there in 1680, at about twenty-four, and is loved as the Lily of the Mohawks.',
    es: 'Kateri, hija de un jefe mohawk y de una algonquina cristiana, quedó de niña huérfana y marcada por la viruela. Bautizada en la Pascua de 1676 y hostigada por su fe, dejó el actual estado de Nueva York por una misión cercana a Montreal, donde se consagró a Cristo. Allí murió en 1680, con unos veinticuatro años, y se la conoce como el Lirio de los Mohawks.',
  },
  camillus_de_lellis_priest: {
    en: 'Camillus was a soldier who gambled away all that he had before he turned to God. A wound in his leg that never healed showed him how badly the sick were treated, and he founded an order, marked by a red cross, to serve them as a mother would her only child. He died in Rome in 1614, and is a patron of the sick, of nurses and of hospitals.',
    es: 'Camilo fue un soldado que lo perdió todo en el juego antes de volverse a Dios. Una llaga incurable en la pierna le hizo ver lo mal que se trataba a los enfermos, y fundó una orden, señalada con una cruz roja, para servirlos como una madre a su único hijo. Murió en Roma en 1614 y es patrono de los enfermos, los enfermeros y los hospitales.',
  },
  bonaventure_of_bagnoregio_bishop: {
    en: 'Bonaventure taught theology in Paris and then led the Franciscans for seventeen years, keeping the young order together by his wisdom and gentleness. He wrote a life of Saint Francis and The Journey of the Mind to God, in which all learning leads to love. Made a cardinal, he died in 1274 at the Council of Lyon, working for unity with the Greek Church.',
    es: 'Buenaventura enseñó teología en París y luego dirigió a los franciscanos durante diecisiete años, manteniendo unida a la joven orden con sabiduría y mansedumbre. Escribió una vida de san Francisco y el Itinerario de la mente a Dios, donde todo saber conduce al amor. Ya cardenal, murió en 1274 en el Concilio de Lyon, trabajando por la unión con la Iglesia griega.',
  },
  apollinaris_of_ravenna_bishop: {
    en: 'Apollinaris is honored as the first bishop of Ravenna, where he preached Christ probably in the second century. Tradition tells that he was beaten and driven out again and again, and always returned to his flock. The great mosaic in his basilica at Classe shows him at prayer in a green meadow, among his sheep.',
    es: 'Apolinar es venerado como primer obispo de Rávena, donde anunció a Cristo probablemente en el siglo II. Cuenta la tradición que fue golpeado y expulsado una y otra vez, y que siempre volvía con su rebaño. El gran mosaico de su basílica de Classe lo muestra orando en un prado verde, entre sus ovejas.',
  },
  lawrence_of_brindisi_priest: {
    en: 'Lawrence was a Capuchin with a rare gift for languages, who studied the Bible in Hebrew and Greek and preached across Europe. He led his order and served popes and princes as an envoy, yet the heart of his day was always the Mass. He died in Lisbon in 1619, having gone to plead with the king for the people of Naples.',
    es: 'Lorenzo fue un capuchino con una rara facilidad para los idiomas, que estudiaba la Biblia en hebreo y en griego y predicó por toda Europa. Dirigió su orden y fue embajador de papas y príncipes, pero el centro de su día era siempre la Misa. Murió en Lisboa en 1619, adonde había ido a interceder ante el rey por el pueblo de Nápoles.',
  },
  mary_magdalene: {
    en: 'Mary of Magdala, whom Jesus freed from seven demons, followed him from Galilee and stood by his cross. On Easter morning she was weeping at the tomb when the risen Lord called her by name and sent her to tell the others. For this she is called the apostle to the apostles.',
    es: 'María de Magdala, a quien Jesús libró de siete demonios, lo siguió desde Galilea y permaneció junto a su cruz. En la mañana de Pascua lloraba ante el sepulcro cuando el Resucitado la llamó por su nombre y la envió a anunciarlo a los demás. Por eso se la llama apóstol de los apóstoles.',
  },
  bridget_of_sweden_religious: {
    en: 'Bridget was a Swedish noblewoman, happily married and the mother of eight children. As a widow she founded a religious order and moved to Rome, where she dwelt in prayer on the Passion of Christ and spoke frankly to popes and kings. She died in 1373, after a pilgrimage to the Holy Land, and is a patron of Europe.',
    es: 'Brígida fue una noble sueca, felizmente casada y madre de ocho hijos. Al enviudar fundó una orden religiosa y se trasladó a Roma, donde meditaba la Pasión de Cristo y hablaba con franqueza a papas y reyes. Murió en 1373, tras peregrinar a Tierra Santa, y es patrona de Europa.',
  },
  sharbel_makhluf_priest: {
    en: 'Sharbel, who tended flocks as a boy in the mountains of Lebanon, became a Maronite monk and priest at Annaya. He lived his last twenty-three years as a hermit, in silence, work and adoration of the Eucharist, and died on Christmas Eve of 1898. Christians and Muslims alike come to his tomb to pray for healing.',
    es: 'Chárbel, que de niño cuidaba rebaños en las montañas del Líbano, fue monje y sacerdote maronita en Annaya. Vivió sus últimos veintitrés años como ermitaño, en silencio, trabajo y adoración a la Eucaristía, y murió en la Nochebuena de 1898. Cristianos y musulmanes acuden a su tumba para pedir la salud.',
  },
  james_apostle: {
    en: 'James and his brother John left their father’s boat to follow Jesus, who called them sons of thunder. He was with the Lord at the Transfiguration and in Gethsemane, and was the first apostle to be martyred, by order of Herod Agrippa. Tradition places his tomb at Compostela in Spain, to which pilgrims have walked for a thousand years.',
    es: 'Santiago y su hermano Juan dejaron la barca de su padre para seguir a Jesús, que los llamó hijos del trueno. Estuvo con el Señor en la Transfiguración y en Getsemaní, y fue el primer apóstol mártir, por orden de Herodes Agripa. La tradición sitúa su sepulcro en Compostela, adonde caminan los peregrinos desde hace mil años.',
  },
  joachim_and_anne_parents_of_mary: {
    en: 'The Gospels do not name Mary’s parents, but a tradition from the second century calls them Joachim and Anne. It tells that they prayed through long childless years before their daughter was given to them. As the grandparents of Jesus, they are the patrons of all who hand on the faith to their children’s children.',
    es: 'Los Evangelios no nombran a los padres de María, pero una tradición del siglo II los llama Joaquín y Ana. Cuenta que oraron durante largos años sin hijos hasta que Dios les dio a su niña. Como abuelos de Jesús, son patronos de quienes transmiten la fe a los hijos de sus hijos.',
  },
  martha_of_bethany_mary_of_bethany_and_lazarus_of_bethany: {
    en: 'Jesus loved Martha, Mary and Lazarus, and found a welcome in their home at Bethany. Martha served him and confessed him as the Son of God, Mary sat listening at his feet, and Lazarus came out of the tomb at his call. Since 2021 the three have been honored together, as a family of the Lord’s friends.',
    es: 'Jesús amaba a Marta, a María y a Lázaro, y hallaba acogida en su casa de Betania. Marta lo sirvió y lo confesó como Hijo de Dios, María lo escuchó sentada a sus pies y Lázaro salió del sepulcro al oír su voz. Desde 2021 se honra a los tres juntos, como una familia de amigos del Señor.',
  },
  peter_chrysologus_bishop: {
    en: 'Peter was bishop of Ravenna in the fifth century, when it was the capital of the Western empire. He kept his sermons short so as not to tire his hearers, and filled them with wonder that God should become man. Later ages named him Chrysologus, “of golden words.”',
    es: 'Pedro fue obispo de Rávena en el siglo V, cuando era la capital del Imperio de Occidente. Hacía breves sus sermones para no cansar a los oyentes, y los llenaba de asombro ante el Dios hecho hombre. La posteridad lo llamó Crisólogo, «palabra de oro».',
  },
  ignatius_of_loyola_priest: {
    en: 'Ignatius, a Basque nobleman, was recovering from a cannonball wound when he read the lives of Christ and the saints, and noticed the lasting joy that they left in him. From that discovery grew his Spiritual Exercises and, with friends from the University of Paris, the Society of Jesus. He died in Rome in 1556, having sought in all things the greater glory of God.',
    es: 'Ignacio, noble vasco, se reponía de una herida de cañón cuando leyó la vida de Cristo y de los santos y notó la alegría duradera que le dejaban. De ese descubrimiento nacieron sus Ejercicios espirituales y, con unos amigos de la Universidad de París, la Compañía de Jesús. Murió en Roma en 1556, tras buscar en todo la mayor gloria de Dios.',
  },
};
