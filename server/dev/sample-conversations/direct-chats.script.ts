import type { ConversationScript } from './conversation-script.js';

export const directChatScripts: ConversationScript[] = [
  {
    members: ['jonas', 'elena'],
    unreadCounts: { elena: 1 },
    days: {
      52: [
        ['17:40', 'jonas', 'Do you have ten minutes tomorrow, before the adviser calls?'],
        ['17:52', 'elena', 'Come by at half past eight.'],
      ],
      22: [
        ['12:10', 'jonas', 'Still nothing from the sellers. Should I chase them?'],
        [
          '12:14',
          'elena',
          'No. The family meets tonight. Let them talk.',
          { reactions: { '👍': ['jonas'] } },
        ],
      ],
      4: [
        ['15:25', 'jonas', 'I would like to put Aisha forward for promotion this round.'],
        ['15:41', 'elena', 'You have my full support. Send me the case and I will add a paragraph.'],
      ],
      0: [
        ['08:58', 'jonas', 'Where should I bring the signed copies?'],
        [
          '09:02',
          'elena',
          '',
          { location: { lat: 37.76975, lng: -122.4447, placeLabel: 'Client entrance' } },
        ],
        ['09:12', 'jonas', '', { file: 'voice-note.m4a' }],
      ],
    },
  },
  {
    members: ['amara', 'elena'],
    unreadCounts: { amara: 1 },
    days: {
      40: [
        ['10:45', 'amara', 'Outside counsel quotes €310,000 for Atlas, capped.'],
        ['10:58', 'elena', 'And if the deal falls through?'],
        ['11:03', 'amara', '30% off.', { replyTo: 'And if the deal' }],
        ['11:05', 'elena', 'Go ahead.'],
      ],
      1: [
        ['17:15', 'amara', 'The board needs a one-page note before we sign. Could you write it?'],
        ['17:22', 'elena', 'You will have it first thing.', { reactions: { '🙏': ['amara'] } }],
      ],
      0: [['08:47', 'elena', 'Draft ready']],
    },
  },
  {
    members: ['mei', 'elena'],
    days: {
      20: [
        ['09:50', 'mei', 'A quarter of the Atlas earnings are in Swedish kronor. Do you want them hedged?'],
        ['10:04', 'elena', 'What would you do?'],
        ['10:09', 'mei', 'Borrow a quarter of the debt in kronor. It costs less than forwards.'],
        ['10:11', 'elena', 'Then let us do that.'],
      ],
      1: [
        ['11:30', 'mei', 'The bank has confirmed the krona tranche at the same margin.'],
        ['11:36', 'elena', 'Excellent. Is anything else needed from me?'],
        ['11:38', 'mei', 'Only a signature on the fee letter.'],
      ],
    },
  },
  {
    members: ['lucas', 'elena'],
    days: {
      28: [
        ['16:30', 'lucas', 'I will press hard on customer concentration tomorrow. It is nothing personal.'],
        ['16:34', 'elena', 'I would worry if you did not.', { reactions: { '😂': ['lucas'] } }],
      ],
      3: [['10:15', 'lucas', 'Does 14:00 next week still work for the portfolio review?']],
    },
  },
  {
    members: ['sofia', 'elena'],
    days: {
      62: [
        ['09:10', 'sofia', 'The Atlas insider list is open. Tell me before you brief anyone new.'],
        ['09:18', 'elena', 'Will do.'],
      ],
      12: [
        ['13:40', 'elena', 'The adviser sent me two opera tickets. May I keep them?'],
        ['13:52', 'sofia', 'Not during a live deal, I am afraid.'],
        ['13:55', 'elena', 'I thought so. They go back today.', { reactions: { '👍': ['sofia'] } }],
      ],
      4: [
        ['09:20', 'sofia', 'The regulator’s team is here. I will bring them up.'],
        ['09:21', 'sofia', '', { location: { lat: 37.77012, lng: -122.44535, placeLabel: 'Reception' } }],
      ],
    },
  },
  {
    members: ['henrik', 'elena'],
    days: {
      21: [
        ['18:30', 'henrik', 'I hear that we have exclusivity. Congratulations.'],
        ['18:36', 'elena', 'Thank you. Your visit to the founder made the difference.'],
      ],
      8: [
        ['08:20', 'henrik', 'Who should chair the Atlas board?'],
        ['08:45', 'elena', 'Someone who has run warehouses. I will bring three names.'],
      ],
    },
  },
  {
    members: ['wei', 'elena'],
    days: {
      11: [
        ['10:20', 'wei', 'Our co-investor in Shanghai has answered: 请明天签署合同文件'],
        ['10:21', 'wei', 'That is: please sign the contract documents tomorrow.'],
        ['10:30', 'elena', 'Sooner than I expected. 谢谢!', { reactions: { '👏': ['wei'] } }],
      ],
    },
  },
  {
    members: ['noah', 'elena'],
    days: {
      54: [
        [
          '16:10',
          'noah',
          'I have been offered a place on the doctoral programme in Zürich, and I want to go.',
        ],
        ['16:25', 'elena', 'Sorry for us and delighted for you. Come and tell me about it.'],
      ],
      33: [
        ['17:05', 'noah', 'My laptop and badge are with Claire. Thank you for everything.'],
        ['17:12', 'elena', 'The door stays open. Good luck, Noah.'],
      ],
    },
  },
  {
    members: ['priya', 'amara'],
    unreadCounts: { amara: 1 },
    days: {
      15: [
        ['09:35', 'priya', 'May I borrow Tomás for the disclosure schedules?'],
        ['09:44', 'amara', 'Yes, until signing.'],
      ],
      0: [['09:05', 'priya', 'The signature pages are printed and on your desk.']],
    },
  },
];
