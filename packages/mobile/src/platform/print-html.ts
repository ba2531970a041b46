import { printAsync } from 'expo-print';

export async function printHtml(html: string): Promise<void> {
  // On iOS the promise rejects when the user closes the dialog without printing.
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
