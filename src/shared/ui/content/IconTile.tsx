import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { containerClass, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        containerClass,
        shape === 'circle' ? 'rounded-full' : 'rounded-control'
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}
