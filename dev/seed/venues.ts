import { getItemAt, type IndianState, type PriceRule } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { replaceVenuePhoto } from '../../packages/server/src/modules/venues/venue-photo.service';
import * as setup from '../../packages/server/src/modules/venues/venue-setup.service';
import type { Venue } from '../../packages/server/src/modules/venues/venues.schemas';
import { seedBookings } from './bookings';
import type { SeedUsers } from './users';
import { drawVenuePhoto, type HallColours } from './venue-photo';

type SeedVenue = [
  name: string,
  area: string,
  city: keyof typeof STATES,
  latitude: number,
  longitude: number,
  courtCount: number,
  rupeesPerHour: number,
];

const STATES = {
  Hyderabad: 'Telangana',
  Bengaluru: 'Karnataka',
  Pune: 'Maharashtra',
  Chennai: 'Tamil Nadu',
} satisfies Record<string, IndianState>;

// The venues are invented; the areas and their positions are real.
const OWNER_VENUE: SeedVenue = [
  'Lakeview Shuttle Arena',
  'Madhapur',
  'Hyderabad',
  17.4412,
  78.3921,
  5,
  400,
];
const OWNER_DRAFT: SeedVenue = [
  'Lakeview Annexe',
  'Manikonda',
  'Hyderabad',
  17.4018,
  78.3762,
  2,
  350,
];
const OTHER_VENUES: SeedVenue[] = [
  ['Northside Indoor Courts', 'Kondapur', 'Hyderabad', 17.4698, 78.3578, 4, 350],
  ['Banyan Sports Club', 'Gachibowli', 'Hyderabad', 17.4401, 78.3489, 8, 500],
  ['Feather and Flight Academy', 'Jubilee Hills', 'Hyderabad', 17.4326, 78.4071, 6, 600],
  ['Twin City Smashers', 'Secunderabad', 'Hyderabad', 17.4399, 78.4983, 3, 300],
  ['Drop Shot Den', 'Miyapur', 'Hyderabad', 17.4968, 78.3614, 4, 280],
  ['Garden City Shuttlers', 'Indiranagar', 'Bengaluru', 12.9784, 77.6408, 6, 450],
  ['Rally Point', 'Whitefield', 'Bengaluru', 12.9698, 77.75, 10, 400],
  ['Sahyadri Badminton Hall', 'Kothrud', 'Pune', 18.5074, 73.8077, 4, 320],
  ['Marina Net Club', 'Adyar', 'Chennai', 13.0012, 80.2565, 5, 380],
];
const HALL_COLOURS: HallColours[] = [
  { wall: '#155E75', floor: '#C99A5B', mat: '#15803D' },
  { wall: '#1E3A8A', floor: '#334155', mat: '#2563EB' },
  { wall: '#14532D', floor: '#8B5E34', mat: '#C08A4A' },
  { wall: '#312E81', floor: '#475569', mat: '#B91C1C' },
  { wall: '#44403C', floor: '#1E3A8A', mat: '#0D9488' },
];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function buildPriceRules(rupeesPerHour: number): PriceRule[] {
  const rules = [
    { weekdays: EVERY_DAY, from: '00:00', to: '00:00', extraRupees: 0 },
    { weekdays: [0, 6], from: '06:00', to: '10:00', extraRupees: 100 },
    { weekdays: EVERY_DAY, from: '17:30', to: '22:00', extraRupees: 200 },
  ];
  return rules.map(({ extraRupees, ...times }, index) => ({
    ...times,
    pricePaisePerHour: (rupeesPerHour + extraRupees) * 100,
    priority: index + 1,
  }));
}

/** Creates a draft with a location, courts and hours, and returns its id. */
async function createDraft(context: Context, userId: string, seed: SeedVenue): Promise<string> {
  const [name, area, city, latitude, longitude, courtCount] = seed;
  const address = `Plot ${courtCount * 7}, ${area} Main Road`;
  const input = {
    name,
    address,
    area,
    city,
    state: STATES[city],
    location: { latitude, longitude },
  };
  const venueId = await setup.createVenue(context, { userId }, input);
  const courts = Array.from({ length: courtCount }, (_item, index) => ({
    name: `Court ${index + 1}`,
    surface: index < 3 ? ('wood' as const) : ('synthetic' as const),
  }));
  await setup.addCourts(context, userId, venueId, courts);
  const close = courtCount > 6 ? '01:00' : '23:00';
  const hours = EVERY_DAY.map((weekday) => ({ weekday, open: '06:00', close }));
  await setup.replaceHours(context, userId, venueId, hours);
  return venueId;
}

async function createPublished(
  context: Context,
  userId: string,
  seed: SeedVenue,
  colourIndex: number,
): Promise<Venue> {
  const venueId = await createDraft(context, userId, seed);
  const photo = await drawVenuePhoto(getItemAt(HALL_COLOURS, colourIndex % HALL_COLOURS.length));
  await replaceVenuePhoto(context, userId, venueId, photo);
  await setup.replacePriceRules(context, userId, venueId, buildPriceRules(seed[6]));
  return (await setup.changeVenueStatus(context, userId, venueId, 'published')).venue;
}

/** The test owner gets a busy venue and an unfinished draft. */
export async function seedVenues(context: Context, users: SeedUsers): Promise<void> {
  await seedBookings(
    context,
    users,
    await createPublished(context, users.owner.id, OWNER_VENUE, 0),
  );
  await createDraft(context, users.owner.id, OWNER_DRAFT);
  for (const [index, seed] of OTHER_VENUES.entries()) {
    await createPublished(context, getItemAt(users.community, index).id, seed, index + 1);
  }
}
