import type { MailTranslation } from './en.js';

/** Model-translated from English. */
export const de: MailTranslation = {
  greeting: 'Guten Tag {{name}},',
  footer: 'Gesendet von Sotto, dem Messenger von {{organisation}}.',
  linkFallback: 'Falls die Schaltfläche nicht funktioniert, kopieren Sie diese Adresse in Ihren Browser:',
  oneTimeCode: {
    subject: 'Ihr Anmeldecode für {{organisation}}',
    introduction:
      'geben Sie diesen Code in Sotto ein, um die Anmeldung abzuschließen. Er ist {{validity}} gültig.',
    note: 'Geben Sie diesen Code niemals weiter. Wenn Sie sich nicht anmelden wollten, kennt jemand Ihr Passwort: Ändern Sie es in den Einstellungen und informieren Sie Ihre Administration.',
  },
  invitation: {
    subject: '{{organisation}} lädt Sie zu Sotto ein',
    introduction:
      '{{organisation}} nutzt Sotto für vertrauliche Gespräche, und Ihr Konto ist eingerichtet. Legen Sie ein Passwort fest und melden Sie sich dann als {{email}} an.',
    action: 'Passwort festlegen',
    note: 'Der Link funktioniert einmal und ist {{validity}} gültig. Geben Sie in der Smartphone-App {{serverUrl}} als Serveradresse ein.',
  },
  passwordReset: {
    subject: 'Setzen Sie Ihr Sotto-Passwort zurück',
    introduction:
      'die Administration von {{organisation}} hat Ihnen diesen Link gesendet, damit Sie ein neues Passwort festlegen können.',
    action: 'Neues Passwort festlegen',
    note: 'Der Link funktioniert einmal und ist {{validity}} gültig. Mit einem neuen Passwort werden Sie auf allen Geräten abgemeldet. Wenn Sie das nicht angefordert haben, informieren Sie Ihre Administration.',
  },
  emailChanged: {
    subject: 'Die E-Mail-Adresse Ihres Sotto-Kontos wurde geändert',
    introduction:
      'die Administration von {{organisation}} hat die E-Mail-Adresse Ihres Kontos in {{newEmail}} geändert. Sie wurden auf allen Geräten abgemeldet; melden Sie sich mit der neuen Adresse wieder an.',
    note: 'Wenn Sie das nicht erwartet haben, wenden Sie sich sofort an Ihr Sicherheitsteam.',
  },
  archiveCheckFailed: {
    subject: 'Das Archiv von {{organisation}} hat die Integritätsprüfung nicht bestanden',
    introduction:
      'Einträge oder Dateien im Archiv stimmen nicht mehr mit der Aufzeichnung überein. Betroffen sind diese Ordner, jeweils ab dem Eintrag in Klammern: {{failures}}.',
    note: 'Einzelheiten finden Sie in Sotto unter „Archiv“. Informieren Sie Ihr Sicherheitsteam und bewahren Sie alle Sicherungen der Datenbank und des Speicherverzeichnisses auf.',
  },
  meetingInvitation: {
    subject: 'Einladung: {{meeting.title}}',
    introduction: '{{meeting.hostName}} hat dieses Meeting in Sotto geplant.',
    action: 'Am Meeting teilnehmen',
    note: '$t(joinByCode)',
  },
  meetingUpdate: {
    subject: 'Geändert: {{meeting.title}}',
    introduction: '{{meeting.hostName}} hat dieses Meeting geändert. Der Code bleibt derselbe.',
    action: 'Am Meeting teilnehmen',
    note: '$t(joinByCode)',
  },
  meetingReminder: {
    subject: 'Beginnt in Kürze: {{meeting.title}}',
    introduction: 'dieses Meeting beginnt in Kürze.',
    action: 'Am Meeting teilnehmen',
    note: '$t(joinByCode)',
  },
  meetingCancellation: {
    subject: 'Abgesagt: {{meeting.title}}',
    introduction: '{{meeting.hostName}} hat dieses Meeting abgesagt.',
    note: 'Der Code ist nicht mehr gültig.',
  },
  meetingRemoval: {
    subject: 'Einladung zurückgezogen: {{meeting.title}}',
    introduction: '{{meeting.hostName}} hat Sie aus diesem Meeting entfernt.',
    note: 'Es erscheint in Sotto nicht mehr unter „Anrufe“.',
  },
  joinByCode:
    'Öffnen Sie in der App „Anrufe“ und wählen Sie das Meeting, oder geben Sie den Code unter „Mit Code beitreten“ ein. Alle in Ihrer Organisation, die den Code kennen, können teilnehmen.',
  push: {
    message: 'Neue Nachricht',
    mention: 'Sie wurden erwähnt',
    incomingCall: 'Eingehender Anruf',
    missedCall: 'Verpasster Anruf',
    ringEnded: 'Anruf auf einem anderen Gerät angenommen oder abgelehnt',
    meetingReminder: 'Ein Meeting beginnt in Kürze',
    answer: 'Annehmen',
    decline: 'Ablehnen',
    callBack: 'Zurückrufen',
    videoCall: 'Videoanruf',
  },
};
