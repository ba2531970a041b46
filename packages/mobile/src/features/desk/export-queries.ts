import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, guestApi, getResponseBody } from '@/api/client';
import type { operations, Tournament } from '@/api/schema';
import { printHtml } from '@/platform/print-html';
import { saveCsvFile } from '@/platform/save-csv-file';

export type PrintSheet = operations['getPrintSheet']['parameters']['path']['sheet'];

export function usePrintSheet(id: string): UseMutationResult<void, Error, PrintSheet> {
  return useMutation({
    mutationFn: async (sheet) => {
      const html = await getResponseBody(
        guestApi.GET('/tournaments/{id}/sheets/{sheet}', {
          params: { path: { id, sheet } },
          parseAs: 'text',
        }),
      );
      await printHtml(html);
    },
  });
}

export function useExportCsv({
  id,
  name,
}: Tournament): UseMutationResult<void, Error, 'entries' | 'results'> {
  return useMutation({
    mutationFn: async (table) => {
      // Read as bytes, because decoding would drop the byte order mark that Excel needs.
      const content = await getResponseBody(
        api.GET(`/tournaments/{id}/${table}.csv`, {
          params: { path: { id } },
          parseAs: 'arrayBuffer',
        }),
      );
      const fileName = `${name} ${table}`.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').slice(-70);
      await saveCsvFile(`${fileName}.csv`, content);
    },
  });
}
