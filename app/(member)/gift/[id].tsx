export { GiftScreen as default } from '@/components/giving/GiftScreen';
