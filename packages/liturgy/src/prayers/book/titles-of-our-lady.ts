import type { BookPrayer } from '../book-prayer';
import { prayForUs } from '../shared-stanzas';

export const titlesOfOurLady: BookPrayer[] = [
  {
    id: 'our-lady-of-guadalupe',
    artworkId: 'art-advent-immaculate-conception-of-los-venerables',
    occasions: ['our-lady', 'church-and-world'],
    otherNames: ['Virgen de Guadalupe', 'Virgin of Guadalupe', 'Guadalupana', 'Tepeyac'],
    en: {
      title: 'Our Lady of Guadalupe',
      source: 'The Raccolta, and the older Mass of her feast',
      stanzas: [
        'Our Lady of Guadalupe, mystical rose, make intercession for holy Church, protect the Sovereign Pontiff, help all those who invoke thee in their necessities; and since thou art the ever Virgin Mary and Mother of the true God, obtain for us from thy most holy Son the grace of keeping our faith, sweet hope in the midst of the bitterness of life, burning charity, and the precious gift of final perseverance.',
        prayForUs.en,
        'Let us pray. O God, who hast placed us under the singular patronage of the most blessed Virgin Mary, and hast willed to heap upon us unceasing favors, grant to us Thy suppliants that we, who rejoice in her remembrance on earth, may enjoy the sight of her in heaven. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Nuestra Señora de Guadalupe',
      source: 'La Raccolta y la antigua Misa de su fiesta',
      stanzas: [
        'Nuestra Señora de Guadalupe, rosa mística, intercede por la santa Iglesia, protege al Soberano Pontífice, ampara a todos los que te invocan en sus necesidades; y pues eres la siempre Virgen María, Madre del verdadero Dios, alcánzanos de tu Hijo santísimo la conservación de la fe, una dulce esperanza en medio de las amarguras de la vida, una caridad ardiente y el don precioso de la perseverancia final.',
        prayForUs.es,
        'Oremos. Oh Dios, que, habiéndonos puesto bajo el singular patrocinio de la santísima Virgen María, has querido colmarnos de continuos beneficios: concede a los que te suplicamos que, pues nos alegramos con su memoria en la tierra, gocemos de su presencia en el cielo. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'miraculous-medal',
    artworkId: 'art-advent-immaculate-conception-of-los-venerables',
    occasions: ['our-lady'],
    en: {
      title: 'Miraculous Medal Prayer',
      stanzas: ['O Mary, conceived without sin, pray for us who have recourse to thee.'],
    },
    es: {
      title: 'Medalla Milagrosa',
      stanzas: ['Oh María, sin pecado concebida, rogad por nosotros, que recurrimos a Vos.'],
    },
  },
  {
    id: 'perpetual-help',
    artworkId: 'art-christmas-sistine-madonna',
    occasions: ['our-lady', 'need'],
    otherNames: ['Mother of Perpetual Help', 'Virgen del Perpetuo Socorro'],
    en: {
      title: 'Our Lady of Perpetual Help',
      source: 'After Saint Alphonsus Liguori',
      stanzas: [
        'O Mother of Perpetual Help, grant that I may ever invoke thy most powerful name, which is the safeguard of the living and the salvation of the dying. O purest Mary, O sweetest Mary, let thy name henceforth be ever on my lips.',
        'Delay not, O blessed Lady, to help me whenever I call on thee; for in all my temptations, in all my needs, I shall never cease to call on thee, ever repeating thy sacred name, Mary, Mary.',
        'O what consolation, what sweetness, what confidence, what emotion fill my soul when I utter thy sacred name, or even only think of thee! I thank the Lord for having given thee, for my good, so sweet, so powerful, so lovely a name. But I will not be content with merely uttering thy name: let my love for thee prompt me ever to hail thee, Mother of Perpetual Help. Amen.',
      ],
    },
    es: {
      title: 'Nuestra Señora del Perpetuo Socorro',
      source: 'Según San Alfonso María de Ligorio',
      stanzas: [
        'Oh Madre del Perpetuo Socorro, concédeme la gracia de invocar siempre tu poderosísimo nombre, ya que él es el socorro del que vive y la esperanza del que muere. Oh María purísima, oh María dulcísima, haz que tu nombre sea de hoy en adelante el aliento de mi vida.',
        'No tardes, Señora, en socorrerme cada vez que te llame; pues en todas mis tentaciones y en todas mis necesidades no dejaré jamás de invocarte, repitiendo siempre: María, María.',
        '¡Qué consuelo, qué dulzura, qué confianza, qué ternura siente mi alma con solo repetir tu nombre y pensar en ti! Doy gracias al Señor, que te ha dado, para mi bien, un nombre tan dulce, tan amable y tan poderoso. Mas no me contento con pronunciarlo: quiero que el amor me recuerde llamarte siempre Madre del Perpetuo Socorro. Amén.',
      ],
    },
  },
  {
    id: 'mount-carmel',
    artworkId: 'art-ordinary-coronation-of-the-virgin',
    occasions: ['our-lady'],
    otherNames: ['Virgen del Carmen', 'Flos Carmeli', 'Scapular', 'Escapulario'],
    en: {
      title: 'Our Lady of Mount Carmel',
      source: 'Carmelite hymn',
      stanzas: [
        'Flower of Carmel, blossoming vine,\nsplendor of heaven,\nVirgin and Mother beyond compare.',
        'Gentle Mother, who knew not man,\nbe gracious to the children of Carmel,\nO Star of the Sea.',
      ],
    },
    es: {
      title: 'Nuestra Señora del Carmen',
      source: 'Himno carmelita',
      stanzas: [
        'Flor del Carmelo, viña florida,\nesplendor del cielo,\nVirgen fecunda y singular.',
        'Madre tierna, intacta de hombre,\nsé propicia a los hijos del Carmelo,\nEstrella del mar.',
      ],
    },
  },
  {
    id: 'tota-pulchra',
    artworkId: 'art-advent-immaculate-conception-of-los-venerables',
    occasions: ['our-lady'],
    otherNames: ['Immaculate Conception', 'Inmaculada Concepción'],
    en: {
      title: 'Thou Art All Fair (Tota Pulchra)',
      stanzas: [
        'Thou art all fair, O Mary,\nand the original stain is not in thee.\nThou art the glory of Jerusalem;\nthou art the joy of Israel;\nthou art the honor of our people;\nthou art the advocate of sinners.',
        'O Mary, Virgin most prudent,\nMother most merciful,\npray for us;\nintercede for us with our Lord Jesus Christ.',
        'Let us pray. O God, who by the Immaculate Conception of the Virgin didst prepare a worthy dwelling for Thy Son, we beseech Thee that, as by the foreseen death of the same Thy Son Thou didst preserve her from all stain, so Thou wouldst grant us also, through her intercession, to come pure unto Thee. Through the same Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Toda hermosa eres, María (Tota pulchra)',
      stanzas: [
        'Toda hermosa eres, María,\ny no hay en ti mancha original.\nTú, gloria de Jerusalén;\ntú, alegría de Israel;\ntú, honra de nuestro pueblo;\ntú, abogada de los pecadores.',
        'Oh María, Virgen prudentísima,\nMadre clementísima,\nruega por nosotros;\nintercede por nosotros ante nuestro Señor Jesucristo.',
        'Oremos. Oh Dios, que por la Inmaculada Concepción de la Virgen preparaste digna morada a tu Hijo: te rogamos que, así como por la muerte prevista de este mismo Hijo la preservaste de toda mancha, nos concedas también, por su intercesión, llegar puros a Ti. Por el mismo Jesucristo, nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Tota pulchra es',
      stanzas: [
        'Tota pulchra es, María,\net mácula originális non est in te.\nTu glória Ierúsalem;\ntu lætítia Israel;\ntu honorificéntia pópuli nostri;\ntu advocáta peccatórum.',
        'O María, Virgo prudentíssima,\nMater clementíssima,\nora pro nobis;\nintercéde pro nobis ad Dóminum Iesum Christum.',
        'Orémus. Deus, qui per immaculátam Vírginis Conceptiónem dignum Fílio tuo habitáculum præparásti, quǽsumus, ut qui ex morte eiúsdem Fílii tui prævísa eam ab omni labe præservásti, nos quoque mundos, eius intercessióne, ad te perveníre concédas. Per eúndem Christum Dóminum nostrum. Amen.',
      ],
    },
  },
];
