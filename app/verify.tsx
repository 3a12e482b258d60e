export { VerifyAgainScreen as default } from '@/components/account/VerifyAgainScreen';
