export { AddCommunityScreen as default } from '@/components/account/AddCommunityScreen';
