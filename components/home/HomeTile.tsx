import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface HomeTileProps {
  icon: IconName;
  label: string;
  figure?: string;
  caption: string;
  onPress(): void;
}

/** One of the two small cards side by side on Home. */
export const HomeTile = ({ icon, label, figure, caption, onPress }: HomeTileProps) => (
  <Card style={styles.tile}>
    <Touchable role="link" onPress={onPress} style={styles.content}>
      <View style={styles.heading}>
        <Icon name={icon} size={17} colour="brass" />
        <Text variant="caption" colour="quiet" style={styles.label}>
          {label}
        </Text>
      </View>
      {!!figure && <Text variant="heading">{figure}</Text>}
      <Text variant="caption" colour="quiet">
        {caption}
      </Text>
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
