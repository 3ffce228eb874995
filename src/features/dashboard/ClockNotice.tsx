import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { formatDuration } from '../../domain/formatter';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { useLiveState } from '../../state/liveHooks';
import { Notice } from '../../ui/Notice';

function describeOffset(clockOffsetMs: number): string {
  const direction = clockOffsetMs > 0 ? 'behind' : 'ahead of';
  const differenceMs = Math.abs(clockOffsetMs);
  return differenceMs >= DAY_MS
    ? 'It has the wrong date'
    : `It is ${formatDuration(differenceMs / MINUTE_MS)} ${direction} this phone`;
}

export function ClockNotice(): ReactNode {
  const clockOffsetMs = useLiveState((state) => state.clockOffsetMs);
  return (
    clockOffsetMs !== 0 && (
      <Notice
        tone="warning"
        icon={Clock}
        title="The controller’s clock is wrong"
        message={`${describeOffset(clockOffsetMs)}, so schedules may run at the wrong time. Set the time on the controller.`}
      />
    )
  );
}
