import { z } from 'zod';

/** What deleting the account would change. Games, bookings and entries count if they are upcoming. */
export const deletionPreviewSchema = z
  .object({
    hostedGameCount: z.int(),
    joinedGameCount: z.int(),
    bookingCount: z.int(),
    venueCount: z.int(),
    venueBookingCount: z.int(),
    activeEntryCount: z.int(),
    activeTournamentCount: z.int(),
    draftTournamentCount: z.int(),
    rankingPoints: z.int(),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
