import { printAsync } from 'expo-print';

/** Opens the device's print dialog on a whole HTML document, whose text the caller has escaped. */
export function printHtml(html: string): Promise<void> {
  return printAsync({ html });
}
