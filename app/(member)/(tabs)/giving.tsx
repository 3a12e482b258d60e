export { GivingScreen as default } from '@/components/giving/GivingScreen';
