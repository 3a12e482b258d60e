export { NewLineScreen as default } from '@/components/schedule/LineFormScreens';
