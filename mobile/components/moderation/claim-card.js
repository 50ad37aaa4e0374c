import { useNavigation } from '@react-navigation/native';
import { Linking, StyleSheet, View } from 'react-native';

import { AuthorLine } from './author-line';
import { DecisionButtons } from './decision-buttons';
import { QueueCard } from './queue-card';
import { REASON_CODES } from '../../constants/moderation';
import { RADIUS, SPACING } from '../../constants/theme';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { joinDetails } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { PrivatePhoto } from '../photo/private-photo';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** @param {{ item: import('../../types/api').components['schemas']['Claim'] }} props */
export const ClaimCard = ({ item: claim }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isListedPhone = claim.listedPhones.includes(claim.phoneE164);
  const otherPhoneStatus = claim.listedPhones.length > 0 ? 'different' : 'none';
  const callClaimant = () =>
    Linking.openURL(`tel:${claim.phoneE164}`).catch(() =>
      showToast(t('moderation.claim.callFailed'), 'error'),
    );

  return (
    <QueueCard place={claim.place}>
      <AuthorLine
        author={claim.claimant}
        detail={t(`claim.role.${claim.role}`)}
        createdAt={claim.createdAt}
      />
      <Touchable
        aria-label={t('moderation.claim.openDocument')}
        onPress={() =>
          navigation.navigate('PhotoViewer', { photoKeys: [claim.docKey], initialIndex: 0, isPrivate: true })
        }
      >
        <PrivatePhoto mediaKey={claim.docKey} size="full" contentFit="contain" style={styles.document} />
        <Badge icon="expand-outline" label={t('claim.document')} style={styles.documentLabel} />
      </Touchable>
      <View style={styles.phone}>
        <View style={styles.phoneTexts}>
          <Text variant="bodyStrong">{formatPhone(claim.phoneE164)}</Text>
          <Text variant="detail" color={isListedPhone ? 'primaryText' : 'textSecondary'}>
            {t(`moderation.claim.listedPhone.${isListedPhone ? 'same' : otherPhoneStatus}`, {
              phones: joinDetails(...claim.listedPhones.map(formatPhone)),
            })}
          </Text>
        </View>
        <IconButton
          variant="muted"
          icon="call-outline"
          size={20}
          color="primaryText"
          label={t('moderation.claim.call')}
          onPress={callClaimant}
        />
      </View>
      <DecisionButtons
        queue="claims"
        item={claim}
        reasonCodes={REASON_CODES.claim}
        rejectMessage={t('moderation.reason.shown')}
      />
    </QueueCard>
  );
};

const styles = StyleSheet.create({
  document: { height: 180, borderRadius: RADIUS.control },
  documentLabel: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  phone: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  phoneTexts: { flex: 1 },
});
