const HIDDEN = [{ visibility: 'off' }];

/** Returns the Google Maps style of the muted base map. It has no places or borders to compete with ours. */
export const createBaseStyle = (colors) => [
  { elementType: 'geometry', stylers: [{ color: colors.ground }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.baseLabel }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.ground }] },
  { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
  { featureType: 'administrative.country', stylers: HIDDEN },
  { featureType: 'administrative.province', stylers: HIDDEN },
  { featureType: 'poi', stylers: HIDDEN },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
];
