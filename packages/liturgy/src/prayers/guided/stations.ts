import type { Meditation } from './meditation';

export const stations: Meditation[] = [
  {
    citation: 'Mk 15:15',
    en: {
      title: 'Jesus is condemned to death',
      text: 'Pilate, wishing to please the multitude, released Barabbas to them, and handed over Jesus, when he had flogged him, to be crucified.',
    },
    es: {
      title: 'Jesús es condenado a muerte',
      text: 'Pilato, queriendo complacer a la multitud, les soltó a Barrabás y entregó a Jesús, después de haberlo azotado, para que fuera crucificado.',
    },
  },
  {
    citation: 'Jn 19:16-17',
    artworkId: 'art-lent-christ-carrying-the-cross',
    en: {
      title: 'Jesus takes up his cross',
      text: 'They took Jesus and led him away. He went out, bearing his cross, to the place called the Place of a Skull.',
    },
    es: {
      title: 'Jesús carga con la cruz',
      text: 'Tomaron a Jesús y se lo llevaron. Salió, llevando su cruz, al lugar llamado de la Calavera.',
    },
  },
  {
    en: {
      title: 'Jesus falls the first time',
      text: 'Lord Jesus, you fall under the weight of our sins, and you rise for love of us. When we fall, give us the grace to rise with you.',
    },
    es: {
      title: 'Jesús cae por primera vez',
      text: 'Señor Jesús, caes bajo el peso de nuestros pecados y te levantas por amor a nosotros. Cuando caigamos, danos la gracia de levantarnos contigo.',
    },
  },
  {
    citation: 'Lk 2:34-35',
    en: {
      title: 'Jesus meets his Mother',
      text: 'Simeon said to Mary, his mother, “A sword will pierce through your own soul, that the thoughts of many hearts may be revealed.”',
    },
    es: {
      title: 'Jesús se encuentra con su Madre',
      text: 'Simeón dijo a María, su madre: “Una espada atravesará tu propia alma, para que se revelen los pensamientos de muchos corazones”.',
    },
  },
  {
    citation: 'Lk 23:26',
    en: {
      title: 'Simon of Cyrene helps Jesus carry the cross',
      text: 'When they led him away, they took one Simon of Cyrene, coming from the country, and laid the cross on him to carry it after Jesus.',
    },
    es: {
      title: 'El Cireneo ayuda a Jesús a llevar la cruz',
      text: 'Tomaron a cierto Simón de Cirene, que venía del campo, y le pusieron encima la cruz para que la llevase tras Jesús.',
    },
  },
  {
    en: {
      title: 'Veronica wipes the face of Jesus',
      text: 'Lord Jesus, one woman steps out of the crowd to wipe your face. Give us her courage, and teach us to know your face in all who suffer.',
    },
    es: {
      title: 'La Verónica limpia el rostro de Jesús',
      text: 'Señor Jesús, una mujer sale de entre la multitud para limpiar tu rostro. Danos su valentía, y enséñanos a reconocerte en todos los que sufren.',
    },
  },
  {
    en: {
      title: 'Jesus falls the second time',
      text: 'Lord Jesus, you fall again, and again you go on. When we return to the same sins, keep us from losing hope in your mercy.',
    },
    es: {
      title: 'Jesús cae por segunda vez',
      text: 'Señor Jesús, caes de nuevo, y de nuevo sigues adelante. Cuando volvamos a los mismos pecados, no dejes que perdamos la esperanza en tu misericordia.',
    },
  },
  {
    citation: 'Lk 23:28',
    en: {
      title: 'Jesus meets the women of Jerusalem',
      text: 'Jesus, turning to them, said, “Daughters of Jerusalem, do not weep for me, but weep for yourselves and for your children.”',
    },
    es: {
      title: 'Jesús consuela a las mujeres de Jerusalén',
      text: 'Jesús, vuelto hacia ellas, les dijo: “Hijas de Jerusalén, no lloren por mí, sino lloren por ustedes mismas y por sus hijos”.',
    },
  },
  {
    en: {
      title: 'Jesus falls the third time',
      text: 'Lord Jesus, your strength is spent, but your love is not. Stay with all who can go no further, and keep us faithful to the end.',
    },
    es: {
      title: 'Jesús cae por tercera vez',
      text: 'Señor Jesús, se agotan tus fuerzas, pero no tu amor. Quédate con los que ya no pueden más, y haznos fieles hasta el final.',
    },
  },
  {
    citation: 'Jn 19:23',
    en: {
      title: 'Jesus is stripped of his garments',
      text: 'The soldiers took his garments and made four parts, to every soldier a part; and also the tunic. Now the tunic was without seam, woven from the top throughout.',
    },
    es: {
      title: 'Jesús es despojado de sus vestiduras',
      text: 'Los soldados tomaron sus vestidos e hicieron cuatro partes, a cada soldado una parte; y también la túnica. La túnica era sin costura, tejida de arriba abajo.',
    },
  },
  {
    citation: 'Lk 23:33-34',
    en: {
      title: 'Jesus is nailed to the cross',
      text: 'When they came to the place that is called the Skull, they crucified him there. Jesus said, “Father, forgive them, for they do not know what they are doing.”',
    },
    es: {
      title: 'Jesús es clavado en la cruz',
      text: 'Cuando llegaron al lugar llamado de la Calavera, lo crucificaron allí. Y Jesús decía: “Padre, perdónalos, porque no saben lo que hacen”.',
    },
  },
  {
    citation: 'Lk 23:46',
    artworkId: 'art-triduum-christ-crucified',
    en: {
      title: 'Jesus dies on the cross',
      text: 'Jesus, crying with a loud voice, said, “Father, into your hands I commit my spirit!” Having said this, he breathed his last.',
    },
    es: {
      title: 'Jesús muere en la cruz',
      text: 'Jesús, clamando a gran voz, dijo: “Padre, en tus manos encomiendo mi espíritu”. Y habiendo dicho esto, expiró.',
    },
  },
  {
    citation: 'Lk 23:52-53',
    en: {
      title: 'Jesus is taken down from the cross',
      text: 'Joseph of Arimathea went to Pilate, and asked for Jesus’ body. He took it down and wrapped it in a linen cloth.',
    },
    es: {
      title: 'Jesús es bajado de la cruz',
      text: 'José de Arimatea fue a Pilato, y pidió el cuerpo de Jesús. Y bajándolo, lo envolvió en una sábana.',
    },
  },
  {
    citation: 'Mk 15:46',
    en: {
      title: 'Jesus is laid in the tomb',
      text: 'Joseph laid him in a tomb which had been cut out of a rock. He rolled a stone against the door of the tomb.',
    },
    es: {
      title: 'Jesús es puesto en el sepulcro',
      text: 'José lo puso en una tumba que estaba cavada en la roca. Luego hizo rodar una piedra a la entrada de la tumba.',
    },
  },
];
