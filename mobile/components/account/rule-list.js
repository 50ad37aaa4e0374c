import { useTranslation } from '../../hooks/use-translation';
import { Card } from '../ui/card';
import { FeatureRow } from '../ui/feature-row';

const RULE_ICONS = {
  experience: 'footsteps',
  respect: 'heart',
  privacy: 'eye-off',
  advertising: 'megaphone',
};

export const RuleList = () => {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries(RULE_ICONS).map(([rule, icon]) => (
        <FeatureRow
          key={rule}
          icon={icon}
          title={t(`account.rules.items.${rule}.title`)}
          message={t(`account.rules.items.${rule}.message`)}
        />
      ))}
    </Card>
  );
};
