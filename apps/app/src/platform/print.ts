import { printAsync } from 'expo-print';

/** How iOS reports that the user closed the dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Opens the device's print dialog on a whole HTML document, whose text the caller has escaped. */
export function printHtml(html: string): Promise<void> {
  return printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED) throw error;
  });
}
