// Steps that scenes share.
const { findPlace } = require('./api');
const { getButton, getText, matchApi } = require('./app');

/** Returns a scene's `locate` that finds the string `key`. */
const locateText =
  (key) =>
  ({ page, t }) =>
    getText(page, t(key));

/** Returns a scene's `open` that presses the first button whose name is the string `key`. */
const pressButton =
  (key) =>
  ({ page, t }) =>
    getButton(page, t(key), { exact: true }).first().click();

/** Returns a scene's `path` to the sample place `nameEn`, followed by `suffix`. */
const getPlacePath =
  (nameEn, suffix = '') =>
  async () =>
    `/place/${(await findPlace(nameEn)).id}${suffix}`;

/** Answers the API paths that match `pathPattern` with `json`. */
const stubResponse = (page, pathPattern, json, status = 200) =>
  page.route(matchApi(pathPattern), (route) =>
    route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' }, json }),
  );

/** Answers the API paths that match `pathPattern` with status 500, in the scene's language. */
const stubServerError = ({ page, t }, pathPattern) =>
  stubResponse(page, pathPattern, { code: 'internal', message: t('common.error.message'), fields: {} }, 500);

module.exports = { getPlacePath, locateText, pressButton, stubResponse, stubServerError };
