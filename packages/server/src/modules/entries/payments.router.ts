import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { IMAGE_CONTENT_TYPE, imageQuerySchema } from '../images/images.schemas';
import { refundInputSchema } from './desk.schemas';
import { entrySchema, reviewSchema, screenshotFieldsSchema } from './entries.schemas';
import { getEntry } from './entry-views.service';
import {
  readScreenshot,
  recordCashPayment,
  resubmitFreeEntry,
  reviewEntry,
  submitScreenshot,
} from './payments.service';
import { setRefundOutcome } from './withdrawals.service';

export const paymentRoutes: Route[] = [
  defineRoute({
    operationId: 'submitScreenshot',
    method: 'post',
    path: '/entries/:id/screenshot',
    summary: 'Submit or resubmit an entry with its payment screenshot',
    params: idParamsSchema,
    uploadField: 'screenshot',
    body: screenshotFieldsSchema,
    response: entrySchema,
    handle: async ({ context, userId, params, file, body }) => {
      await submitScreenshot(context, userId, params.id, { file, ...body });
      return getEntry(context, userId, params.id);
    },
  }),
  defineRoute({
    operationId: 'getScreenshot',
    method: 'get',
    path: '/entries/:id/screenshot',
    summary: 'Get the payment screenshot as the entrant or the organiser',
    params: idParamsSchema,
    query: imageQuerySchema,
    response: IMAGE_CONTENT_TYPE,
    handle: ({ context, userId, params, query }) =>
      readScreenshot(context, userId, params.id, query.size),
  }),
  defineRoute({
    operationId: 'resubmitFreeEntry',
    method: 'post',
    path: '/entries/:id/resubmit',
    summary: 'Resubmit a rejected entry that has no fee',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => resubmitFreeEntry(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'reviewEntry',
    method: 'patch',
    path: '/entries/:id/review',
    summary: 'Approve a submitted entry, or reject it with a reason',
    params: idParamsSchema,
    body: reviewSchema,
    response: entrySchema,
    handle: async ({ context, userId, params, body }) => {
      await reviewEntry(context, userId, params.id, body);
      return getEntry(context, userId, params.id);
    },
  }),
  defineRoute({
    operationId: 'recordCashPayment',
    method: 'post',
    path: '/entries/:id/cash-payment',
    summary: 'Approve an entry from the app that was paid in cash at the desk',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => recordCashPayment(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'setRefundOutcome',
    method: 'put',
    path: '/entries/:id/refund',
    summary: 'Mark an entry on the refunds list as refunded, as owed nothing, or as due again',
    params: idParamsSchema,
    body: refundInputSchema,
    handle: ({ context, userId, params, body }) =>
      setRefundOutcome(context, userId, params.id, body.outcome),
  }),
];
