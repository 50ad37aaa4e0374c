import { MapSkeleton } from '../../components/map/map-skeleton';
import { ZoneDirectory } from '../../components/map/zone-directory';
import { ZoneExplorer } from '../../components/map/zone-explorer';
import { QueryView } from '../../components/ui/query-view';
import { useMapAdapter } from '../../hooks/use-map-adapter';
import { useTranslation } from '../../hooks/use-translation';
import { useAtlas } from '../../hooks/use-zones';

export const EthiopiaView = ({ stage }) => {
  const { t } = useTranslation();
  const atlasQuery = useAtlas();
  const Content = useMapAdapter().isAvailable ? ZoneExplorer : ZoneDirectory;
  return (
    <QueryView
      query={atlasQuery}
      skeleton={<MapSkeleton stage={stage} />}
      offline={{ message: t('map.firstDownload') }}
    >
      {(atlas) => <Content atlas={atlas} stage={stage} />}
    </QueryView>
  );
};
