export { PledgeScreen as default } from '@/components/giving/PledgeScreen';
