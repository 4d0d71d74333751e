import { mergeDrafts } from './draft.rules';

it('merges two drafts on separate lines and shifts the mentions of the second', () => {
  const mention = { userId: 'user', start: 0, length: 4 };

  const draft = mergeDrafts(
    { body: 'Pay 100', mentions: [], quote: null },
    { body: '@Mei', mentions: [mention], quote: null },
  );

  expect(draft).toEqual({ body: 'Pay 100\n@Mei', mentions: [{ ...mention, start: 8 }], quote: null });
});
