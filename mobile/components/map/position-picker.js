import { StyleSheet, View } from 'react-native';

import { PickerMap } from './picker-map';
import { PositionField } from './position-field';
import { SPACING } from '../../constants/theme';
import { useMapAdapter } from '../../hooks/use-map-adapter';

/** @param {{ position?: { lat: number, lng: number } | null, onChange: (position: object) => void }} props */
export const PositionPicker = ({ position, onChange }) => {
  const { isAvailable } = useMapAdapter();
  return (
    <View style={styles.picker}>
      {isAvailable && <PickerMap position={position} onChange={onChange} />}
      <PositionField position={position} onChange={onChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
});
