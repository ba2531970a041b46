export { resolveIncomingLink as redirectSystemPath } from '@/features/shell/incoming-link';
