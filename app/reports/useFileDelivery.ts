import { useAsyncAction, type AsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/contexts/services';
import { useShowToast } from '@/contexts/toast';
import type { ExportFile } from '@/reports/exportFiles';

export type DeliveryMethod = 'share' | 'save' | 'print';

/** Passes the result of `getFile` to the system, and reports the outcome in a toast. */
export function useFileDelivery(
  getFile: () => ExportFile | Promise<ExportFile>,
): AsyncAction<[DeliveryMethod]> {
  const { sharing, printer } = useServices();
  const showToast = useShowToast();

  async function deliverFile(method: DeliveryMethod): Promise<void> {
    const { name, path, mimeType } = await getFile();
    if (method === 'share') return sharing.shareFile(path, mimeType);
    if (method === 'print') return printer.printPdf(path);
    const result = await sharing.saveFile(path, mimeType);
    if (result === 'saved') showToast({ title: 'Saved', detail: name });
  }

  return useAsyncAction(async (method) => {
    showToast(null);
    await deliverFile(method).catch(() =>
      showToast({
        kind: 'error',
        title: `Couldn’t ${method} the file`,
        detail: 'Nothing has been lost. Please try again.',
      }),
    );
  });
}
