import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { ScooterShape } from '@/entities/vehicle';
import { useTabBarInset } from '@/shared/navigation';
import { useColors } from '@/shared/theme';
import { Button, EmptyState } from '@/shared/ui';

export function EmptyGarage({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingBottom: tabBarInset + 24,
      }}
    >
      <EmptyState
        picture={<ScooterIllustration />}
        title={t('garage.empty.title')}
        titleVariant="headline"
        message={t('garage.empty.message')}
      >
        <Button icon="plus" label={t('garage.empty.action')} onPress={onAdd} className="min-w-44" />
      </EmptyState>
    </ScrollView>
  );
}

function ScooterIllustration(): ReactElement {
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Svg aria-hidden width={240} height={windowHeight / 4} viewBox="0 0 240 210">
      <Circle cx={120} cy={105} r={104} fill={colors.primaryContainer} />
      <Ellipse cx={122} cy={174} rx={112} ry={6} fill={colors.text} opacity={0.08} />
      <G transform="translate(22 31) scale(1.07)">
        <ScooterShape
          bodyColor={colors.primary}
          trimColor={colors.text}
          accentColor={colors.surface}
        />
      </G>
    </Svg>
  );
}
