import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { usePlaceActions } from '../../hooks/use-place-actions';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';

export const PlaceActions = ({ place }) => {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const isOffline = useIsOffline();
  const { t } = useTranslation();
  const { callPhone, openInMaps } = usePlaceActions(place);
  const buttonProps = { variant: 'tint', size: 'small', style: styles.button };

  return (
    <View style={styles.row}>
      {place.phones.length > 0 && (
        <Button
          {...buttonProps}
          icon="call"
          label={t('place.call')}
          onPress={() => callPhone(place.phones[0])}
        />
      )}
      <Button {...buttonProps} icon="navigate" label={t('place.maps')} onPress={openInMaps} />
      <Button
        {...buttonProps}
        icon="help-circle"
        label={t('place.ask')}
        isDisabled={isOffline}
        onPress={() => requireAccount(() => navigation.navigate('AskQuestion', { placeId: place.id }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  button: { flexGrow: 1 },
});
