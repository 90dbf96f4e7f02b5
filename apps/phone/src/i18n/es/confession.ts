import type { Catalogue } from '../en';

export const confession: Catalogue['confession'] = {
  title: 'Confesión',
  heading: 'Para confesarse',
  welcome:
    'No importa cuánto tiempo haya pasado: Dios se alegra de perdonar. Ningún pecado es más grande que su misericordia, y el sacerdote le ayudará en cada paso.',
  prepare: 'Prepárese',
  forAdults: 'Examen de conciencia',
  forAdultsDetail: 'Según los mandamientos, en unos diez minutos',
  forChildren: 'Para niños',
  forChildrenDetail: 'Un examen breve, con palabras sencillas',
  stepsDetail: 'Los pasos y el acto de contrición',
  whenAndWhere: 'Cuándo y dónde',
  noTimes:
    'Este teléfono no tiene guardados horarios de confesión para las próximas semanas. Puede pedir una cita en cualquier parroquia.',
  nearbyDetail: 'Busque en otras parroquias por internet',
  pages: { examination: 'Examen', steps: 'Qué decir' },
  promise: 'Lo que marque nunca se guarda ni se envía. Se borra al salir de esta pantalla.',
  adults: {
    prayer:
      'Espíritu Santo, muéstrame mis pecados como tú los ves. Dame verdadero arrepentimiento y confianza en tu misericordia.',
    before:
      'Repase el tiempo desde su última confesión y marque lo que quiera recordar. Una tentación no es pecado, y usted no tiene culpa de lo que le hayan hecho contra su voluntad.',
    after:
      'Un pecado es mortal cuando la materia es grave, y usted lo sabía y lo eligió libremente. Si tiene dudas, pregunte al sacerdote. Ahora pida perdón a Dios y propóngase, con su ayuda, no volver a pecar.',
  },
  // A child is addressed as "tú".
  children: {
    prayer: 'Jesús, tú siempre me amas. Ayúdame a recordar mis pecados y a arrepentirme de ellos.',
    before:
      'Un pecado es algo malo que haces a propósito. Un accidente no es pecado, y si alguien te hace daño, no es tu culpa.',
    after: 'Dile a Jesús que lo sientes y que quieres mejorar. Él se alegra de perdonarte.',
  },
  goOn: 'Siguiente: qué decir',
  seal: 'Puede quedarse tras la rejilla o, donde se ofrezca, confesarse cara a cara. El sacerdote jamás puede revelar lo que usted confiese.',
  steps: {
    begin: {
      title: '1. Comience',
      advice:
        'Haga la señal de la cruz. Si oye «Ave María purísima», responda «Sin pecado concebida». Diga cuánto tiempo ha pasado, o que es su primera confesión.',
      words: 'Bendígame, padre, porque he pecado. Mi última confesión fue hace…',
    },
    confess: {
      title: '2. Diga sus pecados',
      advice:
        'Diga todos los pecados mortales que recuerde, y más o menos cuántas veces. También es bueno confesar los veniales.',
      words: 'Me arrepiento de estos y de todos mis pecados.',
    },
    listen: {
      title: '3. Reciba la penitencia',
      advice: 'El sacerdote puede darle un consejo. Luego le indica una oración o una buena obra.',
    },
    sorrow: {
      title: '4. Pida perdón',
      advice: 'Use esta oración, otra que sepa o sus propias palabras.',
    },
    absolution: {
      title: '5. Reciba la absolución',
      advice:
        'Por las palabras del sacerdote, Cristo le perdona. Haga la señal de la cruz y responda:',
      words: 'Amén.',
    },
    thanks: {
      title: '6. Vaya en paz',
      advice:
        'Dé gracias a Dios, cumpla pronto la penitencia y repare el daño que pueda. Un pecado olvidado sin culpa también queda perdonado. Si era mortal, dígalo la próxima vez.',
    },
  },
  finish: 'Terminar',
  leaveQuestion: '¿Salir y borrar su lista?',
  leaveMessage: 'Lo que marcó no se guarda en ningún lugar.',
  leave: 'Borrar y salir',
};
