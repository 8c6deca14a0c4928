import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getDraft,
  getDraftInputs,
  isRequestOutdated,
  saveDraftAsTrip,
  updateDraftTrip,
  useDraft,
  useResults,
  useTrip,
} from '@/entities/trip';
import { Divider, OptionRow } from '@/shared/ui';

import { suggestTripName } from '../model/tripName';
import { TripNameDialog } from './TripNameDialog';

/** Renders nothing while the draft has no results. */
export function SaveTripDialog({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const draft = useDraft();
  const results = useResults();
  const [sourceTripId] = useState(draft.tripId);
  const sourceTrip = useTrip(sourceTripId);
  const [isCopy, setIsCopy] = useState(false);
  const isUpdate = sourceTrip !== null && !isCopy;

  function writeTrip(name: string): Promise<boolean> {
    // A failed write leaves the new trip in memory, so a retry must not create another.
    const isRetry = getDraft().tripId !== sourceTripId;
    return isUpdate || isRetry ? updateDraftTrip(name) : saveDraftAsTrip(name);
  }

  if (results === null) return null;
  const request = { ...results.request, ...getDraftInputs(draft) };
  const messageKey = isRequestOutdated(results.request, request) ? 'outdatedMessage' : 'message';

  return (
    <TripNameDialog
      title={t('tripActions.save.title')}
      message={t(`tripActions.save.${messageKey}`)}
      defaultName={isUpdate ? sourceTrip.name : suggestTripName(request.waypoints, t)}
      successMessage={t(isUpdate ? 'tripActions.save.updated' : 'tripActions.save.saved')}
      writeTrip={writeTrip}
      onClose={onClose}
    >
      {sourceTrip && (
        <View role="radiogroup" className="rounded-control border border-border px-3">
          <OptionRow
            title={t('tripActions.save.update', { name: sourceTrip.name })}
            isSelected={!isCopy}
            onPress={() => setIsCopy(false)}
          />
          <Divider />
          <OptionRow
            title={t('tripActions.save.asNew')}
            isSelected={isCopy}
            onPress={() => setIsCopy(true)}
          />
        </View>
      )}
    </TripNameDialog>
  );
}
