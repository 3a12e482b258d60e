export { MinyanScreen as default } from '@/components/minyan/MinyanScreen';
