import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../test/factories';
import { Refusal } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';

const CODE = '012345';
const WRONG_CODE_MESSAGE = "That code isn't right.";

/** Opens sign-in as `useRequireAccount` does, with a mock as the pending action. */
const openSignIn = async (user = buildUser()) => {
  const app = await renderApp({
    route: ['SignIn'],
    handlers: {
      'POST /auth/code': {},
      'POST /auth/verify': ({ body }) => {
        if (body.code !== CODE) throw new Refusal(422, { fields: { code: WRONG_CODE_MESSAGE } });
        return { token: 'new-token', user };
      },
      'PATCH /me': ({ body }) => ({ ...user, displayName: body.displayName, hasAcceptedRules: true }),
    },
  });
  const pendingAction = jest.fn();
  await act(async () => app.runtime.stores.session.getState().setPendingAction(pendingAction));
  return { ...app, pendingAction };
};

const submitEmail = (email = 'member@sefer.test') => {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
};

const submitEmailAndCode = async (code = CODE) => {
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
};

const submitName = async () => {
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Test Member');
  fireEvent.press(screen.getByRole('button', { name: 'Join Sefer' }));
};

const buildNewUser = () => buildUser({ displayName: '', hasAcceptedRules: false });

describe('SignInScreen', () => {
  it('sends no code to an incomplete address', async () => {
    const { server } = await openSignIn();

    submitEmail('member@sefer');

    await screen.findByText('Enter your full email address.');
    expect(server.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it("shows You're offline when the server is unreachable", async () => {
    const { server } = await openSignIn();
    server.isReachable = false;

    submitEmail();

    expect(await screen.findByRole('button', { name: "You're offline" })).toBeDisabled();
  });

  it('shows a wrong code inline and clears the field', async () => {
    await openSignIn();

    await submitEmailAndCode('999999');

    await screen.findByText(WRONG_CODE_MESSAGE);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('disables resending during the countdown', async () => {
    await openSignIn();

    submitEmail();

    expect(await screen.findByRole('button', { name: /^Send a new code in \d+ s$/ })).toBeDisabled();
  });

  it('accepts an earlier code without sending another', async () => {
    const { server } = await openSignIn();
    fireEvent.changeText(screen.getByLabelText('Email address'), 'member@sefer.test');

    fireEvent.press(screen.getByRole('button', { name: 'I already have a code' }));

    await screen.findByLabelText('Sign-in code');
    expect(server.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it('stores the token after a pasted code', async () => {
    const { adapters } = await openSignIn();

    await submitEmailAndCode('012 345 is your Sefer code');

    await waitFor(async () => expect(await adapters.tokenStore.readToken()).toBe('new-token'));
  });

  it('runs the pending action of a returning member', async () => {
    const { pendingAction } = await openSignIn();

    await submitEmailAndCode();

    await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
  });

  it('drops the pending action when the user leaves', async () => {
    const { runtime } = await openSignIn();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await waitFor(() => expect(runtime.stores.session.getState().pendingAction).toBeNull());
  });

  it('holds the pending action of a new member who has not accepted the rules', async () => {
    const { pendingAction } = await openSignIn(buildNewUser());
    await submitEmailAndCode();

    await submitName();

    await screen.findByText('Accept the rules to continue.');
    expect(pendingAction).not.toHaveBeenCalled();
  });

  it('runs the pending action of a new member after the name and the rules', async () => {
    const { pendingAction } = await openSignIn(buildNewUser());
    await submitEmailAndCode();
    fireEvent.press(await screen.findByRole('checkbox'));

    await submitName();

    await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
  });
});
