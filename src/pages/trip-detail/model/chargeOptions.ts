import { CHARGE_TARGET_RANGE_PCT, DEFAULT_CHARGE_TARGET_PCT, type Waypoint } from '@arrivolt/core';

export interface ChargeOption {
  /** `notNeeded` is a minimum that the arrival charge already covers. */
  kind: 'chargeTo' | 'justEnough' | 'notNeeded';
  targetPct: number;
}

interface ChargeOptionInputs {
  waypointKind: Waypoint['kind'];
  arrivalPct: number;
  targetPct: number;
  /** The result of `findMinimumChargeTargetPct`. */
  minimumPct: number | null;
}

/** Returns one or two options with distinct targets, one of which is `targetPct`. */
export function getChargeOptions({
  waypointKind,
  arrivalPct,
  targetPct,
  minimumPct,
}: ChargeOptionInputs): ChargeOption[] {
  const defaultPct =
    waypointKind === 'charge' ? DEFAULT_CHARGE_TARGET_PCT : CHARGE_TARGET_RANGE_PCT.max;
  const fixedOption: ChargeOption = {
    kind: 'chargeTo',
    targetPct: targetPct === minimumPct ? defaultPct : targetPct,
  };
  if (minimumPct === null || minimumPct === fixedOption.targetPct) return [fixedOption];
  const kind = minimumPct > arrivalPct ? 'justEnough' : 'notNeeded';
  return [fixedOption, { kind, targetPct: minimumPct }];
}
