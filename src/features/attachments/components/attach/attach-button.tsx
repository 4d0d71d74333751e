import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Keyboard, Platform, ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { type AnchorPoint, getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { Spinner } from '@/components/ui/spinner';
import type { AttachableFile, OutgoingFile } from '@/domains/messaging/attachments/attachment.rules';
import { AttachActions } from '@/features/plugins/components/attach-actions';
import { AttachFromDrivePanel } from '@/features/plugins/components/drive/attach-from-drive-panel';
import { ShareMailPanel } from '@/features/plugins/components/mail/share-mail-panel';
import type { ProviderId } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useFileSelection } from '../../hooks/use-file-selection.hook';
import { CameraCapture, IS_CAMERA_OFFERED } from '../camera/camera-capture';
import { FileDropZone } from './file-drop-zone';
import { FilePreviewSheet } from './file-preview-sheet';

interface AttachButtonProps {
  conversationId: string;
  /** Hides the button and ignores dropped files. A picker or preview that is already open stays open. */
  isHidden?: boolean;
  /** Returns the preview's caption field and its send button, which calls `onSubmit`. */
  renderCaptionRow: (onSubmit: () => void) => ReactNode;
  /** Takes ownership of the files. */
  onSend: (files: AttachableFile[]) => void;
}

/** The attach menu, with its pickers, the camera and the preview of the selected files. */
export function AttachButton({
  conversationId,
  isHidden = false,
  renderCaptionRow,
  onSend,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filePicker } = useDependencies();
  const { selection, isPreparing, selectFiles, discardFiles, clearSelection } = useFileSelection();
  const [menu, setMenu] = useState<{ anchor?: AnchorPoint } | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [openProvider, setOpenProvider] = useState<ProviderId | null>(null);

  const pickAction = useAction(async (source: 'media' | 'document') => {
    const files = await (source === 'media'
      ? filePicker.pickMedia()
      : filePicker.pickDocuments({ allowsMultiple: true }));
    selectFiles({ source, files });
  });

  // A phone's picker copies and transcodes after it has closed. A browser's returns the focus to the button.
  const isBusy = isPreparing || (pickAction.isRunning && Platform.OS !== 'web');

  function openMenu(event: GestureResponderEvent): void {
    Keyboard.dismiss();
    setMenu({ anchor: getAnchorPoint(event) });
  }

  function sendFiles(files: OutgoingFile[]): void {
    clearSelection();
    onSend(files);
  }

  return (
    <>
      {!isHidden && isBusy && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-tint">
          <Spinner />
        </View>
      )}
      {!isHidden && !isBusy && (
        <IconButton variant="tonal" icon="add" label={t('attachments.attach')} onPress={openMenu} />
      )}
      {menu !== null && (
        <Sheet title={t('attachments.attach')} anchor={menu.anchor} onClosed={() => setMenu(null)}>
          <ScrollView className="grow-0">
            <SheetAction
              icon="images-outline"
              label={t('attachments.photoOrVideo')}
              onSelect={() => pickAction.run('media')}
            />
            {IS_CAMERA_OFFERED && (
              <SheetAction
                icon="camera-outline"
                label={t('attachments.camera.title')}
                onSelect={() => setIsCameraOpen(true)}
              />
            )}
            <SheetAction
              icon="document-text-outline"
              label={t('attachments.kinds.document')}
              onSelect={() => pickAction.run('document')}
            />
            <SheetAction
              icon="location-outline"
              label={t('attachments.kinds.location')}
              onSelect={() => navigation.navigate('LocationPicker', { conversationId })}
            />
            <AttachActions onSelect={setOpenProvider} />
          </ScrollView>
        </Sheet>
      )}
      {openProvider === 'mail' && (
        <ShareMailPanel conversationId={conversationId} onClosed={() => setOpenProvider(null)} />
      )}
      {openProvider !== null && openProvider !== 'mail' && (
        <AttachFromDrivePanel
          provider={openProvider}
          renderCaptionRow={renderCaptionRow}
          onSend={onSend}
          onClosed={() => setOpenProvider(null)}
        />
      )}
      {isCameraOpen && (
        <CameraCapture
          onFinish={(files) => {
            setIsCameraOpen(false);
            selectFiles({ source: 'camera', files });
          }}
        />
      )}
      {selection !== null && (
        <FilePreviewSheet
          selection={selection}
          onDiscard={discardFiles}
          onRetake={() => setIsCameraOpen(true)}
        >
          {renderCaptionRow(() => sendFiles(selection.files))}
        </FilePreviewSheet>
      )}
      {!isHidden && <FileDropZone onReceive={(files) => selectFiles({ source: 'media', files })} />}
    </>
  );
}
