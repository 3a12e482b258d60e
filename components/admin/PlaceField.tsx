import { SERVICE_TEXT_LIMITS } from '@asara/contract/rules/minyan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';

interface PlaceFieldProps {
  place: string;
  recent: string[];
  problem?: string;
  onChange(place: string): void;
}

export const PlaceField = ({ place, recent, problem, onChange }: PlaceFieldProps) => {
  const { t } = useTranslation();
  const offered = recent.filter((other) => other !== place.trim());
  return (
    <View style={styles.field}>
      <TextField
        label={t('admin.form.where')}
        placeholder={t('admin.form.whereHint')}
        value={place}
        onChangeText={onChange}
        maxLength={SERVICE_TEXT_LIMITS.location}
        problem={problem}
      />
      {offered.length > 0 && (
        <View role="group" aria-label={t('admin.form.recentPlaces')} style={styles.places}>
          {offered.map((other) => (
            <Button
              key={other}
              compact
              variant="soft"
              label={other}
              onPress={() => onChange(other)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.sm },
  places: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
