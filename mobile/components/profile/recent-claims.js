import { LinkRow } from './link-row';
import { Section } from './section';
import { useMyClaims } from '../../hooks/use-claims';
import { useTranslation } from '../../hooks/use-translation';
import { ClaimRow } from '../claim/claim-row';

const MAX_CLAIM_COUNT = 3;

/** The newest claims with their states. The link covers the others, and a list that did not load. */
export const RecentClaims = ({ claimCount }) => {
  const { t } = useTranslation();
  const claims = useMyClaims().data?.slice(0, MAX_CLAIM_COUNT) ?? [];
  return (
    <Section title={t('profile.claims.title')}>
      {claims.map((claim) => (
        <ClaimRow key={claim.id} claim={claim} />
      ))}
      {claimCount > claims.length && <LinkRow title={t('profile.claims.seeAll')} routeName="MyClaims" />}
    </Section>
  );
};
