import type { Vehicle } from '@arrivolt/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { VehicleIcon } from '@/entities/vehicle';
import { useHasLargeText } from '@/shared/lib';
import { Card, Divider, IconButton, Text } from '@/shared/ui';

import { getModelLabel } from '../model/modelLabel';
import { useVehicleActions } from '../model/useVehicleActions';
import { VehicleFigures } from './VehicleFigures';

interface VehicleCardProps {
  vehicle: Vehicle;
  onOpenMenu: () => void;
}

export function VehicleCard({ vehicle, onOpenMenu }: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive, openEditor } = useVehicleActions(vehicle);
  const hasLargeText = useHasLargeText();
  const { name, type } = vehicle;
  const model = getModelLabel(vehicle, t);
  return (
    <Card className={clsx('mx-4 mb-3 border-2', isActive ? 'border-primary' : 'border-surface')}>
      <Pressable
        role="button"
        accessibilityHint={t('garage.editHint')}
        onPress={openEditor}
        className="gap-3.5 p-3.5 active:opacity-60"
      >
        <View className={clsx('gap-3', !hasLargeText && 'flex-row items-center pr-[72px]')}>
          <VehicleIcon type={type} tone={isActive ? 'primary' : 'neutral'} size={52} />
          <View className="shrink">
            <Text variant="title">{name}</Text>
            <Text variant="footnote" color="textSecondary">
              {isActive ? t('garage.activeModel', { model }) : model}
            </Text>
          </View>
        </View>
        <Divider />
        <VehicleFigures vehicle={vehicle} />
      </Pressable>
      {/* A screen reader cannot reach a button inside another button. */}
      <View className="absolute right-0 top-[18px] flex-row">
        <IconButton
          icon={isActive ? 'star' : 'star-outline'}
          color={isActive ? 'primary' : 'textSecondary'}
          accessibilityLabel={t(isActive ? 'garage.isActive' : 'garage.activate', { name })}
          onPress={setActive}
        />
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          accessibilityLabel={t('garage.menu.open', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}
