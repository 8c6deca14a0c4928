import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '@/shared/ui';

import { ILLUSTRATION_COLORS } from './illustrationColors';
import { RideScene } from './RideScene';
import { Wordmark } from './Wordmark';

/** On a shorter screen, or with larger text, the steps need the tagline's room. */
const MIN_TAGLINE_WINDOW_HEIGHT = 760;
const MIN_CONTENT_HEIGHT = 110;

const { skyTop, skyBottom, light } = ILLUSTRATION_COLORS;

export function OnboardingHeader(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const scaledHeight = windowHeight / Math.max(fontScale, 1);
  const hasTagline = scaledHeight >= MIN_TAGLINE_WINDOW_HEIGHT;
  const compactHeight = Math.max(scaledHeight * 0.32, insets.top + MIN_CONTENT_HEIGHT);
  return (
    <View style={{ height: hasTagline ? '47%' : compactHeight }}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={skyTop} />
            <Stop offset={1} stopColor={skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
      </Svg>
      <View
        className="mb-auto gap-3 px-6"
        style={{ paddingTop: insets.top + (hasTagline ? 18 : 8) }}
      >
        <Wordmark />
        {hasTagline && (
          <Text variant="displayLarge" style={{ color: light }}>
            {t('onboarding.tagline')}
          </Text>
        )}
      </View>
      <RideScene />
    </View>
  );
}
