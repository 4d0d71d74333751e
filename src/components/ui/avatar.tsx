import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useScriptTextStyle } from '@/theme/script-font.context';
import { useTheme } from '@/theme/theme.provider';

import { getAvatarColorPair, getInitials } from './avatar.utils';
import type { IconName } from './icon';
import { PresenceDot, type PresenceState } from './presence-dot';

interface AvatarProps {
  /** Selects the colours. */
  id: string;
  name: string;
  /** Replaces the initials. */
  icon?: IconName;
  size?: number;
  shape?: 'circle' | 'square';
  presence?: PresenceState;
}

export const Avatar = memo(function Avatar({
  id,
  name,
  icon,
  size = 48,
  shape = 'circle',
  presence,
}: AvatarProps): ReactElement {
  const isDark = useTheme().colorScheme === 'dark';
  const { pale, deep } = getAvatarColorPair(id);
  const scriptStyle = useScriptTextStyle('semibold');

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? size / 2 : size / 3,
        backgroundColor: isDark ? deep : pale,
      }}
    >
      {icon === undefined ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          className="select-none font-semibold"
          style={[
            scriptStyle,
            { color: isDark ? pale : deep, fontSize: Math.max(11, Math.round(size * 0.36)) },
          ]}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Ionicons aria-hidden name={icon} size={Math.round(size * 0.44)} color={isDark ? pale : deep} />
      )}
      {presence !== undefined && <PresenceDot presence={presence} avatarSize={size} />}
    </View>
  );
});
