export { ManagementScreen as default } from '@/components/manage/ManagementScreen';
