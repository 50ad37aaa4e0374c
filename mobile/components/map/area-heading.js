import { SheetHeading } from './sheet-heading';
import { useTranslation } from '../../hooks/use-translation';
import { getAdjacentArea, getRegionName } from '../../utils/map/atlas';
import { getName, getSecondaryName } from '../../utils/names';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export const AreaHeading = ({ atlas, area, onSelect }) => {
  const { t, language } = useTranslation();
  const name = getName(area, language);
  const regionName = getRegionName(area, language);
  const subtitle = (
    <>
      <Text variant="detail" color="textSecondary" isVerbatim>
        {getSecondaryName(area, language)}
      </Text>
      {regionName && regionName !== name && ` · ${regionName}`}
    </>
  );
  const level = area.zoneId ? 'subCity' : 'zone';
  return (
    <SheetHeading title={name} subtitle={subtitle}>
      <IconButton
        variant="muted"
        icon="chevron-back"
        size={20}
        label={t(`map.previous.${level}`)}
        onPress={() => onSelect(getAdjacentArea(atlas, area, -1))}
      />
      <IconButton
        variant="muted"
        icon="chevron-forward"
        size={20}
        label={t(`map.next.${level}`)}
        onPress={() => onSelect(getAdjacentArea(atlas, area, 1))}
      />
    </SheetHeading>
  );
};
