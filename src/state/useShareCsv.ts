import { useMutation } from '@tanstack/react-query';

import { usePlatformServices } from '../platform/PlatformServicesContext';
import { useAppRuntime } from './AppRuntimeContext';

interface CsvFile {
  fileName: string;
  content: string;
}

/** `shareCsv` opens the system share sheet, and shows a toast if that fails. */
export function useShareCsv(): { shareCsv: (file: CsvFile) => void; isSharing: boolean } {
  const { fileSharer } = usePlatformServices();
  const { showToast } = useAppRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ fileName, content }: CsvFile) => fileSharer.shareCsv(fileName, content),
    onError: () => showToast('Couldn’t share the file', 'error'),
  });
  return { shareCsv: mutate, isSharing: isPending };
}
