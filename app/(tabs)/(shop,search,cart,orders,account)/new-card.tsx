export { NewCard as default } from '@/features/wallet/NewCard';
