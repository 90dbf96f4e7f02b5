export const holyWeekAndEaster = {
  palm_sunday_of_the_passion_of_the_lord: {
    en: 'Jesus entered Jerusalem on a donkey, while the crowds spread branches before him and cried, “Hosanna!” Today we carry palms with them, and then listen to the story of his Passion. So begins Holy Week, in which the Church follows her Lord step by step to the cross and the Resurrection.',
    es: 'Jesús entró en Jerusalén montado en un burro, mientras la gente tendía ramos a su paso y gritaba: «¡Hosanna!». Hoy llevamos palmas con ellos y escuchamos después el relato de su Pasión. Así comienza la Semana Santa, en la que la Iglesia sigue a su Señor paso a paso hasta la cruz y la Resurrección.',
  },
  holy_monday: {
    en: 'Six days before the Passover, Jesus was at supper with his friends in Bethany. Mary anointed his feet with costly perfume, and its fragrance filled the house. Judas called it a waste, but Jesus accepted her love as a preparation for his burial.',
    es: 'Seis días antes de la Pascua, Jesús cenaba con sus amigos en Betania. María le ungió los pies con un perfume muy costoso, y la casa se llenó de su fragancia. Judas lo tuvo por un derroche, pero Jesús aceptó aquel amor como preparación para su sepultura.',
  },
  holy_tuesday: {
    en: 'In today’s Gospel Jesus, deeply troubled, tells his disciples that one of them will betray him. Judas goes out into the night, and Peter, who promises to lay down his life, hears that he will deny his Lord three times. Jesus knows the weakness of his friends, and loves them to the end.',
    es: 'En el Evangelio de hoy, Jesús, profundamente conmovido, anuncia a sus discípulos que uno de ellos lo va a entregar. Judas sale en plena noche, y Pedro, que promete dar la vida, oye que negará tres veces a su Señor. Jesús conoce la debilidad de sus amigos y los ama hasta el extremo.',
  },
  holy_wednesday: {
    en: 'Today’s Gospel tells how Judas agreed to hand Jesus over for thirty pieces of silver. At table each of the disciples asks, “Is it I, Lord?” On the eve of the Paschal Triduum we ask the same, trusting in his mercy.',
    es: 'El Evangelio de hoy cuenta cómo Judas acordó entregar a Jesús por treinta monedas de plata. En la mesa, cada discípulo pregunta: «¿Soy yo, Señor?». En vísperas del Triduo Pascual hacemos la misma pregunta, confiados en su misericordia.',
  },
  thursday_of_the_lords_supper: {
    en: 'On the night before he died, Jesus washed his disciples’ feet and gave them his Body and Blood under the signs of bread and wine. This evening’s Mass opens the Paschal Triduum, with thanks for the Eucharist, the priesthood and the commandment to love one another. Afterward the faithful keep watch with him, as he asked in Gethsemane.',
    es: 'La noche antes de morir, Jesús lavó los pies a sus discípulos y les dio su Cuerpo y su Sangre bajo los signos del pan y del vino. La Misa de esta tarde abre el Triduo Pascual y da gracias por la Eucaristía, el sacerdocio y el mandamiento del amor. Después los fieles velan con él, como pidió en Getsemaní.',
  },
  friday_of_the_passion_of_the_lord: {
    en: 'Today Jesus was crucified and gave up his life for the salvation of the world. No Mass is celebrated: the Church listens to Saint John’s Passion, prays for all people, venerates the cross and receives Communion. It is a day of fasting and abstinence, of silence and of gratitude for so great a love.',
    es: 'Hoy Jesús fue crucificado y entregó su vida por la salvación del mundo. No se celebra la Misa: la Iglesia escucha la Pasión según san Juan, ora por todos, adora la cruz y recibe la Comunión. Es día de ayuno y abstinencia, de silencio y de gratitud por un amor tan grande.',
  },
  holy_saturday: {
    en: 'All day the Church waits in silence at the tomb of the Lord, who has gone down among the dead. After nightfall the Easter Vigil begins, with new fire, the paschal candle and the long story of God’s saving deeds. Then the Alleluia returns, new Christians are baptized, and we celebrate Christ risen from the dead.',
    es: 'Durante el día, la Iglesia espera en silencio junto al sepulcro del Señor, que ha descendido al lugar de los muertos. Al caer la noche comienza la Vigilia Pascual, con el fuego nuevo, el cirio y el largo relato de las obras de Dios. Entonces vuelve el Aleluya, se bautizan los nuevos cristianos y celebramos a Cristo resucitado.',
  },
  easter_sunday: {
    en: 'Early on the first day of the week, the women came to the tomb and found the stone rolled away. Christ is risen: he has conquered sin and death, and opened to us a life that does not end. This is the feast of feasts, and its joy fills the fifty days until Pentecost.',
    es: 'El primer día de la semana, muy temprano, las mujeres fueron al sepulcro y hallaron la piedra removida. Cristo ha resucitado: ha vencido al pecado y a la muerte y nos ha abierto una vida que no termina. Es la fiesta de las fiestas, y su alegría llena los cincuenta días hasta Pentecostés.',
  },
  easter_monday: {
    en: 'The Church keeps the eight days of Easter as one great feast. Today the women hurry from the empty tomb, fearful and overjoyed, and Jesus himself meets them on the way. He tells them not to be afraid, and sends them to his brothers.',
    es: 'La Iglesia celebra los ocho días de la Pascua como una sola gran fiesta. Hoy las mujeres se alejan de prisa del sepulcro vacío, con temor y gran alegría, y Jesús mismo les sale al encuentro. Les dice que no tengan miedo y las envía a sus hermanos.',
  },
  easter_tuesday: {
    en: 'On this third day of Easter, the Gospel finds Mary Magdalene weeping at the tomb. She takes the risen Jesus for the gardener, until he calls her by name. Then she goes to the disciples with the news that she has seen the Lord.',
    es: 'En este tercer día de Pascua, el Evangelio encuentra a María Magdalena llorando junto al sepulcro. Confunde a Jesús resucitado con el jardinero, hasta que él la llama por su nombre. Entonces va a los discípulos con la noticia de que ha visto al Señor.',
  },
  easter_wednesday: {
    en: 'Today’s Gospel follows two disheartened disciples on the road to Emmaus. A stranger walks with them and opens the Scriptures, and their hearts burn within them. They know him at last in the breaking of the bread, as we do at every Mass.',
    es: 'El Evangelio de hoy acompaña a dos discípulos desanimados camino de Emaús. Un desconocido camina con ellos y les explica las Escrituras, y les arde el corazón. Al fin lo reconocen al partir el pan, como nosotros en cada Misa.',
  },
  easter_thursday: {
    en: 'In today’s Gospel the risen Jesus stands among his frightened disciples and wishes them peace. He shows them his hands and feet and eats before them, for he is no ghost. Then he opens their minds to the Scriptures and makes them his witnesses.',
    es: 'En el Evangelio de hoy, Jesús resucitado se presenta entre sus discípulos asustados y les da la paz. Les muestra las manos y los pies y come delante de ellos, porque no es un fantasma. Luego les abre el entendimiento para comprender las Escrituras y los hace sus testigos.',
  },
  easter_friday: {
    en: 'In today’s Gospel the disciples have fished all night and caught nothing. At dawn a voice from the shore tells them to cast again, the net fills, and the beloved disciple cries, “It is the Lord!” The risen Jesus already has a fire lit and breakfast waiting.',
    es: 'En el Evangelio de hoy, los discípulos han pasado la noche sin pescar nada. Al amanecer, una voz desde la orilla les manda echar otra vez la red, que se llena, y el discípulo amado exclama: «¡Es el Señor!». Jesús resucitado ya los espera con las brasas encendidas y la comida lista.',
  },
  easter_saturday: {
    en: 'Today Saint Mark recalls how slow the disciples were to believe those who had seen the risen Lord. Jesus reproaches them, and then entrusts to these same men the Gospel for the whole world. Soon Peter and John will say that they cannot keep from speaking of what they have seen and heard.',
    es: 'Hoy san Marcos recuerda cuánto les costó a los discípulos creer a quienes habían visto al Resucitado. Jesús se lo reprocha, y luego confía a esos mismos hombres el Evangelio para el mundo entero. Pronto Pedro y Juan dirán que no pueden callar lo que han visto y oído.',
  },
  divine_mercy_sunday: {
    en: 'On the eighth day of Easter, the Gospel tells how the risen Jesus gave his apostles the power to forgive sins and showed his wounds to Thomas. In 2000, as he canonized Saint Faustina, Saint John Paul II named this the Sunday of Divine Mercy. It invites everyone, however far away, to come to Jesus with trust.',
    es: 'En el octavo día de Pascua, el Evangelio cuenta cómo Jesús resucitado dio a sus apóstoles el poder de perdonar los pecados y mostró sus llagas a Tomás. En el año 2000, al canonizar a santa Faustina, san Juan Pablo II lo llamó Domingo de la Divina Misericordia. Invita a todos, por lejos que estén, a acercarse a Jesús con confianza.',
  },
};
