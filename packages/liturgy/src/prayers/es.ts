import { mysteryStanzas } from './rosary';
import type { Wordings } from './prayer-book';

const hailMary =
  'Dios te salve, María, llena eres de gracia, el Señor es contigo; bendita tú eres entre todas las mujeres, y bendito es el fruto de tu vientre, Jesús.\nSanta María, Madre de Dios, ruega por nosotros, pecadores, ahora y en la hora de nuestra muerte. Amén.';

const hailHolyQueen =
  'Dios te salve, Reina y Madre de misericordia, vida, dulzura y esperanza nuestra; Dios te salve. A ti llamamos los desterrados hijos de Eva; a ti suspiramos, gimiendo y llorando en este valle de lágrimas.\nEa, pues, Señora, abogada nuestra, vuelve a nosotros esos tus ojos misericordiosos; y después de este destierro muéstranos a Jesús, fruto bendito de tu vientre.\n¡Oh clemente, oh piadosa, oh dulce Virgen María!';

const prayForUs =
  'V. Ruega por nosotros, Santa Madre de Dios.\nR. Para que seamos dignos de alcanzar las promesas de nuestro Señor Jesucristo.';

export const es: Wordings = {
  'act-of-contrition': {
    title: 'Acto de contrición',
    stanzas: [
      'Señor mío Jesucristo, Dios y hombre verdadero, Creador, Padre y Redentor mío; por ser Vos quien sois, bondad infinita, y porque os amo sobre todas las cosas, me pesa de todo corazón haberos ofendido; también me pesa porque podéis castigarme con las penas del infierno.',
      'Ayudado de vuestra divina gracia, propongo firmemente nunca más pecar, confesarme y cumplir la penitencia que me fuere impuesta. Amén.',
    ],
  },
  'act-of-faith': {
    title: 'Acto de fe',
    stanzas: [
      'Dios mío, creo firmemente que eres un solo Dios en tres Personas divinas: Padre, Hijo y Espíritu Santo. Creo que tu divino Hijo se hizo hombre y murió por nuestros pecados, y que vendrá a juzgar a los vivos y a los muertos.',
      'Creo estas y todas las verdades que enseña la santa Iglesia católica, porque las has revelado Tú, que no puedes engañarte ni engañarnos. Amén.',
    ],
  },
  'act-of-hope': {
    title: 'Acto de esperanza',
    stanzas: [
      'Dios mío, confiando en tu infinita bondad y en tus promesas, espero alcanzar el perdón de mis pecados, el auxilio de tu gracia y la vida eterna, por los méritos de Jesucristo, mi Señor y Redentor. Amén.',
    ],
  },
  'act-of-love': {
    title: 'Acto de caridad',
    stanzas: [
      'Dios mío, te amo sobre todas las cosas, con todo mi corazón y con toda mi alma, porque eres infinitamente bueno y digno de todo amor. Amo a mi prójimo como a mí mismo por amor a Ti. Perdono a todos los que me han ofendido y pido perdón a todos los que he ofendido. Amén.',
    ],
  },
  'angel-of-god': {
    title: 'Ángel de la guarda',
    stanzas: [
      'Ángel de mi guarda, dulce compañía,\nno me desampares ni de noche ni de día;\nno me dejes solo, que me perdería.',
      'Ángel de Dios, que eres mi custodio,\npues la bondad divina me ha encomendado a ti,\nilumíname, guárdame, defiéndeme y gobiérname. Amén.',
    ],
  },
  angelus: {
    title: 'El Ángelus',
    stanzas: [
      'V. El Ángel del Señor anunció a María.\nR. Y concibió por obra y gracia del Espíritu Santo.',
      hailMary,
      'V. He aquí la esclava del Señor.\nR. Hágase en mí según tu palabra.',
      hailMary,
      'V. Y el Verbo se hizo carne.\nR. Y habitó entre nosotros.',
      hailMary,
      prayForUs,
      'Oremos. Infunde, Señor, tu gracia en nuestras almas, para que los que hemos conocido, por el anuncio del Ángel, la Encarnación de tu Hijo Jesucristo, lleguemos, por su Pasión y su Cruz, a la gloria de la Resurrección. Por el mismo Jesucristo, nuestro Señor. Amén.',
    ],
  },
  'anima-christi': {
    title: 'Alma de Cristo',
    stanzas: [
      'Alma de Cristo, santifícame.\nCuerpo de Cristo, sálvame.\nSangre de Cristo, embriágame.\nAgua del costado de Cristo, lávame.\nPasión de Cristo, confórtame.\n¡Oh buen Jesús!, óyeme.\nDentro de tus llagas, escóndeme.\nNo permitas que me aparte de Ti.\nDel maligno enemigo, defiéndeme.\nEn la hora de mi muerte, llámame,\ny mándame ir a Ti,\npara que con tus santos te alabe\npor los siglos de los siglos. Amén.',
    ],
  },
  'apostles-creed': {
    title: 'Credo de los Apóstoles',
    stanzas: [
      'Creo en Dios Padre todopoderoso, Creador del cielo y de la tierra; y en Jesucristo, su único Hijo, nuestro Señor, que fue concebido por obra y gracia del Espíritu Santo, nació de Santa María Virgen, padeció bajo el poder de Poncio Pilato, fue crucificado, muerto y sepultado.',
      'Descendió a los infiernos; al tercer día resucitó de entre los muertos; subió a los cielos y está sentado a la diestra de Dios Padre todopoderoso; desde allí ha de venir a juzgar a los vivos y a los muertos.',
      'Creo en el Espíritu Santo, la santa Iglesia católica, la comunión de los santos, el perdón de los pecados, la resurrección de la carne y la vida eterna. Amén.',
    ],
  },
  'before-a-crucifix': {
    title: 'Ante el crucifijo',
    stanzas: [
      'Miradme, ¡oh mi amado y buen Jesús!, postrado en vuestra santísima presencia; os ruego con el mayor fervor imprimáis en mi corazón vivos sentimientos de fe, esperanza y caridad, verdadero dolor de mis pecados y firmísimo propósito de jamás ofenderos; mientras que yo, con todo el amor y compasión de que soy capaz, voy considerando vuestras cinco llagas, teniendo presente aquello que dijo de Vos, oh buen Jesús, el santo profeta David:',
      '«Han taladrado mis manos y mis pies, y se pueden contar todos mis huesos». Amén.',
    ],
  },
  'come-holy-spirit': {
    title: 'Ven, Espíritu Santo',
    stanzas: [
      'Ven, Espíritu Santo, llena los corazones de tus fieles y enciende en ellos el fuego de tu amor.',
      'V. Envía tu Espíritu y serán creados.\nR. Y renovarás la faz de la tierra.',
      'Oremos. Oh Dios, que has instruido los corazones de los fieles con la luz del Espíritu Santo, concédenos, según el mismo Espíritu, conocer las cosas rectas y gozar siempre de su consuelo. Por Jesucristo, nuestro Señor. Amén.',
    ],
  },
  confiteor: {
    title: 'Yo, pecador',
    stanzas: [
      'Yo, pecador, me confieso a Dios todopoderoso, a la bienaventurada siempre Virgen María, al bienaventurado San Miguel Arcángel, al bienaventurado San Juan Bautista, a los santos Apóstoles San Pedro y San Pablo y a todos los santos, que pequé gravemente con el pensamiento, palabra y obra, por mi culpa, por mi culpa, por mi grandísima culpa.',
      'Por tanto, ruego a la bienaventurada siempre Virgen María, al bienaventurado San Miguel Arcángel, al bienaventurado San Juan Bautista, a los santos Apóstoles San Pedro y San Pablo y a todos los santos, que rueguen por mí a Dios nuestro Señor. Amén.',
    ],
  },
  'de-profundis': {
    title: 'Desde lo profundo (De profundis)',
    stanzas: [
      'Desde lo profundo clamé a Ti, Señor:\nSeñor, oye mi voz.\nEstén atentos tus oídos a la voz de mi súplica.',
      'Si miras, Señor, nuestras maldades,\nSeñor, ¿quién podrá subsistir?\nMas en Ti se halla el perdón,\ny por tu ley he confiado en Ti, Señor.',
      'Mi alma ha confiado en su palabra:\nmi alma ha esperado en el Señor.\nDesde el amanecer hasta la noche,\nespere Israel en el Señor.',
      'Porque en el Señor está la misericordia,\ny en Él hay abundante redención.\nY Él redimirá a Israel de todas sus iniquidades.',
    ],
  },
  'direct-our-actions': {
    title: 'Antes del trabajo',
    stanzas: [
      'Te rogamos, Señor, que prevengas nuestras acciones con tu inspiración y las acompañes con tu auxilio, para que toda nuestra oración y obra comience siempre en Ti, y por Ti comenzada, llegue a su fin. Por Jesucristo, nuestro Señor. Amén.',
    ],
  },
  'divine-praises': {
    title: 'Alabanzas divinas',
    stanzas: [
      'Bendito sea Dios.\nBendito sea su santo Nombre.\nBendito sea Jesucristo, verdadero Dios y verdadero hombre.\nBendito sea el Nombre de Jesús.\nBendito sea su Sacratísimo Corazón.\nBendita sea su Preciosísima Sangre.\nBendito sea Jesús en el Santísimo Sacramento del Altar.\nBendito sea el Espíritu Santo Paráclito.\nBendita sea la excelsa Madre de Dios, María Santísima.\nBendita sea su santa e Inmaculada Concepción.\nBendita sea su gloriosa Asunción.\nBendito sea el nombre de María, Virgen y Madre.\nBendito sea San José, su castísimo esposo.\nBendito sea Dios en sus ángeles y en sus santos.',
    ],
  },
  'eternal-rest': {
    title: 'El descanso eterno',
    stanzas: [
      'Dales, Señor, el descanso eterno,\ny brille para ellos la luz perpetua.',
      'Que sus almas y las de todos los fieles difuntos, por la misericordia de Dios, descansen en paz. Amén.',
    ],
  },
  'fatima-prayer': {
    title: 'Oh Jesús mío (oración de Fátima)',
    stanzas: [
      'Oh Jesús mío, perdona nuestros pecados, líbranos del fuego del infierno, lleva al cielo a todas las almas, especialmente a las más necesitadas de tu misericordia. Amén.',
    ],
  },
  'glory-be': {
    title: 'Gloria al Padre',
    stanzas: [
      'Gloria al Padre, y al Hijo, y al Espíritu Santo.',
      'Como era en el principio, ahora y siempre, por los siglos de los siglos. Amén.',
    ],
  },
  'grace-after-meals': {
    title: 'Gracias después de comer',
    stanzas: [
      'Te damos gracias, Dios omnipotente, por todos tus beneficios, a Ti que vives y reinas por los siglos de los siglos. Que las almas de los fieles difuntos, por la misericordia de Dios, descansen en paz. Amén.',
    ],
  },
  'grace-before-meals': {
    title: 'Bendición de la mesa',
    stanzas: [
      'Bendícenos, Señor, y bendice estos alimentos que por tu bondad vamos a recibir. Por Jesucristo, nuestro Señor. Amén.',
    ],
  },
  'hail-holy-queen': {
    title: 'La Salve (Salve Regina)',
    stanzas: [hailHolyQueen, prayForUs],
  },
  'hail-mary': {
    title: 'Ave María',
    stanzas: [hailMary],
  },
  'jesus-mary-joseph': {
    title: 'Jesús, José y María',
    stanzas: [
      'Jesús, José y María, os doy el corazón y el alma mía.\nJesús, José y María, asistidme en mi última agonía.\nJesús, José y María, con vosotros descanse en paz el alma mía. Amén.',
    ],
  },
  'jesus-prayer': {
    title: 'Oración de Jesús',
    stanzas: ['Señor Jesucristo, Hijo de Dios, ten piedad de mí, pecador.'],
  },
  magnificat: {
    title: 'El Magníficat',
    stanzas: [
      'Mi alma glorifica al Señor,\ny mi espíritu se llena de gozo en Dios, mi Salvador.\nPorque ha puesto los ojos en la humildad de su esclava;\npor tanto, desde ahora me llamarán bienaventurada todas las generaciones.',
      'Porque ha hecho en mí cosas grandes el Todopoderoso,\ncuyo nombre es santo,\ny cuya misericordia se derrama de generación en generación\nsobre los que le temen.',
      'Hizo alarde del poder de su brazo:\ndeshizo las miras del corazón de los soberbios.\nDerribó del solio a los poderosos\ny ensalzó a los humildes.\nColmó de bienes a los hambrientos,\ny a los ricos los despidió sin nada.',
      'Acogió a Israel, su siervo,\nacordándose de su misericordia,\nsegún la promesa que hizo a nuestros padres,\na Abraham y a su descendencia por los siglos de los siglos.',
    ],
  },
  memorare: {
    title: 'Acordaos',
    stanzas: [
      'Acordaos, oh piadosísima Virgen María, que jamás se ha oído decir que ninguno de los que han acudido a vuestra protección, implorado vuestra asistencia y reclamado vuestro socorro haya sido abandonado de Vos.',
      'Animado con esta confianza, a Vos también acudo, oh Madre, Virgen de las vírgenes, y aunque gimiendo bajo el peso de mis pecados, me atrevo a comparecer ante vuestra presencia soberana.',
      'No desechéis mis súplicas, oh Madre del Verbo divino; antes bien, escuchadlas y acogedlas benignamente. Amén.',
    ],
  },
  'miraculous-medal': {
    title: 'Medalla Milagrosa',
    stanzas: ['Oh María, sin pecado concebida, rogad por nosotros, que recurrimos a Vos.'],
  },
  'morning-offering': {
    title: 'Ofrecimiento del día',
    stanzas: [
      'Oh Jesús, por el Inmaculado Corazón de María, te ofrezco mis oraciones, obras, alegrías y sufrimientos de este día, por todas las intenciones de tu Sagrado Corazón, en unión con el Santo Sacrificio de la Misa en todo el mundo, en reparación de mis pecados, por las intenciones de todos mis parientes y amigos, y en particular por las intenciones del Santo Padre. Amén.',
    ],
  },
  'my-queen-my-mother': {
    title: 'Oh Señora mía',
    stanzas: [
      '¡Oh Señora mía! ¡Oh Madre mía! Yo me ofrezco enteramente a ti, y en prueba de mi filial afecto te consagro en este día mis ojos, mis oídos, mi lengua, mi corazón; en una palabra, todo mi ser.',
      'Ya que soy todo tuyo, oh Madre de bondad, guárdame y defiéndeme como cosa y posesión tuya. Amén.',
    ],
  },
  'nunc-dimittis': {
    title: 'Cántico de Simeón (Nunc dimittis)',
    stanzas: [
      'Ahora, Señor, despides a tu siervo en paz,\nsegún tu palabra;\nporque han visto mis ojos tu salvación,\nla cual has preparado ante la faz de todos los pueblos:\nluz para iluminar a los gentiles,\ny gloria de tu pueblo Israel.',
    ],
  },
  'o-sacrament-most-holy': {
    title: 'Alabanza al Santísimo Sacramento',
    stanzas: [
      'Alabanzas y gracias sean dadas\nen todo momento\nal santísimo y divinísimo Sacramento.',
    ],
  },
  'o-salutaris': {
    title: 'Oh saludable Hostia (O salutaris)',
    stanzas: [
      'Oh saludable Hostia,\nque abres la puerta del cielo:\nnos apremian las guerras del enemigo;\ndanos fortaleza, préstanos auxilio.',
      'Al Señor, uno y trino,\nsea la gloria sempiterna;\nque Él nos dé en la patria\nla vida que no tiene fin. Amén.',
    ],
  },
  'our-father': {
    title: 'Padre nuestro',
    stanzas: [
      'Padre nuestro, que estás en el cielo,\nsantificado sea tu nombre;\nvenga a nosotros tu reino;\nhágase tu voluntad en la tierra como en el cielo.',
      'Danos hoy nuestro pan de cada día;\nperdona nuestras ofensas,\ncomo también nosotros perdonamos a los que nos ofenden;\nno nos dejes caer en la tentación,\ny líbranos del mal. Amén.',
    ],
  },
  'regina-caeli': {
    title: 'Reina del cielo (Regina caeli)',
    stanzas: [
      'V. Reina del cielo, alégrate, aleluya.\nR. Porque el Señor, a quien mereciste llevar, aleluya.',
      'V. Resucitó según su palabra, aleluya.\nR. Ruega a Dios por nosotros, aleluya.',
      'V. Gózate y alégrate, Virgen María, aleluya.\nR. Porque verdaderamente resucitó el Señor, aleluya.',
      'Oremos. Oh Dios, que por la Resurrección de tu Hijo, nuestro Señor Jesucristo, te has dignado alegrar al mundo, concédenos que, por su Madre, la Virgen María, alcancemos los gozos de la vida eterna. Por el mismo Jesucristo, nuestro Señor. Amén.',
    ],
  },
  rosary: {
    title: 'El Rosario',
    stanzas: [
      'Se hace la señal de la cruz y se rezan el Credo de los Apóstoles, un padrenuestro, tres avemarías y un gloria.',
      'En cada una de las cinco decenas se anuncia el misterio y se medita mientras se rezan un padrenuestro, diez avemarías, un gloria y la oración de Fátima.',
      ...mysteryStanzas('es'),
      'Después de la quinta decena:',
      hailHolyQueen,
      prayForUs,
      'Oremos. Oh Dios, cuyo Hijo unigénito, con su vida, muerte y resurrección, nos alcanzó el premio de la vida eterna, concédenos que, meditando estos misterios del santísimo Rosario de la bienaventurada Virgen María, imitemos lo que contienen y alcancemos lo que prometen. Por el mismo Jesucristo, nuestro Señor. Amén.',
    ],
  },
  'saint-joseph': {
    title: 'San José',
    stanzas: [
      'Oh Dios, que con inefable providencia te dignaste elegir al bienaventurado José por esposo de tu santísima Madre, te rogamos nos concedas tener como intercesor en el cielo al que veneramos como protector en la tierra. Tú que vives y reinas por los siglos de los siglos. Amén.',
    ],
  },
  'saint-michael': {
    title: 'San Miguel Arcángel',
    stanzas: [
      'San Miguel Arcángel, defiéndenos en la batalla; sé nuestro amparo contra la perversidad y asechanzas del demonio.',
      'Reprímale Dios, pedimos suplicantes; y tú, Príncipe de la milicia celestial, arroja al infierno con el divino poder a Satanás y a los demás espíritus malignos que andan dispersos por el mundo para la perdición de las almas. Amén.',
    ],
  },
  'sign-of-the-cross': {
    title: 'La señal de la cruz',
    stanzas: [
      'Por la señal de la Santa Cruz, de nuestros enemigos líbranos, Señor, Dios nuestro.',
      'En el nombre del Padre, y del Hijo, y del Espíritu Santo. Amén.',
    ],
  },
  'spiritual-communion': {
    title: 'Comunión espiritual',
    stanzas: [
      'Creo, Jesús mío, que estás realmente presente en el Santísimo Sacramento del Altar. Te amo sobre todas las cosas y deseo recibirte en mi alma.',
      'Pero como ahora no puedo recibirte sacramentalmente, ven al menos espiritualmente a mi corazón. Y como si ya te hubiese recibido, te abrazo y me uno del todo a Ti. No permitas, Señor, que jamás me separe de Ti. Amén.',
    ],
  },
  'sub-tuum': {
    title: 'Bajo tu amparo',
    stanzas: [
      'Bajo tu amparo nos acogemos, Santa Madre de Dios; no deseches las súplicas que te dirigimos en nuestras necesidades; antes bien, líbranos siempre de todo peligro, oh Virgen gloriosa y bendita. Amén.',
    ],
  },
  suscipe: {
    title: 'Tomad, Señor, y recibid',
    stanzas: [
      'Tomad, Señor, y recibid toda mi libertad, mi memoria, mi entendimiento y toda mi voluntad, todo mi haber y mi poseer. Vos me lo disteis; a Vos, Señor, lo torno.',
      'Todo es vuestro; disponed a toda vuestra voluntad. Dadme vuestro amor y gracia, que esta me basta. Amén.',
    ],
  },
  'tantum-ergo': {
    title: 'Veneremos, pues (Tantum ergo)',
    stanzas: [
      'Veneremos, pues, postrados\ntan grande Sacramento;\ny la antigua figura\nceda el puesto al nuevo rito;\nla fe supla\nla incapacidad de los sentidos.',
      'Al Padre y al Hijo\nsean dadas alabanza y júbilo,\nsalud, honor,\npoder y bendición;\nuna gloria igual sea dada\nal que de uno y de otro procede. Amén.',
    ],
  },
  'visit-this-house': {
    title: 'Oración de la noche',
    stanzas: [
      'Visita, te rogamos, Señor, esta morada, y aleja de ella todas las asechanzas del enemigo; habiten en ella tus santos ángeles para guardarnos en paz, y tu bendición sea siempre sobre nosotros. Por Jesucristo, nuestro Señor. Amén.',
    ],
  },
  'we-adore-thee': {
    title: 'Te adoramos, oh Cristo',
    stanzas: [
      'V. Te adoramos, oh Cristo, y te bendecimos.\nR. Porque por tu santa Cruz redimiste al mundo.',
    ],
  },
};
