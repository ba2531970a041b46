export { GoogleRedirectScreen as default } from '@/features/auth/google-redirect-screen';
