import { z } from 'zod';

export const healthSchema = z.object({ status: z.literal('ok') });

const clientIdSchema = z.string().nullable();

export const clientConfigSchema = z
  .object({
    publicUrl: z.string(),
    mapTileUrl: z.string().nullable(),
    operatorName: z.string().optional(),
    contactEmail: z.string().optional(),
    google: z
      .object({
        authorizationEndpoint: z.string(),
        tokenEndpoint: z.string(),
        clientIds: z.object({ web: clientIdSchema, ios: clientIdSchema, android: clientIdSchema }),
      })
      .nullable(),
  })
  .meta({ id: 'ClientConfig' });
