import { hasEntries, type Usage } from '../../domain/energy/usage';
import { MISSING_VALUE } from '../../domain/formatter';
import { useSettings } from '../../state/AppRuntimeContext';
import { useFormatter } from '../../state/ControllerScope';
import { estimateTextWidth } from '../../ui/chart/timeSeriesLayout';
import { spacing, typography, type FontWeight } from '../../ui/theme';
import { formatCost, formatKWh, formatRuntime } from './energyText';

export interface UsageColumn {
  title: string;
  formatCell: (usage: Usage) => string;
  weight: FontWeight;
  /** Fits the title and every cell at a font scale of 1. */
  width: number;
}

/** Leaves out the cost column while no price is set. */
export function useUsageColumns(usages: Usage[], hasRuntime: boolean): UsageColumn[] {
  const formatter = useFormatter();
  const settings = useSettings();

  function createColumn(
    title: string,
    formatCell: UsageColumn['formatCell'],
    weight: FontWeight = 'medium',
  ): UsageColumn {
    const cellWidths = usages.map((usage) => estimateTextWidth(formatCell(usage), typography.body.fontSize));
    const width = Math.max(estimateTextWidth(title, typography.caption.fontSize), ...cellWidths) + spacing.md;
    return { title, formatCell, weight, width };
  }

  return [
    hasRuntime && createColumn('Runtime', ({ runtimeMin }) => formatRuntime(runtimeMin, formatter)),
    createColumn('kWh', (usage) => (hasEntries(usage) ? formatKWh(usage.kWh, formatter) : MISSING_VALUE)),
    settings.energyPrice !== null &&
      createColumn('Cost', ({ kWh }) => formatCost(kWh, settings, formatter), 'bold'),
  ].filter((column) => column !== false);
}
