import { createMailCaption, findInvalidRecipient, parseRecipients } from './mail.rules';

describe('parseRecipients', () => {
  it.each([
    'jonas@bank.example, mei@bank.example',
    ' Jonas@Bank.example;\nmei@bank.example; jonas@bank.example ',
    'Weber, Jonas <jonas@bank.example>; Mei Tanaka <mei@bank.example>',
    'jonas@bank.example, "mei@bank.example" <mei@bank.example>',
    'jonas@bank.example <jonas@bank.example>; Tanaka, Mei <mailto:mei@bank.example>',
  ])('reads %j', (text) => {
    expect(parseRecipients(text)).toEqual(['jonas@bank.example', 'mei@bank.example']);
  });

  it.each(['،', '؛', '，', '；', '、'])('splits on %s', (separator) => {
    const text = `jonas@bank.example${separator}Mei <mei@bank.example>`;

    expect(parseRecipients(text)).toEqual(['jonas@bank.example', 'mei@bank.example']);
  });

  it('keeps a word that is not an address, so that it can be reported', () => {
    expect(findInvalidRecipient(parseRecipients('jonas@bank.example, mei'))).toBe('mei');
  });
});

describe('createMailCaption', () => {
  const from = [{ name: 'Jonas Weber', address: 'jonas@bank.example' }];

  it('starts with the sender’s name and address', () => {
    expect(createMailCaption({ from, text: 'Agreed.' })).toBe('Jonas Weber <jonas@bank.example>\n\nAgreed.');
  });

  it('shortens a long text without splitting a character', () => {
    expect(createMailCaption({ from: [], text: '😀'.repeat(5000) })).toBe(`${'😀'.repeat(700)}…`);
  });
});
