import { MAX_EXCLUDED_CHARGER_COUNT } from '@arrivolt/core';
import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getDraft, replaceDraft, updateDraft } from './draftStore';
import { type DraftDefaults, EMPTY_DRAFT, removeExpiredValues, type TripDraft } from './tripDraft';

/** Causes no render and no write when the draft already has the values of `patch`. */
function updateChangedValues(patch: Partial<TripDraft>): void {
  const draft = getDraft();
  if (!isEqual(draft, { ...draft, ...patch })) updateDraft(patch);
}

export function setAvoidMotorways(avoidMotorways: boolean): void {
  updateDraft({ avoidMotorways, usesDefaults: false });
}

export function setAutoCharge(autoCharge: boolean): void {
  updateDraft({ autoCharge });
}

export function setDepartureAt(departureAt: string | null): void {
  updateDraft({ departureAt });
}

export function setExcludedChargerIds(chargerIds: string[]): void {
  updateDraft({ excludedChargerIds: chargerIds.slice(-MAX_EXCLUDED_CHARGER_COUNT) });
}

export function excludeCharger(chargerId: string): void {
  setExcludedChargerIds(union(getDraft().excludedChargerIds, [chargerId]));
}

/** Changes only a draft that has no stop, and whose reserve and avoidance the rider has not set. */
export function applyDraftDefaults(defaults: DraftDefaults): void {
  const { usesDefaults, stops } = getDraft();
  if (usesDefaults && stops.length === 0) updateChangedValues(defaults);
}

export function expireDraftValues(): void {
  updateChangedValues(removeExpiredValues(getDraft()));
}

export function startNewTrip(defaults: DraftDefaults): void {
  replaceDraft({ ...EMPTY_DRAFT, ...defaults });
}
