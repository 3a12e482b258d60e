export { NewServiceScreen as default } from '@/components/admin/ServiceFormScreens';
