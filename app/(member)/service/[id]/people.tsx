export { AnswerForSomeoneScreen as default } from '@/components/admin/AnswerForSomeoneScreen';
