import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AccessibilityInfo } from 'react-native';

import { buildPlace } from '../../test/factories';
import { renderApp } from '../../test/render-app';

const MESSAGE = {
  id: 'message-1',
  question: 'Good injera in Bole',
  answer: 'I would try Sample Mesob.',
  places: [buildPlace()],
};

const renderGuide = (messages) =>
  renderApp({
    route: ['Guide'],
    handlers: {
      'GET /guide': { messages, remainingCount: 4 },
      'POST /guide': { ...MESSAGE, remainingCount: 3 },
    },
  });

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

describe('GuideScreen', () => {
  it('does not suggest a question that was asked', async () => {
    await renderGuide([MESSAGE]);

    await screen.findByRole('button', { name: 'Pharmacy near me' });

    expect(screen.queryByRole('button', { name: MESSAGE.question })).toBeNull();
  });

  it('suggests a question about nearby places again', async () => {
    await renderGuide([{ ...MESSAGE, question: 'Pharmacy near me' }]);

    expect(await screen.findByRole('button', { name: 'Pharmacy near me' })).toBeOnTheScreen();
  });

  it('offers to turn on location', async () => {
    await renderGuide([MESSAGE]);

    await pressButton('Use my location');

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  });

  it('reads a new answer to a screen reader', async () => {
    await renderGuide([]);

    await pressButton(MESSAGE.question);

    await screen.findByText(MESSAGE.answer);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE.answer);
  });
});
