import type { ConversationScript } from './conversation-script.js';

export const groupChatScripts: ConversationScript[] = [
  {
    title: 'Credit Committee',
    isArchived: true,
    members: ['lucas', 'elena', 'henrik', 'ingrid', 'mei', 'katarzyna', 'sofia'],
    days: {
      57: [
        ['08:45', 'lucas', 'From now on, papers are posted here two days before each meeting.'],
        [
          '08:52',
          'henrik',
          'And no paper longer than six pages, please.',
          { reactions: { '🙏': ['ingrid'] } },
        ],
      ],
      43: [
        ['10:10', 'katarzyna', 'Baltic Timber reported 4.3× leverage against a covenant of 4.5×.'],
        ['10:18', 'ingrid', 'Is that the sawmill outage or something deeper?'],
        ['10:26', 'katarzyna', 'Mostly the outage. The insurer has accepted the claim but has not paid yet.'],
        ['10:31', 'lucas', 'I propose the watch list, with monthly reporting.'],
        ['10:40', 'elena', 'Agreed.'],
      ],
      26: [
        ['14:00', 'lucas', 'For a vote: extend the Meridian Clinics facility by 12 months, at 25 bp more.'],
        ['14:06', 'henrik', 'In favour.'],
        ['14:09', 'ingrid', 'In favour.'],
        ['14:15', 'elena', 'I abstain. I sat on their board until last spring.'],
        ['14:17', 'sofia', 'Noted in the conflicts register, thank you.', { replyTo: 'I abstain' }],
        ['14:30', 'lucas', 'Carried.'],
      ],
      9: [
        ['11:20', 'katarzyna', 'The insurer has paid Baltic Timber. Leverage is back to 3.8×.'],
        ['11:24', 'lucas', 'One more clean month and it comes off the watch list.'],
      ],
      1: [
        ['15:10', 'ingrid', '@Lucas do we have the exposure figures for the quarter?'],
        ['16:48', 'lucas', 'Exposure is €612m, and every sector is within its limit.'],
        ['16:49', 'lucas', '', { file: 'q4-exposure.xlsx' }],
      ],
    },
  },
  {
    title: 'San Francisco Office',
    members: [
      'claire',
      'elena',
      'amara',
      'jonas',
      'sofia',
      'hanna',
      'samuel',
      'oliver',
      'noah',
      'mateo',
      'zoe',
    ],
    mutedBy: ['elena'],
    days: {
      60: [
        [
          '09:00',
          'claire',
          'This group is for anything about the office: visitors, repairs, lost umbrellas.',
        ],
        ['09:14', 'noah', 'I will start. Has anyone seen a green umbrella?'],
        [
          '09:20',
          'hanna',
          'It has been in the Presidio room since June.',
          { reactions: { '😂': ['zoe', 'oliver'] } },
        ],
      ],
      44: [
        ['12:30', 'samuel', 'The Wi-Fi will be down from 18:00 for about an hour while we replace a switch.'],
        ['18:41', 'samuel', 'All done.'],
      ],
      33: [
        ['13:00', 'hanna', 'Cake in the kitchen at 15:00 for Noah’s last day 🎂'],
        [
          '16:20',
          'noah',
          'Thank you, everyone! Three very good years.',
          { reactions: { '❤️': ['elena', 'hanna'] } },
        ],
      ],
      14: [
        ['08:35', 'claire', 'Fire drill at 11:00. We meet in the Panhandle, by the statue.'],
        ['11:25', 'claire', 'Four minutes and ten seconds. Our best yet.'],
      ],
      2: [
        ['08:10', 'mateo', 'Both lifts are out. Six floors of stairs this morning.'],
        ['08:16', 'claire', 'The engineer is on the way. I will meet visitors on the ground floor.'],
        [
          '13:05',
          'sofia',
          'The lifts are back in service',
          { reactions: { '🎉': ['mateo', 'jonas', 'zoe'] } },
        ],
      ],
    },
  },
  {
    title: 'M&A Team',
    members: ['elena', 'jonas', 'aisha', 'oliver', 'noah'],
    days: {
      59: [
        ['08:30', 'elena', 'We have 11 names in the pipeline and time for four. Bring your ranking.'],
        ['08:41', 'aisha', 'Mine starts with the dental chain.'],
        ['08:44', 'noah', 'Atlas, by a distance.'],
      ],
      37: [
        [
          '15:15',
          'oliver',
          'The comparables are refreshed: https://intranet.halden.example/research/comparables',
        ],
        ['15:32', 'aisha', 'Are the multiples before or after leases?'],
        [
          '15:36',
          'oliver',
          'Both. There is a switch at the top.',
          { reactions: { '👏': ['aisha', 'jonas'] } },
        ],
      ],
      18: [
        ['10:05', 'aisha', 'The dental chain went for 15× to a New York fund.'],
        ['10:09', 'elena', 'We were right to stop at 12×. Good discipline.'],
      ],
      6: [
        ['16:20', 'jonas', 'Oliver presented to the Atlas lenders on his own today, and did it very well.'],
        [
          '16:28',
          'elena',
          'Well done, @Oliver. Lunch is on me.',
          { reactions: { '🎉': ['oliver', 'aisha'] } },
        ],
      ],
    },
  },
  {
    title: 'Annual Investor Meeting',
    members: ['charlotte', 'elena', 'henrik', 'ingrid', 'omar', 'wei', 'claire'],
    unreadCounts: { elena: 3 },
    days: {
      30: [
        ['09:30', 'charlotte', 'The venue is booked. We expect about 120 investors.'],
        ['09:31', 'charlotte', '', { file: 'harbour.jpg' }],
        ['09:42', 'henrik', 'Fewer slides and more time for questions than last year, please.'],
      ],
      17: [
        ['11:10', 'wei', 'I can do the market outlook in 15 minutes.'],
        ['11:25', 'omar', 'The Abu Dhabi delegation has confirmed. Their reply:'],
        ['11:26', 'omar', 'يسعدنا حضور الاجتماع السنوي في سان فرانسيسكو'],
        ['11:31', 'charlotte', 'Wonderful. Claire, could you book an interpreter?'],
        ['11:50', 'claire', 'Booked.'],
      ],
      5: [
        ['14:05', 'charlotte', 'The draft agenda is out. Each speaker has 20 minutes.'],
        ['14:12', 'ingrid', 'I will have the audited figures a week before.'],
        ['14:20', 'charlotte', '@Elena could you take the session on new investments?'],
      ],
    },
  },
];
