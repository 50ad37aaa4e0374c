import { PreviewMapView } from './preview-map-view';

/** The stand-in for adapters/map. It loads no tiles, so it has no streets. */
export const previewMap = { isAvailable: true, hasStreets: false, MapView: PreviewMapView };
