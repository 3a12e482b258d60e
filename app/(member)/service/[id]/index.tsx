export { ServiceScreen as default } from '@/components/minyan/ServiceScreen';
