import type { BookPrayer } from '../book-prayer';

export const communion: BookPrayer[] = [
  {
    id: 'before-communion',
    artworkId: 'art-triduum-last-supper',
    occasions: ['mass'],
    otherNames: ['Before Mass', 'Antes de la Misa'],
    en: {
      title: 'Before Communion',
      source: 'Saint Thomas Aquinas',
      stanzas: [
        'Almighty and everlasting God, behold, I come to the Sacrament of Thine only-begotten Son, our Lord Jesus Christ. I come as one sick to the physician of life, as one unclean to the fountain of mercy, as one blind to the light of everlasting brightness, as one poor and needy to the Lord of heaven and earth.',
        'Therefore I implore the abundance of Thy measureless bounty, that Thou wouldst vouchsafe to heal my sickness, to wash away my defilement, to enlighten my blindness, to enrich my poverty, and to clothe my nakedness; that I may receive the Bread of angels, the King of kings, the Lord of lords, with such reverence and humility, such contrition and devotion, such purity and faith, such purpose and intention, as may be profitable to the salvation of my soul.',
        'Grant me, I beseech Thee, to receive not only the Sacrament of the Body and Blood of the Lord, but also the grace and virtue of the Sacrament. O most gracious God, grant me so to receive the Body of Thine only-begotten Son, our Lord Jesus Christ, which He took of the Virgin Mary, that I may be found worthy to be incorporated into His mystical Body, and numbered among His members.',
        'O most loving Father, grant that I may behold for ever with unveiled face Thy beloved Son, whom now, on my pilgrimage, I purpose to receive beneath a veil. Who liveth and reigneth with Thee, in the unity of the Holy Spirit, God, world without end. Amen.',
      ],
    },
    es: {
      title: 'Antes de la comunión',
      source: 'Santo Tomás de Aquino',
      stanzas: [
        'Dios omnipotente y eterno, he aquí que me acerco al Sacramento de tu Hijo unigénito, nuestro Señor Jesucristo. Me acerco como enfermo al médico de la vida, como manchado a la fuente de la misericordia, como ciego a la luz de la claridad eterna, como pobre y necesitado al Señor del cielo y de la tierra.',
        'Ruego, pues, a tu inmensa generosidad que te dignes curar mi enfermedad, lavar mis manchas, alumbrar mi ceguera, enriquecer mi pobreza y vestir mi desnudez, para que reciba el Pan de los ángeles, al Rey de reyes y Señor de señores, con tanta reverencia y humildad, con tanta contrición y devoción, con tanta pureza y fe, con tal propósito e intención, como conviene a la salvación de mi alma.',
        'Concédeme, te ruego, recibir no solo el Sacramento del Cuerpo y de la Sangre del Señor, sino también la gracia y la virtud del Sacramento. Oh Dios benignísimo, concédeme recibir de tal manera el Cuerpo de tu Hijo unigénito, nuestro Señor Jesucristo, que tomó de la Virgen María, que merezca ser incorporado a su Cuerpo místico y contado entre sus miembros.',
        'Oh Padre amantísimo, concédeme contemplar para siempre, cara a cara, a tu amado Hijo, a quien ahora, en el camino, me dispongo a recibir bajo un velo. Él, que vive y reina contigo en la unidad del Espíritu Santo, y es Dios, por los siglos de los siglos. Amén.',
      ],
    },
  },
  {
    id: 'after-communion',
    artworkId: 'art-easter-supper-at-emmaus',
    occasions: ['mass', 'thanksgiving'],
    otherNames: ['Thanksgiving after Mass', 'Después de la Misa'],
    en: {
      title: 'After Communion',
      source: 'Saint Thomas Aquinas',
      stanzas: [
        'I give Thee thanks, O holy Lord, Father Almighty, everlasting God, who hast vouchsafed, not for any merits of mine, but only out of the condescension of Thy mercy, to feed me, a sinner, Thine unworthy servant, with the precious Body and Blood of Thy Son, our Lord Jesus Christ.',
        'I pray that this Holy Communion be not to me a condemnation unto punishment, but a saving plea unto forgiveness. May it be to me the armor of faith and the shield of good will. May it be the emptying out of my vices, the extinction of concupiscence and lust, the increase of charity and patience, of humility and obedience, and of all virtues; a strong defense against the snares of all my enemies, visible and invisible; the perfect quieting of all my impulses, both of flesh and of spirit; a firm cleaving unto Thee, the one true God; and a happy consummation of my life.',
        'And I pray Thee that Thou wouldst vouchsafe to bring me, a sinner, to that ineffable banquet where Thou, with Thy Son and the Holy Spirit, art to Thy saints true light, fullness of content, everlasting joy, gladness without alloy, and perfect bliss. Through the same Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Después de la comunión',
      source: 'Santo Tomás de Aquino',
      stanzas: [
        'Gracias te doy, Señor santo, Padre omnipotente, Dios eterno, porque a mí, pecador, indigno siervo tuyo, sin mérito alguno de mi parte, sino por pura dignación de tu misericordia, te has dignado alimentarme con el precioso Cuerpo y Sangre de tu Hijo, nuestro Señor Jesucristo.',
        'Te suplico que esta sagrada Comunión no me sea ocasión de castigo, sino intercesión saludable para el perdón. Sea para mí armadura de fe y escudo de buena voluntad. Sea muerte de mis vicios, exterminio de la concupiscencia y de la sensualidad, aumento de caridad y de paciencia, de humildad y de obediencia, y de todas las virtudes; firme defensa contra las asechanzas de todos mis enemigos, visibles e invisibles; perfecto sosiego de mi cuerpo y de mi espíritu; firme unión contigo, único y verdadero Dios; y feliz término de mi vida.',
        'Y te ruego que te dignes llevarme a mí, pecador, a aquel convite inefable donde Tú, con tu Hijo y el Espíritu Santo, eres para tus santos luz verdadera, satisfacción cumplida, gozo perdurable, dicha completa y felicidad perfecta. Por el mismo Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'anima-christi',
    artworkId: 'art-triduum-last-supper',
    occasions: ['mass', 'adoration', 'our-lord'],
    otherNames: ['Soul of Christ'],
    en: {
      title: 'Anima Christi',
      stanzas: [
        'Soul of Christ, sanctify me.\nBody of Christ, save me.\nBlood of Christ, inebriate me.\nWater from the side of Christ, wash me.\nPassion of Christ, strengthen me.\nO good Jesus, hear me.\nWithin Thy wounds hide me.\nSuffer me not to be separated from Thee.\nFrom the malicious enemy defend me.\nIn the hour of my death call me,\nand bid me come unto Thee,\nthat with Thy saints I may praise Thee\nfor ever and ever. Amen.',
      ],
    },
    es: {
      title: 'Alma de Cristo',
      stanzas: [
        'Alma de Cristo, santifícame.\nCuerpo de Cristo, sálvame.\nSangre de Cristo, embriágame.\nAgua del costado de Cristo, lávame.\nPasión de Cristo, confórtame.\n¡Oh buen Jesús!, óyeme.\nDentro de tus llagas, escóndeme.\nNo permitas que me aparte de Ti.\nDel maligno enemigo, defiéndeme.\nEn la hora de mi muerte, llámame,\ny mándame ir a Ti,\npara que con tus santos te alabe\npor los siglos de los siglos. Amén.',
      ],
    },
    la: {
      title: 'Anima Christi',
      stanzas: [
        'Ánima Christi, sanctífica me.\nCorpus Christi, salva me.\nSanguis Christi, inébria me.\nAqua láteris Christi, lava me.\nPássio Christi, confórta me.\nO bone Iesu, exáudi me.\nIntra tua vúlnera abscónde me.\nNe permíttas me separári a te.\nAb hoste malígno defénde me.\nIn hora mortis meæ voca me,\net iube me veníre ad te,\nut cum sanctis tuis laudem te\nin sǽcula sæculórum. Amen.',
      ],
    },
  },
  {
    id: 'spiritual-communion',
    artworkId: 'art-ordinary-saviour',
    occasions: ['mass', 'adoration', 'sick'],
    otherNames: ['Act of Spiritual Communion'],
    en: {
      title: 'Spiritual Communion',
      source: 'Saint Alphonsus Liguori',
      stanzas: [
        'My Jesus, I believe that Thou art truly present in the Most Blessed Sacrament. I love Thee above all things, and I desire to possess Thee within my soul.',
        'Since I am unable now to receive Thee sacramentally, come at least spiritually into my heart. I embrace Thee as being already there, and unite myself wholly to Thee; never permit me to be separated from Thee. Amen.',
      ],
    },
    es: {
      title: 'Comunión espiritual',
      source: 'San Alfonso María de Ligorio',
      stanzas: [
        'Creo, Jesús mío, que estás realmente presente en el Santísimo Sacramento del Altar. Te amo sobre todas las cosas y deseo recibirte en mi alma.',
        'Pero como ahora no puedo recibirte sacramentalmente, ven al menos espiritualmente a mi corazón. Y como si ya te hubiese recibido, te abrazo y me uno del todo a Ti. No permitas, Señor, que jamás me separe de Ti. Amén.',
      ],
    },
  },
  {
    id: 'o-sacrum-convivium',
    artworkId: 'art-triduum-last-supper',
    occasions: ['mass', 'adoration'],
    en: {
      title: 'O Sacred Banquet',
      source: 'After the older Roman Breviary',
      stanzas: [
        'O sacred banquet, in which Christ is received, the memory of His Passion is renewed, the mind is filled with grace, and a pledge of future glory is given to us.',
        'V. Thou hast given them bread from heaven.\nR. Containing in itself all sweetness.',
        'Let us pray. O God, who in this wonderful Sacrament hast left us a memorial of Thy Passion, grant us, we beseech Thee, so to venerate the sacred mysteries of Thy Body and Blood, that we may ever feel within us the fruit of Thy redemption. Who livest and reignest, world without end. Amen.',
      ],
    },
    es: {
      title: 'Oh sagrado banquete',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Oh sagrado banquete, en el que se recibe a Cristo, se renueva la memoria de su Pasión, el alma se llena de gracia y se nos da una prenda de la gloria futura.',
        'V. Les diste pan del cielo.\nR. Que contiene en sí todo deleite.',
        'Oremos. Oh Dios, que en este admirable Sacramento nos dejaste la memoria de tu Pasión: concédenos, te rogamos, venerar de tal modo los sagrados misterios de tu Cuerpo y de tu Sangre, que sintamos continuamente en nosotros el fruto de tu redención. Tú que vives y reinas por los siglos de los siglos. Amén.',
      ],
    },
    la: {
      title: 'O sacrum convivium',
      stanzas: [
        'O sacrum convívium, in quo Christus súmitur, recólitur memória passiónis eius, mens implétur grátia, et futúræ glóriæ nobis pignus datur.',
        'V. Panem de cælo præstitísti eis.\nR. Omne delectaméntum in se habéntem.',
        'Orémus. Deus, qui nobis sub Sacraménto mirábili passiónis tuæ memóriam reliquísti, tríbue, quǽsumus, ita nos Córporis et Sánguinis tui sacra mystéria venerári, ut redemptiónis tuæ fructum in nobis iúgiter sentiámus. Qui vivis et regnas in sǽcula sæculórum. Amen.',
      ],
    },
  },
];
