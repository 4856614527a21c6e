/** Steps on the Profile tab and the screens behind it, for a member who uses English. */

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export const answerDialog = (page, name) => getButton(page.getByRole('alertdialog'), name).click();

export const openProfileTab = (page) => page.getByRole('tab', { name: 'Profile' }).click();

/** A row's accessible name continues with its value or subtitle. */
export const clickRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

/** Opens the Profile tab, then each row of `titles` in turn. */
export const openSetting = async (page, ...titles) => {
  await openProfileTab(page);
  for (const title of titles) await clickRow(page, title);
};

/** Sets the outcome of one of the fakes in mobile/dev/fakes/outcomes.js. */
export const setAppFake = (page, name, outcome) =>
  page.evaluate((entry) => localStorage.setItem(...entry), [`sameMoon.fake.${name}`, outcome]);

export const fileReport = (reporter, reported, fields) =>
  reporter.callApi('POST /reports', {
    reportedId: reported.id,
    context: 'profile',
    reason: 'scam',
    ...fields,
  });

/** Decides the open report about `reported` through the API. */
export const decideReport = async (moderator, reported, decision) => {
  const { items } = await moderator.callApi('GET /moderation/reports?limit=50');
  const report = items.find(({ member }) => member.userId === reported.id);
  await moderator.callApi(`POST /moderation/reports/${report.id}/decision`, decision);
};
