export const en = {
  greeting: 'Hello {{name}},',
  footer: 'Sent by Sotto, the messenger of {{organisation}}.',
  linkFallback: 'If the button does not work, copy this address into your browser:',
  oneTimeCode: {
    subject: 'Your sign-in code for {{organisation}}',
    introduction: 'Enter this code in Sotto to finish signing in. It is valid for {{validity}}.',
    note: 'Never share this code. If you did not try to sign in, someone knows your password: change it in Settings and tell your administrator.',
  },
  invitation: {
    subject: '{{organisation}} invites you to Sotto',
    introduction:
      '{{organisation}} uses Sotto for confidential conversations, and your account is ready. Choose a password, then sign in as {{email}}.',
    action: 'Choose your password',
    note: 'The link works once and is valid for {{validity}}. In the phone app, enter {{serverUrl}} as the server address.',
  },
  passwordReset: {
    subject: 'Reset your Sotto password',
    introduction: 'An administrator of {{organisation}} has sent you this link to choose a new password.',
    action: 'Choose a new password',
    note: 'The link works once and is valid for {{validity}}. A new password signs you out on all your devices. If you did not ask for this, tell your administrator.',
  },
  emailChanged: {
    subject: 'The email address of your Sotto account has changed',
    introduction:
      'An administrator of {{organisation}} has changed the email address of your account to {{newEmail}}. You have been signed out on all your devices; sign in again with the new address.',
    note: 'If you did not expect this, contact your security team at once.',
  },
  archiveCheckFailed: {
    subject: 'The archive of {{organisation}} failed its integrity check',
    introduction:
      'Entries or files in the archive no longer match what was recorded. These folders are affected, each from the entry in brackets: {{failures}}.',
    note: 'Open Archive in Sotto for the details. Tell your security team, and keep all backups of the database and the storage directory.',
  },
  meetingInvitation: {
    subject: 'Invitation: {{meeting.title}}',
    introduction: '{{meeting.hostName}} has scheduled this meeting in Sotto.',
    action: 'Join the meeting',
    note: '$t(joinByCode)',
  },
  meetingUpdate: {
    subject: 'Updated: {{meeting.title}}',
    introduction: '{{meeting.hostName}} has changed this meeting. Its code stays the same.',
    action: 'Join the meeting',
    note: '$t(joinByCode)',
  },
  meetingReminder: {
    subject: 'Starting soon: {{meeting.title}}',
    introduction: 'This meeting is about to start.',
    action: 'Join the meeting',
    note: '$t(joinByCode)',
  },
  meetingCancellation: {
    subject: 'Cancelled: {{meeting.title}}',
    introduction: '{{meeting.hostName}} has cancelled this meeting.',
    note: 'Its code no longer works.',
  },
  meetingRemoval: {
    subject: 'Invitation withdrawn: {{meeting.title}}',
    introduction: '{{meeting.hostName}} has removed you from this meeting.',
    note: 'It is no longer listed under Calls in Sotto.',
  },
  joinByCode:
    'In the app, open Calls and choose the meeting, or enter the code under “Join by code”. Any colleague who has the code can join.',
  push: {
    message: 'New message',
    mention: 'You were mentioned',
    incomingCall: 'Incoming call',
    missedCall: 'Missed call',
    ringEnded: 'Call answered or declined on another device',
    meetingReminder: 'A meeting is about to start',
    answer: 'Answer',
    decline: 'Decline',
    callBack: 'Call back',
    videoCall: 'Video call',
  },
};

export type MailTranslation = typeof en;
