import { useMutation } from '@tanstack/react-query';
import type { DateRange } from '../domain/energy/energyRecord';

import { usePlatformServices } from '../platform/PlatformServicesContext';
import { useAppRuntime } from './AppRuntimeContext';
import { useController } from './ControllerScope';

/** The file is named after the controller, `subject` and `range`. */
interface CsvFile {
  subject: string;
  range: DateRange;
  content: string;
}

function formatDateRange({ firstDate, lastDate }: DateRange): string {
  return firstDate === lastDate ? firstDate : `${firstDate} to ${lastDate}`;
}

/** `shareCsv` opens the system share sheet, and shows a toast if that fails. */
export function useShareCsv(): { shareCsv: (file: CsvFile) => void; isSharing: boolean } {
  const { name } = useController();
  const { fileSharer } = usePlatformServices();
  const { showToast } = useAppRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ subject, range, content }: CsvFile) =>
      fileSharer.shareCsv(`${name} ${subject} ${formatDateRange(range)}.csv`, content),
    onError: () => showToast('Couldn’t share the file', 'error'),
  });
  return { shareCsv: mutate, isSharing: isPending };
}
