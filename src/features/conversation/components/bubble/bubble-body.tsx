import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isVisualMedia } from '@/domains/messaging/attachments/attachment.rules';
import { fetchAttachmentUrl } from '@/domains/messaging/attachments/attachment-link.service';
import { useSession } from '@/domains/session/session.provider';
import { DocumentCard } from '@/features/attachments/components/document-card';
import { MediaContent } from '@/features/attachments/components/media-content';
import type { Transfer } from '@/features/attachments/components/transfer-button';
import { LocationContent } from '@/features/location/components/location-content';
import { VoiceContent } from '@/features/voice/components/voice-content';

import { getBubbleColors } from './bubble.styles';
import type { BubbleContent } from './bubble-content.types';
import { BubbleFooter, type BubbleFooterProps } from './bubble-footer';
import { MessageText } from './message-text';

export interface BubbleBodyProps {
  content: BubbleContent;
  isOwn: boolean;
  footer: BubbleFooterProps;
  upload?: Transfer;
  onOpenMedia?: () => void;
}

/** What a message of each kind shows, with the footer. */
export function BubbleBody({ content, isOwn, footer, upload, onOpenMedia }: BubbleBodyProps): ReactElement {
  const { api } = useSession();
  const { attachment: file, body, mentions, lat, lng, placeLabel } = content;
  const text = (
    <MessageText body={body ?? ''} mentions={mentions} colors={getBubbleColors(isOwn)} footer={footer} />
  );
  const plainFooter = <BubbleFooter {...footer} />;

  if (lat !== null && lng !== null)
    return <LocationContent lat={lat} lng={lng} placeLabel={placeLabel} isOwn={isOwn} footer={plainFooter} />;
  if (file === null) return text;
  if (file.kind === 'voice')
    return (
      <VoiceContent file={file} messageId={content.id} upload={upload} isOwn={isOwn} footer={plainFooter} />
    );
  if (isVisualMedia(file)) {
    return (
      <>
        <MediaContent
          file={file}
          upload={upload}
          footer={body ? undefined : <BubbleFooter {...footer} color="on-primary" />}
          onOpen={onOpenMedia}
        />
        {Boolean(body) && <View className="px-[9px] pb-[5px] pt-0.5">{text}</View>}
      </>
    );
  }
  const { id } = file;
  return (
    <>
      <View className="my-0.5">
        <DocumentCard
          file={file}
          getUrl={id === undefined ? undefined : () => fetchAttachmentUrl(api, id)}
          upload={upload}
          isOwn={isOwn}
        />
      </View>
      {body ? text : plainFooter}
    </>
  );
}
