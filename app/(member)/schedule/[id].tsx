export { EditLineScreen as default } from '@/components/schedule/LineFormScreens';
