import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mark } from '@/components/brand/Mark';
import { Screen } from '@/components/screen/Screen';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface LockCoverProps {
  title: string;
  message?: string;
  footer?: ReactNode;
}

/** An opaque page that says nothing about the user. */
export const LockCover = ({ title, message, footer }: LockCoverProps) => (
  <Screen sky="maariv" offlineMessage={false} footer={footer}>
    <View style={styles.middle}>
      <View style={styles.emblem}>
        <Mark size={128} />
        <View style={styles.padlock}>
          <Icon name="lock-closed" size={40} />
        </View>
      </View>
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      {!!message && (
        <Text centred style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  emblem: { alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  padlock: { position: 'absolute' },
  message: { maxWidth: 310 },
});
