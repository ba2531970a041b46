export { NewVenueScreen as default } from '@/features/venues/venue-form-screens';
