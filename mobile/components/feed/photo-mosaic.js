import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/use-theme';
import { Photo } from '../ui/photo';
import { Text } from '../ui/text';

const MAX_SHOWN_COUNT = 3;

/** One large photo with up to two small ones beside it. The last shows how many more there are. */
export const PhotoMosaic = ({ photoKeys }) => {
  const { colors } = useTheme();
  const [mainKey, ...sideKeys] = photoKeys.slice(0, MAX_SHOWN_COUNT);
  const remainingCount = photoKeys.length - MAX_SHOWN_COUNT;
  return (
    <View aria-hidden style={[styles.mosaic, sideKeys.length === 0 && styles.single]}>
      <Photo mediaKey={mainKey} style={styles.main} />
      {sideKeys.length > 0 && (
        <View style={styles.side}>
          {sideKeys.map((mediaKey) => (
            <Photo key={mediaKey} mediaKey={mediaKey} style={styles.sidePhoto} />
          ))}
          {remainingCount > 0 && (
            <View style={[styles.remaining, { backgroundColor: colors.scrim }]}>
              <Text variant="heading" color="onCover">{`+${remainingCount}`}</Text>
            </View>
          )}
        </View>
      )}
    </View>
  );
};

const GAP = 2;

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: GAP, width: '100%', aspectRatio: 1.9 },
  single: { aspectRatio: 1.6 },
  main: { flex: 2 },
  side: { flex: 1, gap: GAP },
  sidePhoto: { flex: 1 },
  remaining: {
    position: 'absolute',
    top: '50%',
    right: 0,
    bottom: 0,
    left: 0,
    marginTop: GAP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
