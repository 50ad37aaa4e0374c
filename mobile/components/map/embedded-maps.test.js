import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { MiniMap } from './mini-map';
import { PositionPicker } from './position-picker';
import { RuntimeContext } from '../../hooks/use-runtime';
import { createRuntime } from '../../runtime';
import { buildPlace } from '../../test/factories';
import { createFakeServer } from '../../test/fake-server';
import { createMemoryAdapters } from '../../test/memory-adapters';
import { ZONE_LIST } from '../../test/zone-fixtures';

const FIELD_LABEL = 'Latitude and longitude';

const MapView = (props) => <View testID="map" {...props} />;

const renderWithMap = (element, isAvailable) => {
  const map = { isAvailable, hasStreets: isAvailable, MapView };
  const runtime = createRuntime({ ...createMemoryAdapters(createFakeServer()), map });
  runtime.stores.settings.setState({ language: 'en' });
  runtime.queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
  runtime.queryClient.setQueryData(['zones'], ZONE_LIST);
  render(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{element}</QueryClientProvider>
    </RuntimeContext>,
  );
};

const PickerForm = () => {
  const [position, setPosition] = useState(null);
  return <PositionPicker position={position} onChange={setPosition} />;
};

describe('MiniMap', () => {
  it('centers a static map on the place', () => {
    renderWithMap(<MiniMap place={buildPlace({ lat: 9, lng: 38.8 })} />, true);

    const expected = { isStatic: true, camera: { lat: 9, lng: 38.8 } };
    expect(screen.getByTestId('map').props).toMatchObject(expected);
  });

  it('mounts no native map in a build without a Maps key', () => {
    renderWithMap(<MiniMap place={buildPlace()} />, false);

    expect(screen.getByRole('img', { name: 'Map of Bole' })).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });
});

describe('PositionPicker', () => {
  it('replaces typed text with a position tapped on the map', () => {
    renderWithMap(<PickerForm />, true);
    fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), '9.');

    act(() => screen.getByTestId('map').props.onPress({ lat: 9.03, lng: 38.74 }));

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('9.03000, 38.74000');
  });

  it('moves the map to typed coordinates', () => {
    renderWithMap(<PickerForm />, true);

    fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), '12.6, 37.47');

    expect(screen.getByTestId('map').props.camera).toMatchObject({ lat: 12.6, lng: 37.47 });
  });

  it('explains swapped coordinates', () => {
    renderWithMap(<PickerForm />, false);

    fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), '38.74, 9.03');

    expect(screen.getByText(/Enter a position in Ethiopia/)).toBeOnTheScreen();
  });
});
