export const confession = {
  title: 'Confession',
  heading: 'Going to Confession',
  welcome:
    'However long it has been, God is glad to forgive. No sin is greater than his mercy, and the priest will help you at every step.',
  prepare: 'Prepare',
  forAdults: 'Examine your conscience',
  forAdultsDetail: 'By the commandments, in about ten minutes',
  forChildren: 'For children',
  forChildrenDetail: 'A short examination in simple words',
  stepsDetail: 'The steps, and the Act of Contrition',
  whenAndWhere: 'When and where',
  noTimes:
    'This phone has no Confession times saved for the coming weeks. You can ask any parish for an appointment.',
  nearbyDetail: 'Search other parishes online',
  pages: { examination: 'Examination', steps: 'What to say' },
  promise: 'What you check is never saved or sent. It is erased when you leave this screen.',
  adults: {
    prayer:
      'Holy Spirit, show me my sins as you see them. Give me true sorrow, and trust in your mercy.',
    before:
      'Think back to your last confession, and check what you want to remember. A temptation is not a sin, and you are not guilty of anything done to you against your will.',
    after:
      'A sin is mortal when the matter is grave, and you knew it and freely chose it. If you are unsure, ask the priest. Now tell God that you are sorry, and resolve with his help to turn from sin.',
  },
  children: {
    prayer: 'Jesus, you always love me. Help me to remember my sins, and to be sorry for them.',
    before:
      'A sin is something wrong that you choose on purpose. An accident is not a sin, and it is not your fault if someone hurts you.',
    after: 'Tell Jesus that you are sorry and want to do better. He is happy to forgive you.',
  },
  goOn: 'Next: what to say',
  seal: 'You may stay behind the screen or, where it is offered, sit face to face. The priest can never tell anyone what you confess.',
  steps: {
    begin: {
      title: '1. Begin',
      advice:
        'Make the Sign of the Cross. Say roughly how long it has been, or that this is your first confession.',
      words: 'Bless me, Father, for I have sinned. It has been … since my last confession.',
    },
    confess: {
      title: '2. Tell your sins',
      advice:
        'Name every mortal sin that you remember, and about how many times. It is good to confess lesser sins too.',
      words: 'I am sorry for these and all my sins.',
    },
    listen: {
      title: '3. Receive your penance',
      advice:
        'The priest may give you advice. Then he gives you a prayer to say, or something to do.',
    },
    sorrow: {
      title: '4. Say that you are sorry',
      advice: 'Use this prayer, another that you know, or your own words.',
    },
    absolution: {
      title: '5. Receive absolution',
      advice:
        'Through the priest’s words, Christ forgives you. Make the Sign of the Cross, and answer:',
      words: 'Amen.',
    },
    thanks: {
      title: '6. Go in peace',
      advice:
        'Thank God, do your penance soon, and repair what harm you can. A sin that you honestly forgot is forgiven too. If it was mortal, mention it next time.',
    },
  },
  finish: 'Finish',
  leaveQuestion: 'Leave and erase your list?',
  leaveMessage: 'What you checked is not kept anywhere.',
  leave: 'Erase and leave',
};
