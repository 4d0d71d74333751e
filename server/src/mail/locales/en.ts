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
};

export type MailTranslation = typeof en;
