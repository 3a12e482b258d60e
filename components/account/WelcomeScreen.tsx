import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '@/components/brand/Mark';
import { PrivacySettings } from '@/components/privacy/PrivacySettings';
import { Screen } from '@/components/screen/Screen';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useSetting } from '@/contexts/RuntimeContext';
import { EmailForm } from './EmailForm';

/** Shown when signed out, and to a signed-in user who has no membership left. */
export const WelcomeScreen = () => {
  const { t } = useTranslation();
  const user = useSetting('user');
  const isExpired = useSetting('signInExpired');
  // No roster lists this account's emails, so signing in to another would orphan its box.
  const canAddAddress = user !== null && !isExpired;

  return (
    <Screen
      sky="maariv"
      offlineMessage={false}
      footer={<EmailForm key={user?.id} purpose={canAddAddress ? 'addAddress' : 'signIn'} />}
    >
      <View style={styles.greeting}>
        <Mark size={user ? 64 : 128} />
        <Text variant={user ? 'title' : 'numeral'} role="heading">
          Asara
        </Text>
        {!user && (
          <>
            <Text centred style={styles.tagline}>
              {t('account.tagline')}
            </Text>
            <Touchable
              role="link"
              accessibilityHint={t('privacy.statementRow')}
              onPress={() => router.push('/privacy')}
              style={styles.privacyLink}
            >
              <Text variant="small" colour="blue" centred style={styles.underlined}>
                {t('account.promise')}
              </Text>
            </Touchable>
          </>
        )}
      </View>
      {user && (
        <>
          <Card padded>
            <Text>{t('account.noCommunities', { email: user.email })}</Text>
            {canAddAddress && (
              <Text variant="small" colour="quiet">
                {t('account.enterNewAddress')}
              </Text>
            )}
          </Card>
          <RowGroup>
            <SignOutRow />
          </RowGroup>
          <PrivacySettings />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  tagline: { maxWidth: 290 },
  privacyLink: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  underlined: { textDecorationLine: 'underline' },
});
