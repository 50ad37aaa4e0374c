const { randomUUID } = require('node:crypto');

const { expect, test } = require('@playwright/test');

const { callApi, createAccount, findPlace } = require('../support/api');
const { disconnect, getButton, getText, openApp } = require('../support/app');
const { DEMO_THREAD, findThreadPath, postQuestion } = require('../support/questions');

const createUniqueText = (sentence) => `${sentence} ${randomUUID().replace(/[^a-f]/g, '')}`;

test('a second browser sees a new review without refreshing', async ({ page, browser }) => {
  const text = createUniqueText('The view over the valley is worth the climb.');
  const place = await findPlace('Sample Highland Viewpoint');
  const authorPage = await (await browser.newContext()).newPage();
  await openApp(authorPage, { path: `/place/${place.id}`, account: await createAccount() });
  await openApp(page);
  await expect(page.getByTestId('feed')).toContainText('Sample');

  await getButton(authorPage, 'Write a review').first().click();
  await authorPage.getByRole('radio').last().click();
  await authorPage.getByRole('textbox').fill(text);
  await getButton(authorPage, 'Post review').click();
  await expect(getText(authorPage, text)).toBeVisible();

  await expect(getButton(page, /new post/)).toBeVisible();
  await expect(getText(page, text)).toHaveCount(0);
  await expect(async () => {
    await getButton(page, /new post/).click();
    await expect(getText(page, text)).toBeVisible();
  }).toPass();
  await authorPage.context().close();
});

test('a member asks a general question from Home and lands in its thread', async ({ page }) => {
  const text = createUniqueText('Which bus goes to Entoto?');
  await openApp(page, { account: await createAccount() });

  await getButton(page, 'Ask', { exact: true }).click();
  await page.getByLabel('Your question').fill(text);
  await getButton(page, 'Post question').click();

  await expect(page).toHaveURL(/\/question\//);
  await expect(page.getByRole('heading', { name: 'No answers yet' })).toBeVisible();
  await expect(getText(page, text).last()).toBeVisible();
});

test("a question about a place shows in that place's Q&A tab", async ({ page }) => {
  const text = createUniqueText('Is there a school bus?');
  const place = await findPlace('Sample Yeka Academy');
  await openApp(page, { path: `/place/${place.id}`, account: await createAccount() });

  await page.getByRole('tab', { name: 'Q&A' }).click();
  await getButton(page, 'Ask a question').click();
  await page.getByLabel('Your question').fill(text);
  await getButton(page, 'Post question').click();
  await expect(page).toHaveURL(/\/question\//);
  await getButton(page, 'Back').click();

  await expect(getButton(page, text)).toBeVisible();
});

test('a posted answer shows in the thread', async ({ page }) => {
  const question = await postQuestion(await createAccount(), 'Where can I repair a phone?');
  await openApp(page, { path: `/question/${question.id}`, account: await createAccount() });

  await getButton(page, 'Write an answer').click();
  await page.getByLabel('Your answer').fill('Try the shops behind the stadium.');
  await getButton(page, 'Post answer').click();

  await expect(page.getByTestId('answer')).toContainText('Try the shops behind the stadium.');
});

test('an author deletes their answer', async ({ page }) => {
  const account = await createAccount();
  const question = await postQuestion(await createAccount(), 'Where can I change money?');
  const body = { id: randomUUID(), questionId: question.id, text: 'At any bank.' };
  await callApi('POST', '/answers', { account, body });
  await openApp(page, { path: `/question/${question.id}`, account });

  await page.getByTestId('answer').getByRole('button').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No answers yet' })).toBeVisible();
});

test('acceptance check 11: an Amharic answer translates, and again from the cache offline', async ({
  page,
}) => {
  await openApp(page, { path: await findThreadPath(DEMO_THREAD.question), account: await createAccount() });
  const answer = page.getByTestId('answer').first();
  await expect(answer).toContainText(DEMO_THREAD.amharicAnswer);

  await getButton(answer, 'Translate').click();
  await expect(answer).toContainText(DEMO_THREAD.translatedAnswer);
  await getButton(answer, 'Show original').click();
  await expect(answer).toContainText(DEMO_THREAD.amharicAnswer);
  await disconnect(page);
  await getButton(answer, 'Translate').click();

  await expect(answer).toContainText(DEMO_THREAD.translatedAnswer);
});

test("a saved place's review translates from the cache after an offline restart", async ({ page }) => {
  const expected = 'The kitfo is tender, and it comes with fresh kocho and ayib.';
  const place = await findPlace('Sample Kitfo House');
  await openApp(page, { path: `/place/${place.id}`, account: await createAccount() });
  await getButton(page, `Save ${place.nameEn}`).click();
  await getButton(page, 'Translate').click();
  await expect(getText(page, expected)).toBeVisible();

  await disconnect(page);
  await page.reload();
  await getButton(page, 'Translate').click();

  await expect(getText(page, expected)).toBeVisible();
});
