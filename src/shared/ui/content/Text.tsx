import { clsx } from 'clsx';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, useColors } from '../../theme';

const VARIANT_CLASSES = {
  displayLarge: 'text-display font-bold',
  headline: 'text-headline font-bold',
  title: 'text-title font-bold',
  bodyStrong: 'text-body font-semibold',
  bodyRegular: 'text-body font-normal leading-[21px]',
  footnote: 'text-footnote font-medium',
  footnoteStrong: 'text-footnote font-semibold',
  overline: 'text-overline font-semibold',
};

export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'bodyRegular',
  color = 'text',
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorValue = useColors()[color];
  // NativeWind renders twice when the identity of `style` changes, and it mutates a `style` array.
  const textStyle = useMemo(
    () => StyleSheet.flatten([{ color: colorValue }, style]),
    [colorValue, style]
  );
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx('font-sans', VARIANT_CLASSES[variant], className)}
      style={textStyle}
      {...textProps}
    />
  );
});
