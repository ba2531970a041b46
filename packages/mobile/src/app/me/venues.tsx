export { MyVenuesScreen as default } from '@/features/venues/my-venues-screen';
