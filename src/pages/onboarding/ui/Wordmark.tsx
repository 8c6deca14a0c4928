import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/shared/ui';

import { ILLUSTRATION_COLORS } from './illustrationColors';

const { brand, light } = ILLUSTRATION_COLORS;

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={34} height={34} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={light} />
        <Path d="M32 55C26 47 15 39 15 27a17 17 0 1 1 34 0C49 39 38 47 32 55Z" fill={brand} />
        <Path d="M35 14 23.5 30H31L29 41 40.5 25H33Z" fill={light} />
      </Svg>
      <Text variant="headline" allowFontScaling={false} style={{ color: light }}>
        Arrivolt
      </Text>
    </View>
  );
}
