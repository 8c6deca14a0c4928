import { CHARGE_TARGET_RANGE_PCT } from '@arrivolt/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, PercentSlider } from '@/shared/ui';

interface ChargeTargetDialogProps {
  stopLabel: string;
  /** Null for a stop without a charge target. */
  targetPct: number | null;
  /** Shows the effect of the slider's value, where the caller has a route to estimate it from. */
  renderPreview?: (targetPct: number) => ReactNode;
  /** Receives null when the rider removes the target. `onClose` is called after it. */
  onSubmit: (targetPct: number | null) => void;
  onClose: () => void;
}

export function ChargeTargetDialog({
  stopLabel,
  targetPct,
  renderPreview,
  onSubmit,
  onClose,
}: ChargeTargetDialogProps): ReactElement {
  const { t } = useTranslation();
  // A new target starts at full: a short first leg can arrive above the automatic stops' 80 %.
  const [sliderPct, setSliderPct] = useState(targetPct ?? CHARGE_TARGET_RANGE_PCT.max);

  function submitTarget(nextTargetPct: number | null): void {
    onSubmit(nextTargetPct);
    onClose();
  }

  return (
    <Dialog
      title={t('tripActions.chargeTarget.title', { stop: stopLabel })}
      message={t('tripActions.chargeTarget.message')}
      confirmLabel={t('common.done')}
      onConfirm={() => submitTarget(sliderPct)}
      onCancel={onClose}
    >
      <PercentSlider
        label={t('tripActions.chargeTarget.target')}
        valuePct={sliderPct}
        rangePct={CHARGE_TARGET_RANGE_PCT}
        color="successGraphic"
        onChange={setSliderPct}
      />
      {renderPreview?.(sliderPct)}
      {targetPct !== null && (
        <Button
          variant="text"
          shape="pill"
          icon="power-plug-off-outline"
          label={t('tripActions.chargeTarget.remove')}
          onPress={() => submitTarget(null)}
        />
      )}
    </Dialog>
  );
}
