import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { shadows } from '../../theme';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="active:opacity-70"
    >
      <RowContent {...content}>
        <View
          className={clsx(
            'w-[46px] items-start rounded-full p-[3px]',
            isOn ? 'bg-primary' : 'bg-text-disabled',
            isDisabled && 'opacity-40'
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-[22px] w-[22px] rounded-full bg-white" style={shadows.control} />
          </Animated.View>
        </View>
      </RowContent>
    </Pressable>
  );
}
