import type { Meditation } from './meditation';

export const mysterySets = ['joyful', 'luminous', 'sorrowful', 'glorious'] as const;
export type MysterySet = (typeof mysterySets)[number];

export const mysteries: Record<MysterySet, Meditation[]> = {
  joyful: [
    {
      citation: 'Lk 1:38',
      artworkId: 'art-advent-annunciation',
      en: {
        title: 'The Annunciation',
        text: 'Mary said, “Behold, the servant of the Lord; let it be done to me according to your word.”',
      },
      es: {
        title: 'La Anunciación',
        text: 'María dijo: “He aquí la sierva del Señor; hágase en mí según tu palabra”.',
      },
    },
    {
      citation: 'Lk 1:41',
      artworkId: 'art-advent-visitation',
      en: {
        title: 'The Visitation',
        text: 'When Elizabeth heard Mary’s greeting, the baby leaped in her womb; and Elizabeth was filled with the Holy Spirit.',
      },
      es: {
        title: 'La Visitación',
        text: 'Cuando Isabel oyó el saludo de María, el niño saltó en su seno; e Isabel quedó llena del Espíritu Santo.',
      },
    },
    {
      citation: 'Lk 2:7',
      artworkId: 'art-christmas-adoration-of-the-shepherds',
      en: {
        title: 'The Nativity',
        text: 'Mary gave birth to her firstborn son. She wrapped him in bands of cloth and laid him in a manger, because there was no room for them in the inn.',
      },
      es: {
        title: 'El Nacimiento de Jesús',
        text: 'María dio a luz a su hijo primogénito. Lo envolvió en pañales y lo puso en un pesebre, porque no había sitio para ellos en la posada.',
      },
    },
    {
      citation: 'Lk 2:22',
      en: {
        title: 'The Presentation in the Temple',
        text: 'When the days of their purification according to the law of Moses were fulfilled, they brought Jesus up to Jerusalem to present him to the Lord.',
      },
      es: {
        title: 'La Presentación en el Templo',
        text: 'Cuando se cumplieron los días de su purificación según la ley de Moisés, llevaron a Jesús a Jerusalén para presentarlo al Señor.',
      },
    },
    {
      citation: 'Lk 2:46',
      en: {
        title: 'The Finding in the Temple',
        text: 'After three days they found Jesus in the temple, sitting in the middle of the teachers, both listening to them and asking them questions.',
      },
      es: {
        title: 'El Niño perdido y hallado en el Templo',
        text: 'Al cabo de tres días encontraron a Jesús en el templo, sentado en medio de los maestros, escuchándolos y haciéndoles preguntas.',
      },
    },
  ],
  luminous: [
    {
      citation: 'Mt 3:17',
      artworkId: 'art-christmas-baptism-of-christ',
      en: {
        title: 'The Baptism in the Jordan',
        text: 'Behold, a voice out of the heavens said, “This is my beloved Son, with whom I am well pleased.”',
      },
      es: {
        title: 'El Bautismo en el Jordán',
        text: 'Una voz de los cielos decía: “Este es mi Hijo amado, en quien me complazco”.',
      },
    },
    {
      citation: 'Jn 2:5',
      en: {
        title: 'The Wedding at Cana',
        text: 'The mother of Jesus said to the servants, “Whatever he says to you, do it.”',
      },
      es: {
        title: 'Las bodas de Caná',
        text: 'La madre de Jesús dijo a los sirvientes: “Hagan lo que él les diga”.',
      },
    },
    {
      citation: 'Mk 1:15',
      artworkId: 'art-ordinary-sermon-on-the-mount',
      en: {
        title: 'The Proclamation of the Kingdom',
        text: 'Jesus said, “The time is fulfilled, and God’s Kingdom is at hand! Repent, and believe in the Good News.”',
      },
      es: {
        title: 'El anuncio del Reino de Dios',
        text: 'Jesús decía: “¡El tiempo se ha cumplido y el Reino de Dios está cerca! Arrepiéntanse y crean en la Buena Nueva”.',
      },
    },
    {
      citation: 'Mt 17:2',
      artworkId: 'art-lent-transfiguration',
      en: {
        title: 'The Transfiguration',
        text: 'Jesus was transfigured before them. His face shone like the sun, and his garments became as white as the light.',
      },
      es: {
        title: 'La Transfiguración',
        text: 'Jesús se transfiguró ante ellos. Su rostro brillaba como el sol, y sus ropas se volvieron blancas como la luz.',
      },
    },
    {
      citation: 'Lk 22:19',
      artworkId: 'art-triduum-last-supper',
      en: {
        title: 'The Institution of the Eucharist',
        text: 'Jesus took bread, and when he had given thanks, he broke and gave it to them, saying, “This is my body which is given for you. Do this in memory of me.”',
      },
      es: {
        title: 'La institución de la Eucaristía',
        text: 'Jesús tomó el pan, dio gracias, lo partió y se lo dio, diciendo: “Esto es mi cuerpo, que es entregado por ustedes; hagan esto en memoria de mí”.',
      },
    },
  ],
  sorrowful: [
    {
      citation: 'Lk 22:41-42',
      en: {
        title: 'The Agony in the Garden',
        text: 'Jesus knelt down and prayed, saying, “Father, if you are willing, remove this cup from me. Nevertheless, not my will, but yours, be done.”',
      },
      es: {
        title: 'La oración en el huerto',
        text: 'Jesús, puesto de rodillas, oró diciendo: “Padre, si quieres, aparta de mí este cáliz; pero no se haga mi voluntad, sino la tuya”.',
      },
    },
    {
      citation: 'Is 53:5',
      en: {
        title: 'The Scourging at the Pillar',
        text: 'He was pierced for our transgressions. He was crushed for our iniquities. The punishment that brought our peace was on him; and by his wounds we are healed.',
      },
      es: {
        title: 'La flagelación del Señor',
        text: 'Él fue traspasado por nuestras rebeliones y aplastado por nuestras maldades; el castigo que nos trajo la paz cayó sobre él, y por sus heridas fuimos nosotros sanados.',
      },
    },
    {
      citation: 'Jn 19:2',
      en: {
        title: 'The Crowning with Thorns',
        text: 'The soldiers twisted thorns into a crown and put it on his head, and dressed him in a purple garment.',
      },
      es: {
        title: 'La coronación de espinas',
        text: 'Los soldados trenzaron espinas en forma de corona y se la pusieron en la cabeza, y lo vistieron con un manto de púrpura.',
      },
    },
    {
      citation: 'Jn 19:17',
      artworkId: 'art-lent-christ-carrying-the-cross',
      en: {
        title: 'The Carrying of the Cross',
        text: 'Jesus went out, bearing his cross, to the place called the Place of a Skull, which is called in Hebrew, Golgotha.',
      },
      es: {
        title: 'Jesús con la cruz a cuestas',
        text: 'Jesús salió, llevando su cruz, al lugar llamado de la Calavera, que en hebreo se llama Gólgota.',
      },
    },
    {
      citation: 'Lk 23:46',
      artworkId: 'art-triduum-christ-crucified',
      en: {
        title: 'The Crucifixion',
        text: 'Jesus, crying with a loud voice, said, “Father, into your hands I commit my spirit!” Having said this, he breathed his last.',
      },
      es: {
        title: 'La crucifixión y muerte del Señor',
        text: 'Jesús, clamando a gran voz, dijo: “Padre, en tus manos encomiendo mi espíritu”. Y habiendo dicho esto, expiró.',
      },
    },
  ],
  glorious: [
    {
      citation: 'Mt 28:5-6',
      artworkId: 'art-easter-resurrection',
      en: {
        title: 'The Resurrection',
        text: 'The angel said to the women, “Do not be afraid, for I know that you seek Jesus, who has been crucified. He is not here, for he has risen.”',
      },
      es: {
        title: 'La Resurrección',
        text: 'El ángel les dijo a las mujeres: “No tengan miedo. Yo sé que andan buscando a Jesús, el que fue crucificado. Pero él no está aquí, porque ha resucitado”.',
      },
    },
    {
      citation: 'Lk 24:50-51',
      artworkId: 'art-easter-ascension-of-christ',
      en: {
        title: 'The Ascension',
        text: 'Jesus lifted up his hands and blessed them. While he blessed them, he withdrew from them and was carried up into heaven.',
      },
      es: {
        title: 'La Ascensión',
        text: 'Jesús, alzando sus manos, los bendijo. Y bendiciéndolos, se separó de ellos, y fue llevado al cielo.',
      },
    },
    {
      citation: 'Acts 2:3-4',
      artworkId: 'art-easter-pentecost',
      en: {
        title: 'The Descent of the Holy Spirit',
        text: 'Tongues like fire appeared and were distributed to them, and one sat on each of them. They were all filled with the Holy Spirit.',
      },
      es: {
        title: 'La venida del Espíritu Santo',
        text: 'Se les aparecieron lenguas como de fuego que se repartieron y se posaron sobre cada uno de ellos. Todos fueron llenos del Espíritu Santo.',
      },
    },
    {
      citation: 'Lk 1:48-49',
      artworkId: 'art-ordinary-assumption-of-the-virgin',
      en: {
        title: 'The Assumption of Mary',
        text: 'Mary said, “From now on, all generations will call me blessed. For he who is mighty has done great things for me. Holy is his name.”',
      },
      es: {
        title: 'La Asunción de María',
        text: 'María dijo: “A partir de ahora, todas las generaciones me llamarán dichosa. Porque el que es poderoso ha hecho grandes cosas por mí. Santo es su nombre”.',
      },
    },
    {
      citation: 'Rv 12:1',
      artworkId: 'art-ordinary-coronation-of-the-virgin',
      en: {
        title: 'The Coronation of Mary',
        text: 'A great sign was seen in heaven: a woman clothed with the sun, and the moon under her feet, and on her head a crown of twelve stars.',
      },
      es: {
        title: 'La Coronación de María',
        text: 'Se vio una gran señal en el cielo: una mujer vestida de sol, con la luna bajo sus pies, y en su cabeza una corona de doce estrellas.',
      },
    },
  ],
};
