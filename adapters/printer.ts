import { printAsync } from 'expo-print';

export interface Printer {
  /** Opens the system's print dialog. Resolves when the user prints or cancels. */
  printHtml(html: string): Promise<void>;
}

export const expoPrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS reports a closed dialog as an error.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
