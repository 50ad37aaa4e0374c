import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlace, buildUser } from '../../test/factories';
import { Refusal } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';

const claim = {
  id: 'claim-1',
  place: buildPlace(),
  claimant: { id: 'claimant-1', displayName: 'Test Claimant' },
  role: 'owner',
  phoneE164: '+251911223344',
  listedPhones: ['+251911223344'],
  docKey: 'document-1',
  status: 'submitted',
  createdAt: '2027-01-10T09:00:00Z',
};
const DECISION_ROUTE = `POST /moderation/claims/${claim.id}/decision`;

const renderClaimQueue = (handlers) =>
  renderApp({
    user: buildUser({ role: 'moderator' }),
    route: ['ModerationList', { list: 'claims' }],
    handlers: { 'GET /moderation/claims': { items: [claim] }, [DECISION_ROUTE]: {}, ...handlers },
  });

const pressLastButton = async (name) => {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
};

describe('the claim queue', () => {
  it("tells when the claimant's number is the listed one", async () => {
    await renderClaimQueue();

    expect(await screen.findByText('Matches the listed number')).toBeTruthy();
  });

  it('does not send a rejection without a reason', async () => {
    const { server } = await renderClaimQueue();

    await pressLastButton('Reject');
    await pressLastButton('Reject');

    await screen.findByText('Choose or write a reason.');
    expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
  });

  it('sends the chosen reason with a rejection', async () => {
    const { server } = await renderClaimQueue();

    await pressLastButton('Reject');
    fireEvent.press(screen.getByRole('radio', { name: 'The document is unreadable' }));
    await pressLastButton('Reject');

    await screen.findByText('Rejected');
    expect(server.getRequests(DECISION_ROUTE)[0].body).toMatchObject({
      outcome: 'reject',
      reasonCode: 'document_unreadable',
    });
  });

  it('reloads when another moderator has decided first', async () => {
    const { server } = await renderClaimQueue({
      [DECISION_ROUTE]: () => {
        server.handlers['GET /moderation/claims'] = { items: [] };
        throw new Refusal(409, { message: 'This has already been decided.' });
      },
    });

    await pressLastButton('Approve');

    expect(await screen.findByText('All caught up')).toBeTruthy();
  });
});
