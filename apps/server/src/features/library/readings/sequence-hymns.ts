import type { Passage, Translation } from '@parish/contract';
import type { AppointedSequence } from '@parish/liturgy/lectionary';
import type { Language } from '@parish/liturgy/vocabulary';

interface Hymn extends Record<Language, string[]> {
  latinTitle: string;
}

// The English is Caswall's. The Spanish is a model's translation, since the one sung at Mass needs
// a licence. Neither has been checked against print.
const hymns: Record<AppointedSequence['hymn'], Hymn> = {
  'victimae-paschali': {
    latinTitle: 'Victimae paschali laudes',
    en: [
      'Forth to the Paschal Victim, Christians, bring\nyour sacrifice of praise.',
      'The Lamb redeems the sheep;\nand Christ, the sinless one,\nhath to the Father sinners reconciled.',
      'Together, death and life\nin a strange conflict strove;\nthe Prince of life, who died,\nnow lives and reigns.',
      'What thou sawest, Mary, say,\nas thou wentest on the way.',
      '“I saw the tomb wherein the living one had lain;\nI saw His glory as He rose again;\nnapkin and linen clothes, and angels twain.\nYea, Christ is risen, my hope, and He\nwill go before you into Galilee.”',
      'We know that Christ indeed has risen from the grave:\nhail, Thou King of victory,\nhave mercy, Lord, and save.\nAmen. Alleluia.',
    ],
    es: [
      'A la Víctima pascual\nofrezcan alabanzas los cristianos.',
      'El Cordero redimió a las ovejas;\nCristo, inocente,\nreconcilió a los pecadores con el Padre.',
      'La muerte y la vida\nse enfrentaron en admirable duelo;\nel Autor de la vida, que murió,\nreina vivo.',
      'Dinos, María,\n¿qué viste en el camino?',
      '«Vi el sepulcro de Cristo viviente\ny la gloria del Resucitado;\nlos ángeles testigos, el sudario y los lienzos.\nResucitó Cristo, mi esperanza;\nirá delante de los suyos a Galilea».',
      'Sabemos que Cristo resucitó en verdad de entre los muertos.\nTú, Rey victorioso,\nten piedad de nosotros.\nAmén. Aleluya.',
    ],
  },
  'veni-sancte-spiritus': {
    latinTitle: 'Veni, Sancte Spiritus',
    en: [
      'Holy Spirit, Lord of light,\nfrom Thy clear celestial height\nThy pure beaming radiance give.',
      'Come, Thou Father of the poor,\ncome with treasures which endure;\ncome, Thou light of all that live!',
      'Thou, of all consolers best,\nvisiting the troubled breast,\ndost refreshing peace bestow.',
      'Thou in toil art comfort sweet,\npleasant coolness in the heat,\nsolace in the midst of woe.',
      'Light immortal, light divine,\nvisit Thou these hearts of Thine,\nand our inmost being fill.',
      'If Thou take Thy grace away,\nnothing pure in man will stay;\nall his good is turned to ill.',
      'Heal our wounds, our strength renew;\non our dryness pour Thy dew;\nwash the stains of guilt away.',
      'Bend the stubborn heart and will;\nmelt the frozen, warm the chill;\nguide the steps that go astray.',
      'Thou, on those who evermore\nThee confess and Thee adore,\nin Thy sevenfold gifts descend.',
      'Give them comfort when they die;\ngive them life with Thee on high;\ngive them joys which never end.\nAmen. Alleluia.',
    ],
    es: [
      'Ven, Espíritu Santo,\ny envía desde el cielo\nun rayo de tu luz.',
      'Ven, padre de los pobres;\nven, dador de los dones;\nven, luz de los corazones.',
      'Consolador sin igual,\ndulce huésped del alma,\ndulce alivio.',
      'En el trabajo, descanso;\nen el calor, frescura;\nen el llanto, consuelo.',
      'Oh luz dichosísima,\nllena lo más íntimo\ndel corazón de tus fieles.',
      'Sin tu divino auxilio\nnada hay en el hombre,\nnada que sea inocente.',
      'Lava lo que está manchado,\nriega lo que está seco,\nsana lo que está herido.',
      'Doblega lo que está rígido,\ncalienta lo que está frío,\nendereza lo que se desvía.',
      'Da a tus fieles,\nque en Ti confían,\ntus siete sagrados dones.',
      'Dales el mérito de la virtud,\ndales al fin la salvación,\ndales el gozo eterno.\nAmén. Aleluya.',
    ],
  },
};

export const hymnCredits: Record<Language, Translation> = {
  en: {
    name: 'Traditional sequence',
    notice: 'Translated by Edward Caswall (1814–1878). Public domain.',
    readAtMass: false,
  },
  es: {
    name: 'Secuencia tradicional',
    notice: 'Traducción propia del himno latino, que es de dominio público.',
    readAtMass: false,
  },
};

export function hymnPassage(hymn: AppointedSequence['hymn'], language: Language): Passage {
  return {
    citation: hymns[hymn].latinTitle,
    text: hymns[hymn][language].join('\n\n'),
    translation: hymnCredits[language].name,
  };
}
