export { MemberStack as default } from '@/components/navigation/MemberStack';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
