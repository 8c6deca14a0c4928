import type { Breach } from '@arrivolt/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import { getShortfallText, getWaypointLabel, STATUS_STYLES } from '@/entities/route';
import { Banner } from '@/shared/ui';

interface BreachBannerProps {
  breach: Breach;
  reservePct: number;
  children?: ReactNode;
}

export function BreachBanner({ breach, reservePct, children }: BreachBannerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stop = getWaypointLabel(breach.waypoint, t);

  if (breach.arrivalPct < 0) {
    return (
      <Banner
        tone="danger"
        icon={STATUS_STYLES.unreachable.icon}
        title={t('routeWarnings.outOfRange.title', { stop })}
        message={getShortfallText(breach.arrivalPct, t, formatter)}
      >
        {children}
      </Banner>
    );
  }
  return (
    <Banner
      tone="warning"
      title={stop}
      message={t('routeWarnings.belowReserve', {
        arrival: formatter.formatPercent(breach.arrivalPct, 1).text,
        reserve: formatter.formatPercent(reservePct).text,
      })}
    >
      {children}
    </Banner>
  );
}
