export { EditServiceScreen as default } from '@/components/admin/ServiceFormScreens';
