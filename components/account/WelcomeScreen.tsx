import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '@/components/brand/Mark';
import { PrivacySettings } from '@/components/privacy/PrivacySettings';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useSetting } from '@/contexts/RuntimeContext';
import { EmailForm } from './EmailForm';

export const WelcomeScreen = () => {
  const { t } = useTranslation();
  const userWithoutCommunity = useSetting('user');
  const awaitedCode = useSetting('awaitedCode');

  const form = (
    <>
      <EmailForm purpose="signIn" suggestion={awaitedCode?.email} />
      {awaitedCode && (
        <Button
          compact
          variant="plain"
          label={t('account.haveCode')}
          onPress={() => router.navigate('/code')}
        />
      )}
      <Text variant="caption" colour="quiet" centred style={styles.promise}>
        {t('account.promise')}
      </Text>
    </>
  );
  return (
    <Screen sky="maariv" offlineMessage={false} footer={form}>
      <View style={styles.greeting}>
        <Mark size={128} />
        <Text variant="numeral" role="heading">
          Asara
        </Text>
        <Text centred style={styles.tagline}>
          {t('account.tagline')}
        </Text>
      </View>
      {userWithoutCommunity && (
        <Card padded>
          <Text variant="small">
            {t('account.noCommunities', { email: userWithoutCommunity.email })}
          </Text>
          <Button
            compact
            variant="soft"
            label={t('account.addToThisAccount')}
            onPress={() => router.push('/add-community')}
          />
        </Card>
      )}
      {userWithoutCommunity && <PrivacySettings />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  tagline: { maxWidth: 290 },
  promise: { marginVertical: space.sm },
});
