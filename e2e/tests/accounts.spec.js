const { randomUUID } = require('node:crypto');

const { expect, test } = require('@playwright/test');

const { callApi, createAccount, createEmail, findPlace, readSignInCode } = require('../support/api');
const { getButton, getText, openApp } = require('../support/app');

const askQuestion = (account) =>
  callApi('POST', '/questions', {
    account,
    body: { id: randomUUID(), text: `Which bus goes to stop ${randomUUID()}?` },
  });

const requestCode = async (page, email) => {
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  return readSignInCode(email.trim());
};

const deleteAccount = async (page) => {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
};

test('a visitor registers and returns to the review that they started', async ({ page }) => {
  const place = await findPlace('Sample Highland Viewpoint');
  await openApp(page, { path: `/place/${place.id}` });
  await getButton(page, 'Write a review').last().click();

  const code = await requestCode(page, ` ${createEmail().toUpperCase()} `);
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Your name').fill('Test Newcomer');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Join Sefer').click();

  await expect(getButton(page, 'Post review')).toBeVisible();
});

test('a wrong code shows an inline error and the right one still works', async ({ page }) => {
  await openApp(page, { path: '/sign-in' });
  const code = await requestCode(page, createEmail());

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await page.getByLabel('Sign-in code').fill(code);

  await expect(getText(page, 'Welcome to Sefer')).toBeVisible();
});

test('signing out revokes the token', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, { path: '/profile', account });

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getText(page, 'Join the neighbourhood')).toBeVisible();
  await expect(() => expect(callApi('GET', '/me', { account })).rejects.toThrow('status 401')).toPass();
});

test('a changed name shows on Profile', async ({ page }) => {
  await openApp(page, { path: '/profile', account: await createAccount() });

  await getButton(page, 'Change name').click();
  await page.getByLabel('Your name').fill('ናሙና   አባል');
  await getButton(page, 'Save', { exact: true }).click();

  await expect(getText(page, 'ናሙና አባል', { exact: true })).toBeVisible();
});

test('a new answer shows as a badge until its notification is read', async ({ page }) => {
  const [asker, answerer] = await Promise.all([createAccount(), createAccount()]);
  const { id: questionId } = await askQuestion(asker);
  await callApi('POST', '/answers', {
    account: answerer,
    body: { id: randomUUID(), questionId, text: 'Take the number 3.' },
  });
  await openApp(page, { path: '/profile', account: asker });
  const tab = page.getByRole('tab', { name: 'Profile' });
  await expect(tab).toContainText('1');

  await getButton(page, 'Notifications').click();
  await expect(getText(page, 'Your question has a new answer')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(tab).not.toContainText('1');
});

test('unblocking a user empties the list', async ({ page }) => {
  const [account, blocked] = await Promise.all([createAccount(), createAccount('Test Blocked')]);
  await callApi('PUT', `/me/blocks/${blocked.user.id}`, { account });
  await openApp(page, { path: '/blocked-users', account });

  await getButton(page, 'Unblock').click();

  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
});

test('deleting the account keeps its posts without an author', async ({ page }) => {
  const account = await createAccount();
  const { id, text } = await askQuestion(account);
  await openApp(page, { path: '/delete-account', account });

  await deleteAccount(page);

  const { question: actual } = await callApi('GET', `/questions/${id}`);
  expect([actual.text, actual.author]).toEqual([text, undefined]);
});

test('deleting the account with its posts removes them', async ({ page }) => {
  const account = await createAccount();
  const { id } = await askQuestion(account);
  await openApp(page, { path: '/delete-account', account });

  await page.getByRole('checkbox').click();
  await deleteAccount(page);

  await expect(callApi('GET', `/questions/${id}`)).rejects.toThrow('status 404');
});
