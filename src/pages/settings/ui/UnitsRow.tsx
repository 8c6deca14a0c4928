import { UNIT_SYSTEMS } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updatePreferences, usePreferences } from '@/entities/preferences';
import { RowContent, SegmentedControl } from '@/shared/ui';

/** Where the control does not fit beside the title, it wraps and takes the whole width. */
export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 py-1">
      <View className="min-w-[112px] grow-[100]">
        <RowContent icon="ruler" title={t('settings.units')} />
      </View>
      <View className="max-w-full grow py-1">
        <SegmentedControl
          accessibilityLabel={t('settings.units')}
          options={UNIT_SYSTEMS.map((units) => ({
            value: units,
            label: t(`settings.unitSystems.${units}`),
          }))}
          value={preferences.units}
          onChange={(units) => updatePreferences({ units })}
        />
      </View>
    </View>
  );
}
