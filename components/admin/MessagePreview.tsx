import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Mark } from '@/components/brand/Mark';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface MessagePreviewProps {
  title: string;
  body: string;
}

/** A call-out, drawn as the notification that members get. */
export const MessagePreview = ({ title, body }: MessagePreviewProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card padded role="group" aria-label={t('admin.callOut.preview')} style={styles.card}>
      <View style={styles.message}>
        <View style={[styles.appIcon, { backgroundColor: colors.page }]}>
          <Mark size={28} />
        </View>
        <View style={styles.grows}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" colour="quiet">
            {body}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={styles.message}>
        {(['confirmed', 'onTheWay'] as const).map((state) => (
          <Text key={state} variant="label" colour="blue" centred style={styles.grows}>
            {t(`minyan.answers.${state}`)}
          </Text>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.md },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  appIcon: { padding: 6, borderRadius: radius.tile },
  grows: { flex: 1 },
});
