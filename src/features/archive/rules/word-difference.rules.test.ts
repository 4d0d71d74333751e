import { findWordDifference } from './word-difference.rules';

const BRACKETS = { none: ['', ''], removed: ['[', ']'], added: ['{', '}'] };

function formatDifference(previousText: string, text: string) {
  return findWordDifference(previousText, text)
    .map((segment) => segment.leadingSpace + BRACKETS[segment.change].join(segment.text))
    .join('');
}

it.each([
  ['We accept 12% today', 'We accept 15% today', 'We accept [12%] {15%} today'],
  ['Pay €1,200.50.', 'Pay €1,200.05.', 'Pay [€1,200.50] {€1,200.05}.'],
  ['pay now', 'Please pay now', '{Please} pay now'],
  ['Do not sign', 'Do sign', 'Do [not] sign'],
  ['Sign on Monday morning', 'Sign by Friday noon', 'Sign [on Monday morning] {by Friday noon}'],
  ['One\nTwo', 'One\nTwo\nThree', 'One\nTwo\n{Three}'],
  ['请明天签署', '请后天签署', '请[明]{后}天签署'],
  ['Done 😀', 'Done 😡', 'Done [😀] {😡}'],
])('shows the edit of %j to %j as %j', (previousText, text, expected) => {
  expect(formatDifference(previousText, text)).toBe(expected);
});

it('shows a rewrite of a long text as one removal and one addition', () => {
  expect(findWordDifference('甲'.repeat(4000), '乙'.repeat(4000))).toMatchObject([
    { change: 'removed', text: '甲'.repeat(4000) },
    { change: 'added', text: '乙'.repeat(4000) },
  ]);
});
