import { mysteryStanzas } from './rosary';
import type { Wordings } from './prayer-book';

const hailMary =
  'Hail Mary, full of grace, the Lord is with thee; blessed art thou among women, and blessed is the fruit of thy womb, Jesus.\nHoly Mary, Mother of God, pray for us sinners, now and at the hour of our death. Amen.';

const hailHolyQueen =
  'Hail, holy Queen, Mother of mercy, our life, our sweetness, and our hope. To thee do we cry, poor banished children of Eve; to thee do we send up our sighs, mourning and weeping in this valley of tears.\nTurn then, most gracious advocate, thine eyes of mercy toward us; and after this our exile, show unto us the blessed fruit of thy womb, Jesus.\nO clement, O loving, O sweet Virgin Mary.';

const prayForUs =
  'V. Pray for us, O holy Mother of God.\nR. That we may be made worthy of the promises of Christ.';

export const en: Wordings = {
  'act-of-contrition': {
    title: 'Act of Contrition',
    stanzas: [
      'O my God, I am heartily sorry for having offended Thee, and I detest all my sins, because I dread the loss of heaven and the pains of hell; but most of all because they offend Thee, my God, who art all good and deserving of all my love.',
      'I firmly resolve, with the help of Thy grace, to confess my sins, to do penance, and to amend my life. Amen.',
    ],
  },
  'act-of-faith': {
    title: 'Act of Faith',
    stanzas: [
      'O my God, I firmly believe that Thou art one God in three Divine Persons, Father, Son, and Holy Spirit. I believe that Thy Divine Son became man and died for our sins, and that He will come to judge the living and the dead.',
      'I believe these and all the truths which the holy Catholic Church teaches, because Thou hast revealed them, who canst neither deceive nor be deceived. Amen.',
    ],
  },
  'act-of-hope': {
    title: 'Act of Hope',
    stanzas: [
      'O my God, relying on Thy infinite goodness and promises, I hope to obtain pardon of my sins, the help of Thy grace, and life everlasting, through the merits of Jesus Christ, my Lord and Redeemer. Amen.',
    ],
  },
  'act-of-love': {
    title: 'Act of Love',
    stanzas: [
      'O my God, I love Thee above all things, with my whole heart and soul, because Thou art all good and worthy of all love. I love my neighbor as myself for the love of Thee. I forgive all who have injured me, and ask pardon of all whom I have injured. Amen.',
    ],
  },
  'angel-of-god': {
    title: 'Angel of God (Guardian Angel)',
    stanzas: [
      'Angel of God, my guardian dear,\nto whom God’s love commits me here,\never this day be at my side,\nto light and guard, to rule and guide. Amen.',
    ],
  },
  angelus: {
    title: 'The Angelus',
    stanzas: [
      'V. The Angel of the Lord declared unto Mary.\nR. And she conceived of the Holy Spirit.',
      hailMary,
      'V. Behold the handmaid of the Lord.\nR. Be it done unto me according to thy word.',
      hailMary,
      'V. And the Word was made flesh.\nR. And dwelt among us.',
      hailMary,
      prayForUs,
      'Let us pray. Pour forth, we beseech Thee, O Lord, Thy grace into our hearts, that we, to whom the Incarnation of Christ, Thy Son, was made known by the message of an angel, may by His Passion and Cross be brought to the glory of His Resurrection. Through the same Christ our Lord. Amen.',
    ],
  },
  'anima-christi': {
    title: 'Anima Christi',
    stanzas: [
      'Soul of Christ, sanctify me.\nBody of Christ, save me.\nBlood of Christ, inebriate me.\nWater from the side of Christ, wash me.\nPassion of Christ, strengthen me.\nO good Jesus, hear me.\nWithin Thy wounds hide me.\nSuffer me not to be separated from Thee.\nFrom the malicious enemy defend me.\nIn the hour of my death call me,\nand bid me come unto Thee,\nthat with Thy saints I may praise Thee\nfor ever and ever. Amen.',
    ],
  },
  'apostles-creed': {
    title: 'The Apostles’ Creed',
    stanzas: [
      'I believe in God, the Father Almighty, Creator of heaven and earth; and in Jesus Christ, His only Son, our Lord; who was conceived by the Holy Spirit, born of the Virgin Mary, suffered under Pontius Pilate, was crucified, died, and was buried.',
      'He descended into hell; the third day He rose again from the dead; He ascended into heaven, and sitteth at the right hand of God, the Father Almighty; from thence He shall come to judge the living and the dead.',
      'I believe in the Holy Spirit, the holy Catholic Church, the communion of saints, the forgiveness of sins, the resurrection of the body, and life everlasting. Amen.',
    ],
  },
  'before-a-crucifix': {
    title: 'Before a Crucifix',
    stanzas: [
      'Behold, O kind and most sweet Jesus, I cast myself upon my knees in Thy sight, and with the most fervent desire of my soul I pray and beseech Thee that Thou wouldst impress upon my heart lively sentiments of faith, hope, and charity, with true repentance for my sins and a firm desire of amendment, while with deep affection and grief of soul I ponder within myself and mentally contemplate Thy five most precious wounds, having before my eyes that which David spoke in prophecy of Thee, O good Jesus:',
      '“They have pierced my hands and my feet; they have numbered all my bones.” Amen.',
    ],
  },
  'come-holy-spirit': {
    title: 'Come, Holy Spirit',
    stanzas: [
      'Come, Holy Spirit, fill the hearts of Thy faithful, and kindle in them the fire of Thy love.',
      'V. Send forth Thy Spirit, and they shall be created.\nR. And Thou shalt renew the face of the earth.',
      'Let us pray. O God, who didst instruct the hearts of the faithful by the light of the Holy Spirit, grant us in the same Spirit to be truly wise, and ever to rejoice in His consolation. Through Christ our Lord. Amen.',
    ],
  },
  confiteor: {
    title: 'The Confiteor',
    stanzas: [
      'I confess to Almighty God, to blessed Mary ever Virgin, to blessed Michael the Archangel, to blessed John the Baptist, to the holy Apostles Peter and Paul, and to all the saints, that I have sinned exceedingly in thought, word, and deed, through my fault, through my fault, through my most grievous fault.',
      'Therefore I beseech blessed Mary ever Virgin, blessed Michael the Archangel, blessed John the Baptist, the holy Apostles Peter and Paul, and all the saints, to pray to the Lord our God for me. Amen.',
    ],
  },
  'de-profundis': {
    title: 'Out of the Depths (De Profundis)',
    stanzas: [
      'Out of the depths I have cried to Thee, O Lord:\nLord, hear my voice.\nLet Thy ears be attentive to the voice of my supplication.',
      'If Thou, O Lord, wilt mark iniquities:\nLord, who shall stand it?\nFor with Thee there is merciful forgiveness:\nand by reason of Thy law, I have waited for Thee, O Lord.',
      'My soul hath relied on His word:\nmy soul hath hoped in the Lord.\nFrom the morning watch even until night,\nlet Israel hope in the Lord.',
      'Because with the Lord there is mercy:\nand with Him plentiful redemption.\nAnd He shall redeem Israel from all his iniquities.',
    ],
  },
  'direct-our-actions': {
    title: 'Before Work',
    stanzas: [
      'Direct, we beseech Thee, O Lord, our actions by Thy holy inspirations, and carry them on by Thy gracious assistance, that every prayer and work of ours may begin always from Thee, and by Thee be happily ended. Through Christ our Lord. Amen.',
    ],
  },
  'divine-praises': {
    title: 'The Divine Praises',
    stanzas: [
      'Blessed be God.\nBlessed be His Holy Name.\nBlessed be Jesus Christ, true God and true man.\nBlessed be the Name of Jesus.\nBlessed be His Most Sacred Heart.\nBlessed be His Most Precious Blood.\nBlessed be Jesus in the Most Holy Sacrament of the Altar.\nBlessed be the Holy Spirit, the Paraclete.\nBlessed be the great Mother of God, Mary most holy.\nBlessed be her holy and Immaculate Conception.\nBlessed be her glorious Assumption.\nBlessed be the name of Mary, Virgin and Mother.\nBlessed be Saint Joseph, her most chaste spouse.\nBlessed be God in His angels and in His saints.',
    ],
  },
  'eternal-rest': {
    title: 'Eternal Rest',
    stanzas: [
      'Eternal rest grant unto them, O Lord,\nand let perpetual light shine upon them.',
      'May their souls, and the souls of all the faithful departed, through the mercy of God, rest in peace. Amen.',
    ],
  },
  'fatima-prayer': {
    title: 'Fatima Prayer',
    stanzas: [
      'O my Jesus, forgive us our sins, save us from the fires of hell, and lead all souls to heaven, especially those in most need of Thy mercy. Amen.',
    ],
  },
  'glory-be': {
    title: 'Glory Be',
    stanzas: [
      'Glory be to the Father, and to the Son, and to the Holy Spirit.',
      'As it was in the beginning, is now, and ever shall be, world without end. Amen.',
    ],
  },
  'grace-after-meals': {
    title: 'Grace after Meals',
    stanzas: [
      'We give Thee thanks for all Thy benefits, O Almighty God, who livest and reignest for ever; and may the souls of the faithful departed, through the mercy of God, rest in peace. Amen.',
    ],
  },
  'grace-before-meals': {
    title: 'Grace before Meals',
    stanzas: [
      'Bless us, O Lord, and these Thy gifts, which we are about to receive from Thy bounty, through Christ our Lord. Amen.',
    ],
  },
  'hail-holy-queen': {
    title: 'Hail, Holy Queen (Salve Regina)',
    stanzas: [hailHolyQueen, prayForUs],
  },
  'hail-mary': {
    title: 'Hail Mary',
    stanzas: [hailMary],
  },
  'jesus-mary-joseph': {
    title: 'Jesus, Mary, and Joseph',
    stanzas: [
      'Jesus, Mary, and Joseph, I give you my heart and my soul.\nJesus, Mary, and Joseph, assist me in my last agony.\nJesus, Mary, and Joseph, may I breathe forth my soul in peace with you. Amen.',
    ],
  },
  'jesus-prayer': {
    title: 'The Jesus Prayer',
    stanzas: ['Lord Jesus Christ, Son of God, have mercy on me, a sinner.'],
  },
  magnificat: {
    title: 'The Magnificat',
    stanzas: [
      'My soul doth magnify the Lord,\nand my spirit hath rejoiced in God my Savior.\nBecause He hath regarded the humility of His handmaid;\nfor behold, from henceforth all generations shall call me blessed.',
      'Because He that is mighty hath done great things to me;\nand holy is His name.\nAnd His mercy is from generation unto generations,\nto them that fear Him.',
      'He hath showed might in His arm:\nHe hath scattered the proud in the conceit of their heart.\nHe hath put down the mighty from their seat,\nand hath exalted the humble.\nHe hath filled the hungry with good things;\nand the rich He hath sent empty away.',
      'He hath received Israel His servant,\nbeing mindful of His mercy:\nas He spoke to our fathers,\nto Abraham and to his seed for ever.',
    ],
  },
  memorare: {
    title: 'The Memorare',
    stanzas: [
      'Remember, O most gracious Virgin Mary, that never was it known that anyone who fled to thy protection, implored thy help, or sought thy intercession was left unaided.',
      'Inspired by this confidence, I fly unto thee, O Virgin of virgins, my Mother. To thee do I come; before thee I stand, sinful and sorrowful.',
      'O Mother of the Word Incarnate, despise not my petitions, but in thy mercy hear and answer me. Amen.',
    ],
  },
  'miraculous-medal': {
    title: 'Miraculous Medal Prayer',
    stanzas: ['O Mary, conceived without sin, pray for us who have recourse to thee.'],
  },
  'morning-offering': {
    title: 'Morning Offering',
    stanzas: [
      'O Jesus, through the Immaculate Heart of Mary, I offer Thee my prayers, works, joys, and sufferings of this day, for all the intentions of Thy Sacred Heart, in union with the Holy Sacrifice of the Mass throughout the world, in reparation for my sins, for the intentions of all my relatives and friends, and in particular for the intentions of the Holy Father. Amen.',
    ],
  },
  'my-queen-my-mother': {
    title: 'My Queen, My Mother',
    stanzas: [
      'My Queen, my Mother, I give myself entirely to thee; and to show my devotion to thee, I consecrate to thee this day my eyes, my ears, my mouth, my heart, my whole being without reserve.',
      'Wherefore, good Mother, as I am thine own, keep me and guard me as thy property and possession. Amen.',
    ],
  },
  'nunc-dimittis': {
    title: 'Canticle of Simeon (Nunc Dimittis)',
    stanzas: [
      'Now Thou dost dismiss Thy servant, O Lord,\naccording to Thy word in peace;\nbecause my eyes have seen Thy salvation,\nwhich Thou hast prepared before the face of all peoples:\na light to the revelation of the Gentiles,\nand the glory of Thy people Israel.',
    ],
  },
  'o-sacrament-most-holy': {
    title: 'O Sacrament Most Holy',
    stanzas: [
      'O Sacrament most holy,\nO Sacrament divine,\nall praise and all thanksgiving\nbe every moment Thine.',
    ],
  },
  'o-salutaris': {
    title: 'O Saving Victim (O Salutaris)',
    stanzas: [
      'O saving Victim, opening wide\nthe gate of heaven to man below,\nour foes press on from every side;\nThine aid supply, Thy strength bestow.',
      'To Thy great name be endless praise,\nimmortal Godhead, One in Three;\nO grant us endless length of days\nin our true native land with Thee. Amen.',
    ],
  },
  'our-father': {
    title: 'Our Father (The Lord’s Prayer)',
    stanzas: [
      'Our Father, who art in heaven,\nhallowed be Thy name;\nThy kingdom come;\nThy will be done on earth as it is in heaven.',
      'Give us this day our daily bread;\nand forgive us our trespasses,\nas we forgive those who trespass against us;\nand lead us not into temptation,\nbut deliver us from evil. Amen.',
    ],
  },
  'regina-caeli': {
    title: 'Regina Caeli',
    stanzas: [
      'V. Queen of Heaven, rejoice, alleluia.\nR. For He whom thou didst merit to bear, alleluia.',
      'V. Hath risen as He said, alleluia.\nR. Pray for us to God, alleluia.',
      'V. Rejoice and be glad, O Virgin Mary, alleluia.\nR. For the Lord is truly risen, alleluia.',
      'Let us pray. O God, who through the Resurrection of Thy Son, our Lord Jesus Christ, didst vouchsafe to give joy to the world, grant, we beseech Thee, that through His Mother, the Virgin Mary, we may obtain the joys of everlasting life. Through the same Christ our Lord. Amen.',
    ],
  },
  rosary: {
    title: 'The Rosary',
    stanzas: [
      'Make the Sign of the Cross and say the Apostles’ Creed, one Our Father, three Hail Marys, and a Glory Be.',
      'For each of the five decades, name the mystery and dwell on it through one Our Father, ten Hail Marys, a Glory Be, and the Fatima Prayer.',
      ...mysteryStanzas('en'),
      'After the fifth decade:',
      hailHolyQueen,
      prayForUs,
      'Let us pray. O God, whose only-begotten Son, by His life, death, and resurrection, has purchased for us the rewards of eternal life, grant, we beseech Thee, that meditating upon these mysteries of the most holy Rosary of the Blessed Virgin Mary, we may imitate what they contain and obtain what they promise. Through the same Christ our Lord. Amen.',
    ],
  },
  'saint-joseph': {
    title: 'Saint Joseph',
    stanzas: [
      'O God, who in Thine ineffable providence didst vouchsafe to choose blessed Joseph to be the spouse of Thy most holy Mother, grant, we beseech Thee, that we may be worthy to have him for our intercessor in heaven, whom we venerate as our protector on earth. Who livest and reignest, world without end. Amen.',
    ],
  },
  'saint-michael': {
    title: 'Saint Michael the Archangel',
    stanzas: [
      'Saint Michael the Archangel, defend us in battle; be our protection against the wickedness and snares of the devil.',
      'May God rebuke him, we humbly pray; and do thou, O Prince of the heavenly host, by the power of God, cast into hell Satan and all the evil spirits who prowl about the world seeking the ruin of souls. Amen.',
    ],
  },
  'sign-of-the-cross': {
    title: 'The Sign of the Cross',
    stanzas: ['In the name of the Father, and of the Son, and of the Holy Spirit. Amen.'],
  },
  'spiritual-communion': {
    title: 'Spiritual Communion',
    stanzas: [
      'My Jesus, I believe that Thou art truly present in the Most Blessed Sacrament. I love Thee above all things, and I desire to possess Thee within my soul.',
      'Since I am unable now to receive Thee sacramentally, come at least spiritually into my heart. I embrace Thee as being already there, and unite myself wholly to Thee; never permit me to be separated from Thee. Amen.',
    ],
  },
  'sub-tuum': {
    title: 'We Fly to Thy Patronage (Sub Tuum)',
    stanzas: [
      'We fly to thy patronage, O holy Mother of God; despise not our petitions in our necessities, but deliver us always from all dangers, O glorious and blessed Virgin. Amen.',
    ],
  },
  suscipe: {
    title: 'Take, Lord, and Receive (Suscipe)',
    stanzas: [
      'Take, Lord, and receive all my liberty, my memory, my intellect, and all my will, all that I have and possess. Thou gavest it to me: to Thee, Lord, I return it.',
      'All is Thine; dispose of it according to all Thy will. Give me Thy love and grace, for this is enough for me. Amen.',
    ],
  },
  'tantum-ergo': {
    title: 'Down in Adoration Falling (Tantum Ergo)',
    stanzas: [
      'Down in adoration falling,\nlo! the sacred Host we hail;\nlo! o’er ancient forms departing,\nnewer rites of grace prevail;\nfaith for all defects supplying,\nwhere the feeble senses fail.',
      'To the everlasting Father,\nand the Son who reigns on high,\nwith the Holy Ghost proceeding\nforth from each eternally,\nbe salvation, honor, blessing,\nmight, and endless majesty. Amen.',
    ],
  },
  'visit-this-house': {
    title: 'Night Prayer',
    stanzas: [
      'Visit, we beseech Thee, O Lord, this dwelling, and drive far from it all the snares of the enemy; let Thy holy angels dwell herein to preserve us in peace, and may Thy blessing be upon us always. Through Christ our Lord. Amen.',
    ],
  },
  'we-adore-thee': {
    title: 'We Adore Thee, O Christ',
    stanzas: [
      'V. We adore Thee, O Christ, and we bless Thee.\nR. Because by Thy holy Cross Thou hast redeemed the world.',
    ],
  },
};
