import { FakeAudioPlayer } from '@test/fake-audio';
import { createFakeDependencies } from '@test/fake-dependencies';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import type { MessageFile } from '@/domains/messaging/attachments/attachment.rules';
import { DependenciesContext } from '@/infrastructure/dependencies/dependencies.context';
import { LanguageProvider } from '@/infrastructure/i18n/language.provider';

import { VoicePlayer } from '../services/voice.player';
import { DraftPlayer } from './draft-player';
import { VoiceContent } from './voice-content';

const DRAFT = { uri: 'file:///note.m4a', durationMs: 22_000, waveform: [10, 90] };
const FILE: MessageFile = {
  ...DRAFT,
  id: 'attachment-1',
  kind: 'voice',
  fileName: 'voice-message.m4a',
  mime: 'audio/mp4',
  sizeBytes: 1024,
  width: null,
  height: null,
  thumbhash: null,
};

let mockPlayer: VoicePlayer;

jest.mock('@/domains/session/session.provider', () => ({ useSession: () => ({}) }));
jest.mock('../hooks/use-call-guard.hook', () => ({ useCallGuard: jest.fn() }));
jest.mock('../voice.provider', () => ({ useVoice: () => ({ player: mockPlayer }) }));

const bubbleContent = <VoiceContent file={FILE} isOwn={false} footer={<Text>09:12</Text>} />;

async function renderRightToLeft(player: ReactElement) {
  mockPlayer = new VoicePlayer(new FakeAudioPlayer());
  await renderAsync(
    <DependenciesContext value={createFakeDependencies()}>
      <LanguageProvider>
        <DirectionView direction="rtl">{player}</DirectionView>
      </LanguageProvider>
    </DependenciesContext>,
  );
  return screen.findByRole('slider');
}

function getLayoutDirection(element: typeof screen.root): string {
  return element.type === DirectionView ? element.props.direction : getLayoutDirection(element.parent!);
}

describe('in a right-to-left layout', () => {
  it.each([
    ['a sent note', bubbleContent],
    ['a draft', <DraftPlayer key="draft" draft={DRAFT} />],
  ])('the player of %s runs left to right', async (_description, player) => {
    expect(getLayoutDirection(await renderRightToLeft(player))).toBe('ltr');
  });

  it('the footer keeps the direction of the layout', async () => {
    await renderRightToLeft(bubbleContent);

    expect(getLayoutDirection(screen.getByText('09:12'))).toBe('rtl');
  });

  it('the position precedes the duration', async () => {
    const seekBar = await renderRightToLeft(bubbleContent);

    await fireEventAsync(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(screen.getByText('0:05 / 0:22')).toHaveStyle({ writingDirection: 'ltr' });
  });
});
