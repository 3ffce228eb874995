import type { ComponentType, Ref } from 'react';

export interface ChartSurfaceProps {
  /** Receives the element that `echarts.init` draws into. */
  ref: Ref<HTMLElement>;
}

export type ChartSurface = ComponentType<ChartSurfaceProps>;
