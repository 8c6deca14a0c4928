import type { RouteStatus } from '@arrivolt/core';

import type { ColorName } from '@/shared/theme';
import type { IconName, Tone } from '@/shared/ui';

interface StatusStyle {
  /** Also the name of the text colour. */
  tone: Tone & ColorName;
  icon: IconName;
  /** The colour of a charge level, in the gauge and the battery icon. */
  levelColor: ColorName;
  /** The colour of the route, on the map and in the chart. */
  lineColor: ColorName;
}

export const STATUS_STYLES: Record<RouteStatus, StatusStyle> = {
  ok: { tone: 'success', icon: 'check-circle', levelColor: 'successGraphic', lineColor: 'primary' },
  belowReserve: {
    tone: 'warning',
    icon: 'alert',
    levelColor: 'warningGraphic',
    lineColor: 'warningGraphic',
  },
  unreachable: {
    tone: 'danger',
    icon: 'close-circle',
    levelColor: 'dangerGraphic',
    lineColor: 'dangerGraphic',
  },
};
