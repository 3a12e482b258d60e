export { ManageMinyanScreen as default } from '@/components/admin/ManageMinyanScreen';
