const { createEmail, readSignInCode } = require('../support/api');
const { getButton } = require('../support/app');
const { locateText, pressButton } = require('../support/scene-steps');

/** Sends a code to a new address and returns it. */
const requestCode = async ({ page, t }) => {
  const email = createEmail();
  await page.getByLabel(t('account.email.label')).fill(email);
  await getButton(page, t('account.email.send')).click();
  return readSignInCode(email);
};

const enterCode = (transformCode) => async (context) => {
  const code = await requestCode(context);
  await context.page.getByLabel(context.t('account.code.label')).fill(transformCode(code));
};

module.exports = [
  { name: 'sign-in-email', path: '/sign-in', locate: locateText('account.email.title') },
  {
    name: 'sign-in-invalid-email',
    path: '/sign-in',
    open: pressButton('account.email.send'),
    locate: locateText('account.email.invalid'),
  },
  {
    name: 'sign-in-code',
    path: '/sign-in',
    open: enterCode((code) => code.slice(0, 4)),
    locate: locateText('account.code.title'),
  },
  {
    name: 'sign-in-wrong-code',
    path: '/sign-in',
    open: enterCode((code) => (code === '000000' ? '111111' : '000000')),
    locate: ({ page }) => page.getByRole('alert'),
  },
  {
    name: 'sign-in-name',
    path: '/sign-in',
    open: enterCode((code) => code),
    locate: locateText('account.name.title'),
  },
  { name: 'sign-in-required', path: '/notifications', locate: locateText('account.gate.title') },
  { name: 'rules', path: '/rules', locate: locateText('account.rules.introduction') },
  {
    name: 'delete-account',
    account: 'new',
    path: '/delete-account',
    locate: locateText('account.delete.postsOption'),
  },
  {
    name: 'delete-account-confirmation',
    account: 'new',
    path: '/delete-account',
    open: ({ page, t }) => getButton(page, t('account.delete.start')).click(),
    locate: locateText('account.delete.confirmTitle'),
  },
];
