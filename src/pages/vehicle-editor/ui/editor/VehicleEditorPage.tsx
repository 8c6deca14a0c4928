import { type ReactElement, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { PageProps } from '@/shared/navigation';
import { Card, DiscardChangesGuard, Divider, FormLayout, StackScreen } from '@/shared/ui';

import { useVehicleEditor } from '../../model/useVehicleEditor';
import { ChargingSection } from './ChargingSection';
import { FiguresCard } from './FiguresCard';
import { ModelCard } from './ModelCard';
import { MotorwaySection } from './MotorwaySection';
import { SaveBar } from './SaveBar';
import { TypeControl } from './TypeControl';

export function VehicleEditorPage(props: PageProps<'VehicleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, isChargingExpanded, toggleCharging, hasUnsavedChanges } =
    useVehicleEditor(props);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isNew = props.route.params?.vehicleId === undefined;
  return (
    <StackScreen
      title={t(isNew ? 'vehicleEditor.newTitle' : 'vehicleEditor.editTitle')}
      backKind="close"
    >
      <FormProvider {...form}>
        <FormLayout ref={scrollViewRef} footer={<SaveBar onSave={submitForm} />}>
          <TypeControl />
          <ModelCard />
          <FiguresCard />
          <Card className="px-4 py-1">
            <MotorwaySection />
            <Divider />
            <ChargingSection
              isExpanded={isChargingExpanded}
              onToggle={toggleCharging}
              onOpened={() => scrollViewRef.current?.scrollToEnd()}
            />
          </Card>
        </FormLayout>
      </FormProvider>
      <DiscardChangesGuard hasChanges={hasUnsavedChanges} />
    </StackScreen>
  );
}
