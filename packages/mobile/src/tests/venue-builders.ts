import { addMinutes, createIndiaInstant, parseClockTime } from '@shuttle-adda/domain';
import type { Booking, DaySheet, DeskBooking, Venue } from '@/api/schema';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** One hour from `clockTime` in India, as the API sends it. */
export function buildHour(clockTime: string, date = '2027-01-10') {
  const start = createIndiaInstant(date, parseClockTime(clockTime));
  return { start: start.toISOString(), end: addMinutes(start, 60).toISOString() };
}

export function buildVenueCourts(count: number): Venue['courts'] {
  return Array.from({ length: count }, (_item, index) => ({
    id: `court-${index + 1}`,
    name: `Court ${index + 1}`,
    surface: 'wood',
    active: true,
  }));
}

/** Two courts, open from 4 pm to 9 pm, at ₹400 an hour and ₹600 from 5:30 pm. */
export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  const dailyRule = { weekdays: EVERY_DAY, to: '00:00' };
  return {
    id: 'venue-1',
    name: 'Lakeview Shuttle Arena',
    address: 'Road 36',
    area: 'Madhapur',
    city: 'Hyderabad',
    state: 'Telangana',
    status: 'published',
    isOwner: false,
    location: { latitude: 17.4483, longitude: 78.3915 },
    photoUrl: '/venues/venue-1/photo?version=1',
    hours: EVERY_DAY.map((weekday) => ({ weekday, open: '16:00', close: '21:00' })),
    priceRules: [
      { ...dailyRule, from: '00:00', pricePaisePerHour: 40_000, priority: 1 },
      { ...dailyRule, from: '17:30', pricePaisePerHour: 60_000, priority: 2 },
    ],
    courts: buildVenueCourts(2),
    missingItems: [],
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  const { id, name, address, area, city, state, location } = buildVenue();
  return {
    id: 'booking-1',
    venue: { id, name, address, area, city, state, isListed: true },
    position: location,
    courtId: 'court-1',
    courtName: 'Court 1',
    contactName: 'Ananya Nair',
    contactPhone: null,
    ...buildHour('18:00'),
    amountPaise: 60_000,
    isPaid: false,
    status: 'booked',
    cancelledBy: null,
    cancelReason: null,
    viewerRole: 'player',
    ...overrides,
  };
}

export function buildDeskBooking(overrides: Partial<DeskBooking> = {}): DeskBooking {
  return {
    id: 'booking-1',
    courtId: 'court-1',
    ...buildHour('18:00'),
    source: 'app',
    label: 'Priya Menon',
    contactPhone: null,
    amountPaise: 60_000,
    isPaid: false,
    ...overrides,
  };
}

export function buildDaySheet(bookings: DeskBooking[]): DaySheet {
  return { bookings, totals: { occupancyPercent: 10, paidPaise: 0, toCollectPaise: 60_000 } };
}
