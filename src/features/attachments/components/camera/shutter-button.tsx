import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

const SHAPE_CLASS_NAMES = {
  takePhoto: 'h-14 w-14 rounded-full bg-on-primary',
  startRecording: 'h-14 w-14 rounded-full bg-danger-fill',
  stopRecording: 'h-8 w-8 rounded-sm bg-danger-fill',
};

interface ShutterButtonProps {
  action: keyof typeof SHAPE_CLASS_NAMES;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ShutterButton({ action, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(`attachments.camera.${action}`)}
      disabled={isDisabled}
      onPress={onPress}
      className="h-[72px] w-[72px] items-center justify-center rounded-full border-4 border-on-primary active:opacity-70"
    >
      <View className={SHAPE_CLASS_NAMES[action]} />
    </Pressable>
  );
}
