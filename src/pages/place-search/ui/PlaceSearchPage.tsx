import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationFailureBanner } from '@/features/plan-trip';
import { useIsOffline } from '@/shared/api';
import { useBottomInset } from '@/shared/lib';
import type { PageProps } from '@/shared/navigation';
import { useColors } from '@/shared/theme';
import { BackButton, Chip, Icon, OfflineBanner, SearchField } from '@/shared/ui';

import { useIsSearching } from '../model/usePlaceSearch';
import { usePlaceSelection } from '../model/usePlaceSelection';
import { Suggestions } from './Suggestions';
import { WaypointErrorBanner } from './WaypointErrorBanner';

function SearchIndicator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isSearching = useIsSearching();
  return (
    <View className="-mr-1 ml-3 w-[22px]">
      {isSearching ? (
        <ActivityIndicator aria-label={t('placeSearch.searching')} color={colors.primary} />
      ) : (
        <Icon name="magnify" />
      )}
    </View>
  );
}

export function PlaceSearchPage({ navigation, route }: PageProps<'PlaceSearch'>): ReactElement {
  const { target } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOffline = useIsOffline();
  const selection = usePlaceSelection(target);
  const [text, setText] = useState('');

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <View className="gap-2 px-4 pb-1.5 pt-2">
        <View className="-ml-3 flex-row items-center gap-0.5">
          <BackButton />
          <View className="flex-1">
            <SearchField
              autoFocus={!isOffline}
              editable={!isOffline}
              placeholder={t(
                `placeSearch.placeholder.${target.kind === 'origin' ? 'origin' : 'stop'}`
              )}
              leading={<SearchIndicator />}
              value={text}
              onChangeText={(nextText) => {
                setText(nextText);
                selection.clearErrors();
              }}
            />
          </View>
        </View>
        <OfflineBanner />
        <WaypointErrorBanner error={selection.waypointError} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-2 px-4" style={{ paddingBottom: bottomInset }}>
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              className="-mx-4"
              contentContainerClassName="gap-2 px-4"
            >
              <Chip
                variant="primary"
                icon="crosshairs-gps"
                label={t(
                  selection.isLocating ? 'placeSearch.locating' : 'planning.currentLocation'
                )}
                isDisabled={selection.isLocating}
                onPress={selection.selectCurrentPlace}
              />
              <Chip
                icon="map-marker-outline"
                label={t('placeSearch.chooseOnMap')}
                onPress={() => {
                  Keyboard.dismiss();
                  navigation.navigate('MapPicker', { target });
                }}
              />
            </ScrollView>
            {selection.locationFailure && (
              <LocationFailureBanner
                failure={selection.locationFailure}
                onRetry={selection.selectCurrentPlace}
                onClose={selection.clearErrors}
              />
            )}
            <Suggestions text={text} onSelect={selection.selectPlace} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
