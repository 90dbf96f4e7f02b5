import type { Topic } from './topic';

export const examinationForAdults: Topic[] = [
  {
    en: {
      rubric: 'First commandment',
      title: 'Love God above all things',
      sins: [
        'I have neglected prayer.',
        'I have denied my faith, or chosen to doubt it.',
        'I have put money, success or pleasure before God.',
        'I have turned to superstition, fortune-telling or the occult.',
        'I have despaired of God’s mercy, or used it as an excuse to sin.',
        'I have received Communion knowing that I was in mortal sin.',
        'I have hidden a mortal sin in Confession.',
      ],
    },
    es: {
      rubric: 'Primer mandamiento',
      title: 'Amar a Dios sobre todas las cosas',
      sins: [
        'He descuidado la oración.',
        'He negado mi fe, o he dudado de ella voluntariamente.',
        'He puesto el dinero, el éxito o el placer antes que a Dios.',
        'He recurrido a supersticiones, a la adivinación o a la brujería.',
        'He desesperado de la misericordia de Dios, o la he usado como excusa para pecar.',
        'He comulgado sabiendo que estaba en pecado mortal.',
        'He callado a propósito un pecado mortal en la confesión.',
      ],
    },
  },
  {
    en: {
      rubric: 'Second commandment',
      title: 'Honor God’s name',
      sins: [
        'I have used God’s name carelessly or in anger.',
        'I have spoken with contempt of God, the saints or holy things.',
        'I have sworn falsely, or broken a promise made to God.',
      ],
    },
    es: {
      rubric: 'Segundo mandamiento',
      title: 'Honrar el nombre de Dios',
      sins: [
        'He usado el nombre de Dios sin respeto o con enojo.',
        'He hablado con desprecio de Dios, de los santos o de las cosas sagradas.',
        'He jurado en falso, o no he cumplido una promesa hecha a Dios.',
      ],
    },
  },
  {
    en: {
      rubric: 'Third commandment',
      title: 'Keep the Lord’s Day holy',
      sins: [
        'I have missed Mass on a Sunday or holy day of obligation without a serious reason.',
        'I have come late to Mass, left early or paid no attention, through my own fault.',
        'I have let needless work crowd worship and rest out of Sunday.',
      ],
    },
    es: {
      rubric: 'Tercer mandamiento',
      title: 'Santificar las fiestas',
      sins: [
        'He faltado a Misa un domingo o día de precepto sin un motivo serio.',
        'Por mi culpa he llegado tarde a Misa, he salido antes o no he puesto atención.',
        'Por trabajar sin necesidad, no he dedicado el domingo a Dios y al descanso.',
      ],
    },
  },
  {
    en: {
      rubric: 'Fourth commandment',
      title: 'Honor your father and mother',
      sins: [
        'I have been disrespectful to my parents, or left them alone in their need.',
        'I have been harsh or cold to my family.',
        'I have neglected my children, or their upbringing in the faith.',
        'I have disregarded just laws or rightful authority.',
      ],
    },
    es: {
      rubric: 'Cuarto mandamiento',
      title: 'Honrar a padre y madre',
      sins: [
        'He faltado al respeto a mis padres, o los he dejado solos en su necesidad.',
        'He tratado a mi familia con dureza o frialdad.',
        'He descuidado a mis hijos, o su educación en la fe.',
        'He desobedecido leyes justas o a la autoridad legítima.',
      ],
    },
  },
  {
    en: {
      rubric: 'Fifth commandment',
      title: 'Cherish life',
      sins: [
        'I have nursed anger or hatred, or refused to forgive.',
        'I have hurt someone by violence or cruel words.',
        'I have despised people for their race, origin or condition.',
        'I have had, helped with or urged an abortion.',
        'I have deliberately helped to end an innocent life, as by euthanasia.',
        'I have abused alcohol, drugs or food, or neglected my health.',
        'I have put lives at risk, as by reckless driving.',
        'I have led someone else into sin.',
      ],
    },
    es: {
      rubric: 'Quinto mandamiento',
      title: 'Respetar la vida',
      sins: [
        'He guardado rencor u odio, o me he negado a perdonar.',
        'He herido a alguien con violencia o con palabras crueles.',
        'He despreciado a otros por su raza, su origen o su condición.',
        'He participado en un aborto provocado, o lo he aconsejado.',
        'He ayudado a propósito a quitar una vida inocente, por ejemplo con la eutanasia.',
        'He abusado del alcohol, las drogas o la comida, o he descuidado mi salud.',
        'He puesto vidas en peligro, por ejemplo al manejar con imprudencia.',
        'He llevado a otra persona a pecar.',
      ],
    },
  },
  {
    en: {
      rubric: 'Sixth and ninth commandments',
      title: 'Be pure in body and heart',
      sins: [
        'I have willingly dwelt on lustful thoughts or desires.',
        'I have looked at pornography.',
        'I have committed impure acts by myself.',
        'I have taken part, by my own choice, in sexual acts outside marriage.',
        'I have been unfaithful to my spouse, in deed or in heart.',
        'I have used contraception or sterilization to prevent a child.',
        'I have pressured or used another person for my pleasure.',
      ],
    },
    es: {
      rubric: 'Sexto y noveno mandamientos',
      title: 'Vivir la pureza de cuerpo y corazón',
      sins: [
        'He consentido pensamientos o deseos impuros.',
        'He visto pornografía.',
        'He cometido actos impuros a solas.',
        'He participado por mi voluntad en actos sexuales fuera del matrimonio.',
        'He sido infiel a mi cónyuge, de obra o de corazón.',
        'He recurrido a la anticoncepción o a la esterilización para evitar los hijos.',
        'He presionado o usado a otra persona para mi placer.',
      ],
    },
  },
  {
    en: {
      rubric: 'Seventh and tenth commandments',
      title: 'Be just and generous',
      sins: [
        'I have stolen, damaged or failed to return what is another’s.',
        'I have cheated in work, studies, business or taxes.',
        'I have withheld a fair wage, or a debt that I could pay.',
        'I have wasted or gambled away what others needed.',
        'I have turned away from the poor when I could have helped.',
        'I have given in to envy or greed.',
        'I have been lazy in my duties.',
      ],
    },
    es: {
      rubric: 'Séptimo y décimo mandamientos',
      title: 'Obrar con justicia y generosidad',
      sins: [
        'He robado, dañado o dejado sin devolver lo ajeno.',
        'He hecho trampa en el trabajo, los estudios, los negocios o los impuestos.',
        'No he pagado un salario justo, o una deuda que podía pagar.',
        'He malgastado o apostado lo que otros necesitaban.',
        'He dado la espalda a los pobres cuando podía ayudarlos.',
        'Me he dejado llevar por la envidia o la avaricia.',
        'He descuidado mis deberes por pereza.',
      ],
    },
  },
  {
    en: {
      rubric: 'Eighth commandment',
      title: 'Live in the truth',
      sins: [
        'I have lied.',
        'I have harmed someone’s good name by gossip or slander.',
        'I have judged others rashly, or looked down on them in pride.',
        'I have told a secret that I should have kept.',
      ],
    },
    es: {
      rubric: 'Octavo mandamiento',
      title: 'Vivir en la verdad',
      sins: [
        'He mentido.',
        'He dañado la buena fama de alguien con chismes o calumnias.',
        'He juzgado a otros sin fundamento, o los he mirado con soberbia.',
        'He revelado un secreto que debía guardar.',
      ],
    },
  },
  {
    en: {
      rubric: 'Precepts of the Church',
      title: 'Live with the Church',
      sins: [
        'I have let more than a year pass without confessing my grave sins.',
        'I have neglected to receive Communion in the Easter season.',
        'I have not fasted or abstained from meat when I was bound to.',
        'I have not helped with the Church’s needs as I am able.',
      ],
    },
    es: {
      rubric: 'Mandamientos de la Iglesia',
      title: 'Vivir con la Iglesia',
      sins: [
        'He dejado pasar más de un año sin confesar mis pecados graves.',
        'Por descuido, no he comulgado en el tiempo de Pascua.',
        'No he guardado el ayuno o la abstinencia cuando debía.',
        'No he ayudado a la Iglesia en sus necesidades según mis posibilidades.',
      ],
    },
  },
];
