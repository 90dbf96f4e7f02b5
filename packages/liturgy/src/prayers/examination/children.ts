import type { Topic } from './topic';

export const examinationForChildren: Topic[] = [
  {
    en: {
      rubric: 'With God',
      title: 'God loves me',
      sins: [
        'I have skipped my prayers.',
        'I have used God’s name in a bad way.',
        'I have refused to go to Mass, or played around there.',
      ],
    },
    es: {
      rubric: 'Con Dios',
      title: 'Dios me ama',
      sins: [
        'No he rezado mis oraciones.',
        'He dicho el nombre de Dios sin respeto.',
        'Me he negado a ir a Misa, o he jugado durante la Misa.',
      ],
    },
  },
  {
    en: {
      rubric: 'At home',
      title: 'I love my family',
      sins: [
        'I have disobeyed my parents, or talked back.',
        'I have fought with my brothers or sisters.',
        'I have been lazy about my chores or homework.',
      ],
    },
    es: {
      rubric: 'En casa',
      title: 'Quiero a mi familia',
      sins: [
        'He desobedecido a mis papás, o les he contestado mal.',
        'He peleado con mis hermanos.',
        'Por pereza, no he ayudado en casa o no he hecho la tarea.',
      ],
    },
  },
  {
    en: {
      rubric: 'With others',
      title: 'I love others as Jesus does',
      sins: [
        'I have teased or hurt someone, or left them out.',
        'I have told lies, or cheated.',
        'I have taken something that was not mine.',
        'I have chosen to watch or say things that I knew were wrong.',
        'I have refused to share, or to forgive.',
      ],
    },
    es: {
      rubric: 'Con los demás',
      title: 'Amo a los demás como Jesús',
      sins: [
        'Me he burlado de alguien, lo he lastimado o lo he dejado fuera.',
        'He dicho mentiras, o he hecho trampa.',
        'He tomado algo que no era mío.',
        'He visto o dicho a propósito cosas que sabía que estaban mal.',
        'No he querido compartir o perdonar.',
      ],
    },
  },
];
