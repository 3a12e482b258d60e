export { LinkScreen as default } from '@/components/account/LinkScreen';
