import { createMatch } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openChat } from '../support/navigation';

/** Matches "<name> · Sat" followed by the clock, in either the 12-hour or the 24-hour format. */
const buildClockPattern = (name, instant, timeZone) => {
  const format = (options) => new Date(instant).toLocaleString('en', { timeZone, ...options });
  const clocks = ['h12', 'h23'].map((hourCycle) =>
    format({ hour: 'numeric', minute: '2-digit', hourCycle }).replace(/\s/, '\\s'),
  );
  return new RegExp(`${name} · ${format({ weekday: 'short' })}(${clocks.join('|')})`);
};

test('a member in Madrid proposes a call and a member in Tokyo accepts it', async ({
  createMember,
  openApp,
}) => {
  const mateo = await createMember('mateo', { language: 'en', timeZone: 'Europe/Madrid' });
  const yuki = await createMember('yuki', { language: 'en', timeZone: 'Asia/Tokyo' });
  await createMatch(mateo, yuki);
  const mateoPage = await openApp(mateo);
  const yukiPage = await openApp(yuki);
  await openChat(mateoPage, 'Yuki');
  await openChat(yukiPage, 'Mateo');

  await mateoPage.getByRole('button', { name: 'Plan a call date' }).click();
  await mateoPage.getByRole('radio').nth(2).click();
  await mateoPage.getByRole('button', { name: 'Send invitation' }).click();
  await yukiPage.getByRole('button', { name: 'Accept' }).click();

  const mateoCard = mateoPage.getByTestId('call-card');
  const yukiCard = yukiPage.getByTestId('call-card');
  await expect(mateoCard).toContainText('Accepted');
  await expect(yukiCard).toContainText('Accepted');
  const [{ startsAt }] = (await mateo.callApi('GET /matches')).upcomingCalls;
  await expect(mateoCard).toContainText(buildClockPattern('You', startsAt, 'Europe/Madrid'));
  await expect(mateoCard).toContainText(buildClockPattern('Yuki', startsAt, 'Asia/Tokyo'));
  await expect(yukiCard).toContainText(buildClockPattern('You', startsAt, 'Asia/Tokyo'));
  await expect(yukiCard).toContainText(buildClockPattern('Mateo', startsAt, 'Europe/Madrid'));

  await mateoPage.getByRole('button', { name: 'Back' }).click();
  await expect(mateoPage.getByText(/^Call · /)).toBeVisible();
});
