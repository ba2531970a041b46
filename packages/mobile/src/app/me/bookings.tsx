export { MyBookingsScreen as default } from '@/features/bookings/my-bookings-screen';
