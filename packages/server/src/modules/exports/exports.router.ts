import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { exportEntries, exportResults } from './csv.service';
import { sheetParamsSchema } from './exports.schemas';
import { renderSheet } from './sheets.service';

export const exportRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'getPrintSheet',
    method: 'get',
    path: '/tournaments/:id/sheets/:sheet',
    summary: 'Get the pools, brackets or order of play as a page to print',
    params: sheetParamsSchema,
    response: 'text/html',
    handle: ({ context, params }) => renderSheet(context, params.id, params.sheet),
  }),
  defineRoute({
    operationId: 'exportEntries',
    method: 'get',
    path: '/tournaments/:id/entries.csv',
    summary: "Export a tournament's entries and payments",
    params: idParamsSchema,
    response: 'text/csv',
    handle: ({ context, userId, params }) => exportEntries(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'exportResults',
    method: 'get',
    path: '/tournaments/:id/results.csv',
    summary: "Export a tournament's matches and results",
    params: idParamsSchema,
    response: 'text/csv',
    handle: ({ context, userId, params }) => exportResults(context, userId, params.id),
  }),
];
