import { useIsFocused } from 'expo-router';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface AnnouncementProps {
  text?: string;
}

/**
 * Has VoiceOver speak `text` when it changes on the focused screen. It is a component so that a
 * focus change does not re-render its parent.
 */
export const Announcement = ({ text }: AnnouncementProps) => {
  useAnnouncement(text, useIsFocused());
  return null;
};
