export { Scanner as default } from '@/features/scanner/Scanner';
