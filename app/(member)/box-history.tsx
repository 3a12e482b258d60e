export { HistoryScreen as default } from '@/components/box/HistoryScreen';
