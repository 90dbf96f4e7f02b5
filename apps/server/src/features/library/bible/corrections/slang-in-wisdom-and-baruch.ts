import type { Correction } from './correction';

export const slangInWisdomAndBaruch: Correction = {
  reason: 'These two books were drafted in street slang.',
  changes: {
    'WIS 1:3': { 'porque los pensamientos chuecos': 'Los pensamientos torcidos' },
    'WIS 1:13': {
      'le da gusto ver cuando alguien pierde la vida': 'se complace en que perezcan los vivientes',
    },
    'WIS 2:12': { 'nos cae mal': 'nos incomoda' },
    'WIS 2:16': {
      'le saca la vuelta a nuestros caminos como si estuviéramos sucios':
        'se aparta de nuestros caminos como de algo impuro',
      'que Dios es su papá': 'de que Dios es su padre',
    },
    'WIS 2:19': { calarlo: 'probarlo', 'a ver qué tan mansito es': 'para conocer su mansedumbre' },
    'WIS 2:20': { 'total, según él, lo van a proteger': 'pues, según él, será protegido' },
    'WIS 2:22': { 'por portarse bien': 'por la santidad' },
    'WIS 2:23': { 'para que no se echara a perder': 'para la inmortalidad' },
    'WIS 2:24': {
      'se metió al mundo': 'entró en el mundo',
      'a los que se juntan con él les toca vivirla': 'la sufren los que le pertenecen',
    },
    'WIS 3:1': { 'les va a llegar': 'los alcanzará' },
    'WIS 3:5': {
      'un poquito de disciplina, van a recibir algo muy bueno':
        'una breve corrección, recibirán grandes bienes',
      'vio que valían la pena para estar con él': 'los halló dignos de él',
    },
    'WIS 3:6': { 'Los caló como se cala': 'Los probó como se prueba' },
    'WIS 4:8': { nomás: 'solo' },
    'WIS 4:10': {
      'le cayó bien a Dios, Dios lo quiso mucho': 'agradó a Dios, Dios lo amó',
      'puros pecadores': 'pecadores',
    },
    'WIS 4:12': {
      'lo llamativo de hacer cosas malas no te deja ver las cosas buenas':
        'la fascinación del mal oscurece el bien',
    },
    'WIS 4:14': { 'su forma de ser': 'su alma', 'se apuró': 'se apresuró' },
    'WIS 6:5': { 'les va a caer encima': 'vendrá sobre ustedes' },
    'WIS 6:9': { 'no metan la pata': 'no caigan' },
    'WIS 6:12': {
      'brilla bonito': 'resplandece',
      'la quieren la pueden ver bien fácil': 'la aman la contemplan fácilmente',
    },
    'WIS 6:14': { 'no va a batallar': 'no se fatigará', 'la va a encontrar': 'la encontrará' },
    'WIS 6:15': { 'rápido se va a quitar de': 'pronto quedará libre de' },
    'WIS 6:16': { 'valen la pena para estar con ella': 'son dignos de ella' },
    'WIS 7:8': { 'más que los puestos de poder y los': 'a los cetros y a los' },
    'WIS 7:9': { 'preciosa carísima': 'preciosa', puñito: 'puñado' },
    'WIS 7:10': { 'estar sano y verme bien': 'a la salud y la belleza' },
    'WIS 7:11': { 'puras cosas buenas': 'todos los bienes' },
    'WIS 7:22': {
      'bien rápido para entender, que es santo': 'inteligente, santo',
      'que tiene de todo, muy fino, que se mueve libre, que habla clarito':
        'múltiple, sutil, ágil, claro',
      'diferente a todo, que no le entra nada malo, que le gusta lo bueno, abusado, que nada lo detiene':
        'diáfano, invulnerable, amante del bien, agudo, incontenible',
    },
    'WIS 7:23': {
      'se mete por todos los espíritus rápidos para entender, limpios y muy finos':
        'penetra todos los espíritus inteligentes, puros y sutiles',
    },
    'WIS 7:25': { 'que esté sucio se le puede meter': 'manchado puede entrar en ella' },
    'WIS 7:26': { 'limpiecito de cómo trabaja Dios': 'sin mancha de la obra de Dios' },
    'WIS 7:29': { 'más bonita': 'más hermosa' },
    'WIS 9:15': { 'que se echa a perder': 'corruptible' },
    'WIS 9:16': {
      'Apenas y le atinamos': 'Apenas alcanzamos',
      'batallamos para encontrarle': 'con trabajo le encontramos',
    },
    'WIS 11:22': { báscula: 'balanza', gotita: 'gota' },
    'WIS 11:23': {
      'le tienes compasión a todos': 'te compadeces de todos',
      'tienes poder para hacer lo que sea': 'todo lo puedes',
      'te haces de la vista gorda con los pecados de la gente para darles chance de arrepentirse':
        'pasas por alto los pecados de los hombres para que se arrepientan',
    },
    'WIS 11:24': {
      'quieres a todas': 'amas todas',
      'no le tienes asco a nada': 'no aborreces nada',
      'pues nunca': 'nunca',
    },
    'WIS 12:1': { 'que nunca se echa a perder': 'incorruptible' },
    'WIS 12:2': { 'la están regando, los llamas la atención': 'pecan, los amonestas' },
    'WIS 12:17': { 'los que se creen muy salsas, los': 'los insolentes los' },
    'WIS 12:18': { 'dándonos mucho chance': 'con gran indulgencia' },
    'WIS 12:19': {
      'tu gente': 'tu pueblo',
      'buena onda': 'bondadoso',
      'una esperanza bien grande': 'una gran esperanza',
      'cuando la regamos': 'a los que pecan',
    },
    'WIS 13:1': { tonta: 'necia' },
    'WIS 13:3': {
      'por andar encantados con lo bonito que se veían': 'encantados con su belleza',
      'el mero creador': 'el autor mismo',
    },
    'WIS 13:4': { 'se quedaron con el ojo cuadrado': 'se asombraron' },
    'WIS 13:6': {
      'Pero bueno,': 'Con todo,',
      'chance andan perdidos': 'tal vez se extravían',
      'andan buscando a Dios y con ganas de': 'buscan a Dios y desean',
    },
    'WIS 18:7': { 'Tu gente': 'Tu pueblo' },
    'WIS 18:8': { 'te cobraste con': 'castigaste a' },
    'WIS 18:9': { parejo: 'por igual', papás: 'padres' },
    'WIS 18:14': {
      'bien calladito': 'en silencio',
      'iba corriendo justo a la mitad': 'llegaba a la mitad de su carrera',
    },
    'WIS 18:15': { brincó: 'se lanzó', 'guerrero enojado': 'guerrero implacable' },
    'WIS 19:9': { 'brincaban como borreguitos': 'saltaban como corderos' },
    'BAR 1:15': { 'la cara de vergüenza': 'la vergüenza', 'hoy —a los': 'hoy: a los' },
    'BAR 1:19': { 'unos dejados': 'negligentes' },
    'BAR 1:22': { 'dioses raros': 'dioses extraños' },
    'BAR 3:9': { 'Para oreja para que le entiendas a': 'Presta oído para entender' },
    'BAR 3:10': {
      'Cómo está eso, Israel, de que andas': 'Cómo es, Israel, que estás',
      'de que te has': 'que te has',
      'de que andas manchado': 'que te has manchado',
    },
    'BAR 3:11': { 'y de que te': 'y que te' },
    'BAR 3:13': { 'te la hubieras pasado tranquilo y': 'habrías vivido' },
    'BAR 3:15': { 'se ha metido a': 'ha entrado en' },
    'BAR 3:32': { 'se sabe todo': 'todo lo sabe', arregló: 'estableció' },
    'BAR 3:33': { 'muerta de miedo': 'temblando', 'se va rápido': 'va' },
    'BAR 3:34': {
      'Aquí andamos': 'Aquí estamos',
      'bien contentas': 'con alegría',
      'se pusieron felices': 'se alegraron',
    },
    'BAR 3:35': { 'Nadie le llega ni a los talones': 'Ningún otro se le puede comparar' },
    'BAR 3:36': { 'para saber las cosas, y se lo pasó': 'del conocimiento, y se lo dio' },
    'BAR 4:1': {
      'se agarren de ella van a vivir': 'la guarden vivirán',
      'la suelten se van a morir': 'la abandonen morirán',
    },
    'BAR 4:2': {
      'agárrala fuerte': 'abrázala',
      'para donde brille su luz': 'hacia el resplandor de su luz',
    },
    'BAR 4:3': {
      'le andes regalando': 'entregues',
      'le pases las cosas que te convienen a un país de fuera':
        'tus bienes a una nación extranjera',
    },
    'BAR 4:4': {
      'ya nos avisaron qué cosas son las que le gustan': 'se nos ha dado a conocer lo que agrada',
    },
    'BAR 4:6': { 'hacerlos polvo': 'destruirlos' },
    'BAR 4:9': { 'les caía el coraje': 'caía sobre ustedes la ira' },
    'BAR 4:28': {
      'a ustedes se les antojó': 'ustedes decidieron',
      'con más ganas': 'con más empeño',
    },
    'BAR 5:5': {
      'Voltea a tu': 'Mira a tu',
      'se mete': 'se pone',
      'bien contentos de que': 'gozosos porque',
    },
    'BAR 5:7': {
      'los cerros de siempre': 'las colinas eternas',
      'emparejar el piso': 'allanar la tierra',
    },
    'BAR 5:8': { 'que huelen bonito': 'fragantes' },
  },
};
