export { GiveScreen as default } from '@/components/giving/GiveScreen';
